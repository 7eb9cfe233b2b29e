import type {
  RowLocation,
  SkipReason,
} from '@michikusa/core/contract/staff/imports';
import type {ParsedFile, SkipCounts} from './parsedFile';

const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  otherCity: 'in another municipality',
  otherKind: 'not an elementary or special-needs school',
  closed: 'closed or suspended',
  notCityRun: 'not run by the city',
  missingName: 'no name',
  textTooLong: 'name or address too long',
  missingPosition: 'no latitude or longitude',
  invalidPosition: 'latitude or longitude is not a number',
  outsideJapan: 'position outside Japan',
  invalidLength: 'length out of range',
  tooManyLines: 'too many separate lines',
  duplicate: 'repeats an earlier row',
  published: 'would change a published course',
};

export interface ImportReport extends ParsedFile<{name: string}> {
  accepted: number;
  skipped: number;
  skippedByReason: SkipCounts;
  /** Null after a dry run. */
  saved: Record<string, number> | null;
  courses?: {name: string; lengthM: number; checkpointCount: number}[];
}

function formatLocation({sheetName, rowNumber}: RowLocation): string {
  return sheetName ? `${sheetName}, row ${rowNumber}` : `Row ${rowNumber}`;
}

export function formatRows({rows, skippedRows}: ImportReport): string[] {
  return [
    ...rows.map(row => `${formatLocation(row)}: ${row.record.name}`),
    ...skippedRows.map(
      row =>
        `${formatLocation(row)}: ${row.name} (skipped: ${SKIP_REASON_TEXTS[row.reason]})`,
    ),
  ];
}

export function formatSummary(report: ImportReport): string[] {
  const {accepted, skipped, skippedByReason, saved, courses = []} = report;
  const savedCounts = Object.entries(saved ?? {})
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(', ');
  return [
    `Accepted: ${accepted}`,
    ...courses.map(
      course =>
        `  ${course.name} (${course.lengthM} m, checkpoints: ${course.checkpointCount})`,
    ),
    `Skipped: ${skipped}`,
    ...Object.entries(skippedByReason).map(
      ([reason, count]) =>
        `  ${SKIP_REASON_TEXTS[reason as SkipReason]}: ${count}`,
    ),
    saved ? `Result: ${savedCounts}` : 'Dry run: nothing was saved.',
  ];
}
