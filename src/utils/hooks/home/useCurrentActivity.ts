import {summarizeActivity} from '@michikusa/core/rules/body';
import {getMonthFirstDate} from '@michikusa/core/rules/calendar';
import type {QueuedSteps} from '../../../store/syncQueue';
import {useToday} from '../common/useToday';
import {useHealthConnection} from '../sync/useHealthConnection';
import {useLocalSteps} from '../sync/useLocalSteps';
import type {CachedHome} from './useHome';

const EMPTY_DAY = {
  steps: 0,
  thresholdsAwarded: [] as number[],
  isCorrected: false,
};

/** The server's figures, brought up to date with the phone's date and its unsent steps. */
export function useCurrentActivity(home: CachedHome) {
  const phoneDate = useToday();
  const {accepted, pending} = useLocalSteps();
  const {isDenied} = useHealthConnection();

  const date = home.fetchedOn === phoneDate ? home.date : phoneDate;
  const storedDay = date === home.date ? home.today : EMPTY_DAY;
  const storedMonthSteps =
    getMonthFirstDate(date) === getMonthFirstDate(home.date)
      ? home.month.steps
      : 0;
  const findSteps = (records: QueuedSteps[]) =>
    storedDay.isCorrected
      ? 0
      : (records.find(record => record.date === date)?.steps ?? 0);
  const sentSteps = Math.max(storedDay.steps, findSteps(accepted));
  const steps = Math.max(sentSteps, findSteps(pending));

  return {
    date,
    today: summarizeActivity(isDenied ? 0 : steps, home),
    month: summarizeActivity(storedMonthSteps + steps - storedDay.steps, home),
    thresholdsAwarded: storedDay.thresholdsAwarded,
    hasUnsentSteps: steps > sentSteps,
  };
}

export type CurrentActivity = ReturnType<typeof useCurrentActivity>;
