import type {LedgerEntry} from '@michikusa/core/contract/points';
import type {IsoDate} from '@michikusa/core/rules/calendar';

export interface LedgerDay {
  key: string;
  date: IsoDate;
  entries: LedgerEntry[];
}

/** Groups consecutive entries by date. A date can recur, because steps may arrive days late. */
export function groupEntriesByDate(entries: LedgerEntry[]): LedgerDay[] {
  const days: LedgerDay[] = [];
  for (const entry of entries) {
    const lastDay = days[days.length - 1];
    if (lastDay?.date === entry.date) {
      lastDay.entries.push(entry);
    } else {
      days.push({key: String(entry.id), date: entry.date, entries: [entry]});
    }
  }
  return days;
}
