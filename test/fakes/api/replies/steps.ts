import {getFiscalYear} from '@michikusa/core/rules/calendar';
import {
  getReachedThresholds,
  MAX_DAILY_STEPS,
} from '@michikusa/core/rules/steps';
import {TEST_TODAY} from '../../manualClock';
import {addLedgerEntry} from '../stateChanges';

/** Returns the day's status. */
function syncDay(state, {date, steps}) {
  if (date > TEST_TODAY) {
    return 'futureDate';
  }
  if (steps > MAX_DAILY_STEPS) {
    return 'tooManySteps';
  }
  const storedSteps = state.stepsByDate[date] ?? 0;
  state.stepsByDate = {
    ...state.stepsByDate,
    [date]: Math.max(storedSteps, steps),
  };
  if (getFiscalYear(date) === getFiscalYear(TEST_TODAY)) {
    getReachedThresholds(steps)
      .filter(threshold => threshold.steps > storedSteps)
      .forEach(threshold =>
        addLedgerEntry(state, {
          kind: 'steps',
          amount: threshold.points,
          label: String(threshold.steps),
          date,
        }),
      );
  }
  return 'accepted';
}

export const stepReplies = {
  syncSteps(state, {body}) {
    const previousBalance = state.balance;
    const days = body.days.map(day => ({
      date: day.date,
      status: syncDay(state, day),
    }));
    return {
      days,
      balance: state.balance,
      pointsAwarded: state.balance - previousBalance,
    };
  },
};
