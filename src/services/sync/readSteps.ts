import {toJapanDate} from '@michikusa/core/rules/calendar';
import type {DailyStepTotal} from '../../ports/stepSource';
import type {SyncDependencies} from './dependencies';
import {
  getFirstDateToRead,
  getLastDateOfOtherAccounts,
  getResyncFirstDate,
} from './stepCursors';

/** Reads the totals that this phone may send for `walkerId`, and records the state of health access. */
export async function readSendableTotals(
  {clock, stepSource, stores}: SyncDependencies,
  walkerId: string,
): Promise<DailyStepTotal[]> {
  const healthAccess = await stepSource.getAccess();
  stores.syncStatus.setState({healthAccess});
  if (healthAccess !== 'granted') {
    return [];
  }

  const today = toJapanDate(clock.now());
  const {stepCursors} = stores.syncQueue.getState();
  const allTotals = await stepSource.readDailyTotals(
    getFirstDateToRead(stepCursors, walkerId, today),
    today,
  );
  const totals = allTotals.filter(total => total.steps > 0);
  stores.syncStatus.setState({
    isLastWeekEmpty: totals.every(
      total => total.date < getResyncFirstDate(today),
    ),
  });

  const lastExcludedDate = getLastDateOfOtherAccounts(stepCursors, walkerId);
  return lastExcludedDate
    ? totals.filter(total => total.date > lastExcludedDate)
    : totals;
}
