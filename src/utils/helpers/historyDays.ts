import type {DateRange, StepDay} from '@michikusa/core/contract/stepHistory';
import type {SyncedDay} from '@michikusa/core/contract/steps';

export interface HistoryDay extends Pick<StepDay, 'date' | 'steps' | 'source'> {
  /** The server's record as last fetched. */
  stored: StepDay | undefined;
  isPending: boolean;
}

/** Raises stored totals to the phone's, as the server does: never downwards, and never on a corrected day. */
export function mergeLocalSteps(
  storedDays: StepDay[],
  {accepted, pending}: {accepted: SyncedDay[]; pending: SyncedDay[]},
): HistoryDay[] {
  const daysByDate = new Map<string, HistoryDay>(
    storedDays.map(day => [day.date, {...day, stored: day, isPending: false}]),
  );
  for (const localDay of [...accepted, ...pending]) {
    const {date, steps, source = null} = localDay;
    const {stored, steps: knownSteps = 0} = daysByDate.get(date) ?? {};
    if (steps > knownSteps && !stored?.correctionReason) {
      const isPending = pending.includes(localDay);
      daysByDate.set(date, {date, steps, source, stored, isPending});
    }
  }
  return [...daysByDate.values()];
}

export function summarizePeriod(days: HistoryDay[], period: DateRange) {
  const {firstDate, lastDate} = period;
  const periodDays = days.filter(
    ({date}) => date >= firstDate && date <= lastDate,
  );
  const totalSteps = periodDays.reduce((sum, day) => sum + day.steps, 0);
  return {
    firstDate,
    lastDate,
    totalSteps,
    /** Over the days that have a record, so that days before joining do not lower it. */
    averageSteps: Math.round(totalSteps / Math.max(periodDays.length, 1)),
    hasRecords: periodDays.length > 0,
    isPending: periodDays.some(day => day.isPending),
    isCorrected: periodDays.some(day => day.stored?.correctionReason),
  };
}
export type PeriodSummary = ReturnType<typeof summarizePeriod>;
