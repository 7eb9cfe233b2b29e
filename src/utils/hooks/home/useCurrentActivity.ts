import {summarizeActivity} from '@michikusa/core/rules/body';
import {getMonthFirstDate} from '@michikusa/core/rules/calendar';
import {useToday} from '../common/useToday';
import {useHealthConnection} from '../sync/useHealthConnection';
import {usePendingRecords} from '../sync/usePendingRecords';
import type {CachedHome} from './useHome';

const EMPTY_DAY = {
  steps: 0,
  thresholdsAwarded: [] as number[],
  isCorrected: false,
};

/** The server's figures, brought up to date with the phone's date and its unsent steps. */
export function useCurrentActivity(home: CachedHome) {
  const phoneDate = useToday();
  const pendingRecords = usePendingRecords();
  const {isDenied} = useHealthConnection();

  const date = home.fetchedOn === phoneDate ? home.date : phoneDate;
  const storedDay = date === home.date ? home.today : EMPTY_DAY;
  const storedMonthSteps =
    getMonthFirstDate(date) === getMonthFirstDate(home.date)
      ? home.month.steps
      : 0;
  const queuedSteps =
    pendingRecords.find(record => record.date === date)?.steps ?? 0;
  const unsentSteps = storedDay.isCorrected
    ? 0
    : Math.max(0, queuedSteps - storedDay.steps);

  return {
    date,
    today: summarizeActivity(
      isDenied ? 0 : storedDay.steps + unsentSteps,
      home,
    ),
    month: summarizeActivity(storedMonthSteps + unsentSteps, home),
    thresholdsAwarded: storedDay.thresholdsAwarded,
    hasUnsentSteps: unsentSteps > 0,
  };
}

export type CurrentActivity = ReturnType<typeof useCurrentActivity>;
