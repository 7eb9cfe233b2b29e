export const schoolReplies = {
  listSchools: ({schools}) => ({schools}),
  listSchoolProgress: ({schools}) => ({
    schools: schools.map(({id, estimatedYen = 0, targetYen = null}) => ({
      id,
      estimatedYen,
      targetYen,
    })),
  }),
};
