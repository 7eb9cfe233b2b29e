import type {WeightEntry} from '@michikusa/core/contract/weight';
import {calculateBmi} from '@michikusa/core/rules/body';
import type {WeightChange} from '../../services/sync/queue';

export interface LoggedWeight extends Omit<WeightEntry, 'bmi'> {
  /** Null for an unsent entry while the height is unknown. */
  bmi: number | null;
  isPending: boolean;
}

/** Applies unsent edits and deletions to the stored entries. Newest first. */
export function mergeWeightChanges(
  storedEntries: WeightEntry[],
  changes: WeightChange[],
  heightCm: number | undefined,
): LoggedWeight[] {
  const entriesByDate = new Map<string, LoggedWeight>(
    storedEntries.map(entry => [entry.date, {...entry, isPending: false}]),
  );
  for (const {date, weightKg} of changes) {
    if (weightKg === null) {
      entriesByDate.delete(date);
    } else {
      const bmi = heightCm ? calculateBmi(weightKg, heightCm) : null;
      entriesByDate.set(date, {date, weightKg, bmi, isPending: true});
    }
  }
  return [...entriesByDate.values()].sort((first, second) =>
    first.date < second.date ? 1 : -1,
  );
}

/** `+0.3`, `-1.2` or `±0.0`, without the unit. */
export function formatWeightDifference(differenceKg: number): string {
  const magnitude = Math.abs(differenceKg).toFixed(1);
  if (Number(magnitude) === 0) {
    return `±${magnitude}`;
  }
  return `${differenceKg > 0 ? '+' : '-'}${magnitude}`;
}
