export const schoolReplies = {
  listSchools: ({schools}) => ({schools}),
};
