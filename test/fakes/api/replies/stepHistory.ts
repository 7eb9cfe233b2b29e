import {TEST_NOW} from '../../manualClock';
import {FAKE_PROFILE} from '../fixtures';

const DAY = {
  date: '2026-10-13',
  steps: 6543,
  source: 'healthKit',
  syncedAt: TEST_NOW,
  points: 10,
  adjustedPoints: 0,
  correctionReason: null,
};

export const stepHistoryReplies = {
  getStepHistory: {
    days: [DAY],
    earliestDate: DAY.date,
    dailyGoal: FAKE_PROFILE.dailyGoal,
    heightCm: FAKE_PROFILE.heightCm,
    latestWeightKg: null,
  },
};
