import type {ReportRow} from '@michikusa/core/contract/staff/reports';

/** Sorts by the first value as shown, largest first, so a hidden row's position says nothing about its size. */
export function rankRows(rows: ReportRow[]): ReportRow[] {
  return rows.toSorted(
    (first, second) => (second.values[0] ?? 0) - (first.values[0] ?? 0),
  );
}
