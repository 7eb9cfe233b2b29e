import {ApiError} from '@michikusa/core/contract/errors';
import {
  MAX_IMPORT_RECORDS,
  MAX_LISTED_ROWS_PER_REASON,
  SKIP_REASONS,
  type ImportKind,
  type SkippedRow,
  type SkipReason,
  type SourceRow,
} from '@michikusa/core/contract/staff/imports';

export interface ParsedFile<Value> {
  rows: SourceRow<Value>[];
  skippedRows: SkippedRow[];
}

export type SkipCounts = Partial<Record<SkipReason, number>>;

export function countSkipReasons(
  rows: {reason?: SkipReason}[],
  initialCounts: SkipCounts = {},
): SkipCounts {
  const counts = {...initialCounts};
  for (const {reason} of rows) {
    if (reason) {
      counts[reason] = (counts[reason] ?? 0) + 1;
    }
  }
  return counts;
}

/** A parsed file of bounded size: `skippedRows` is cut short, and `skippedByReason` counts them all. */
export interface FileSummary<Value> extends ParsedFile<Value> {
  skippedByReason: SkipCounts;
}

export function assertRecordCount(kind: ImportKind, recordCount: number): void {
  const maxRecords = MAX_IMPORT_RECORDS[kind];
  if (recordCount > maxRecords) {
    const advice = kind === 'schools' ? 'Filter it by city' : 'Split the file';
    throw new ApiError(
      'import_too_many_records',
      `The file holds ${recordCount} ${kind}; one import takes at most ${maxRecords}. ${advice}`,
      {recordCount, maxRecords},
    );
  }
}

export function summarizeFile<Value>(
  kind: ImportKind,
  {rows, skippedRows}: ParsedFile<Value>,
): FileSummary<Value> {
  assertRecordCount(kind, rows.length);
  return {
    rows,
    skippedRows: SKIP_REASONS.flatMap(reason =>
      skippedRows
        .filter(row => row.reason === reason)
        .slice(0, MAX_LISTED_ROWS_PER_REASON),
    ),
    skippedByReason: countSkipReasons(skippedRows),
  };
}
