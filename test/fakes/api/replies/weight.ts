export const weightReplies = {
  listWeightEntries: {
    entries: [
      {date: '2026-10-13', weightKg: 64.2, bmi: 22.2},
      {date: '2026-10-01', weightKg: 65, bmi: 22.5},
    ],
  },
};
