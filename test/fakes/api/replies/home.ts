import {summarizeActivity} from '@michikusa/core/rules/body';
import {getMonthFirstDate} from '@michikusa/core/rules/calendar';
import {getReachedThresholds} from '@michikusa/core/rules/steps';
import {TEST_TODAY} from '../../manualClock';
import {pointReplies} from './points';

export const homeReplies = {
  getHome(state) {
    const {nickname, dailyGoal, heightCm} = state.profile;
    const measurements = {heightCm, latestWeightKg: null};
    const todaySteps = state.stepsByDate[TEST_TODAY] ?? 0;
    const monthSteps = Object.keys(state.stepsByDate)
      .filter(date => date >= getMonthFirstDate(TEST_TODAY))
      .reduce((sum, date) => sum + state.stepsByDate[date], 0);
    return {
      ...pointReplies.getSummary(state),
      ...measurements,
      date: TEST_TODAY,
      nickname,
      dailyGoal,
      today: {
        ...summarizeActivity(todaySteps, measurements),
        thresholdsAwarded: getReachedThresholds(todaySteps).map(
          ({steps}) => steps,
        ),
        isCorrected: false,
      },
      month: summarizeActivity(monthSteps, measurements),
      unreadNoticeCount: 0,
    };
  },
};
