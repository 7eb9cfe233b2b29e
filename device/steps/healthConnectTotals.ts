import {addDays, listDates, type IsoDate} from '@michikusa/core/rules/calendar';
import {
  aggregateRecord,
  readRecords,
  RecordingMethod,
  type RecordResult,
} from 'react-native-health-connect';
import type {DailyStepTotal} from '../../src/ports/stepSource';
import {getDayRange} from './dayRange';

type StepRecord = RecordResult<'Steps'>;

/** With the day before it, the newest batch lies within the 30 days that need no history permission. */
const BATCH_DAYS = 29;

function buildTimeRangeFilter(firstDate: IsoDate, lastDate = firstDate) {
  const {start, end} = getDayRange(firstDate, lastDate);
  return {
    operator: 'between',
    startTime: start.toISOString(),
    endTime: end.toISOString(),
  } as const;
}

async function readAllRecords(
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<StepRecord[]> {
  const timeRangeFilter = buildTimeRangeFilter(firstDate, lastDate);
  const records: StepRecord[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('Steps', {timeRangeFilter, pageToken});
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** Health Connect's own total, which merges phone and watch. Its grouped aggregates would use local days. */
async function aggregateDay(date: IsoDate): Promise<number> {
  const result = await aggregateRecord({
    recordType: 'Steps',
    timeRangeFilter: buildTimeRangeFilter(date),
  });
  return result.COUNT_TOTAL;
}

function parseRecord({startTime, endTime, count, metadata}: StepRecord) {
  return {
    count,
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
    // One app can write both a phone's and a watch's records.
    origin: `${metadata?.dataOrigin}:${metadata?.device?.type}`,
    isManual:
      metadata?.recordingMethod ===
      RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
}

type ParsedRecord = ReturnType<typeof parseRecord>;

/** The records that overlap `date`, each with the share of its count that falls within it. */
function clipToDay(records: ParsedRecord[], date: IsoDate): ParsedRecord[] {
  const {start, end} = getDayRange(date);
  return records.flatMap(record => {
    const {startMs, endMs, count} = record;
    const overlapMs =
      Math.min(endMs, end.getTime()) - Math.max(startMs, start.getTime());
    return overlapMs > 0
      ? {...record, count: (count * overlapMs) / (endMs - startMs)}
      : [];
  });
}

function sumLargestSensedOrigin(records: ParsedRecord[]): number {
  const sumByOrigin = new Map<string, number>();
  for (const {origin, count} of records.filter(record => !record.isManual)) {
    sumByOrigin.set(origin, (sumByOrigin.get(origin) ?? 0) + count);
  }
  return Math.round(Math.max(0, ...sumByOrigin.values()));
}

async function readBatch(
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<DailyStepTotal[]> {
  // Records are selected by their start, and one from the day before can reach into `firstDate`.
  const rawRecords = await readAllRecords(addDays(firstDate, -1), lastDate);
  const records = rawRecords.map(parseRecord);
  const totals: DailyStepTotal[] = [];
  for (const date of listDates(firstDate, lastDate)) {
    const dayRecords = clipToDay(records, date);
    if (dayRecords.length > 0) {
      // An aggregate cannot exclude manual entries.
      const steps = dayRecords.some(record => record.isManual)
        ? sumLargestSensedOrigin(dayRecords)
        : await aggregateDay(date);
      totals.push({date, steps, source: 'healthConnect'});
    }
  }
  return totals;
}

/** Reads backwards from `lastDate`, as far as the store allows. */
export async function readHealthConnectTotals(
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<DailyStepTotal[]> {
  const batchFirstDate = addDays(lastDate, 1 - BATCH_DAYS);
  if (batchFirstDate <= firstDate) {
    return readBatch(firstDate, lastDate);
  }
  const totals = await readBatch(batchFirstDate, lastDate);
  try {
    const olderLastDate = addDays(batchFirstDate, -1);
    return [
      ...(await readHealthConnectTotals(firstDate, olderLastDate)),
      ...totals,
    ];
  } catch {
    // Neither the history limit nor the read quota has an error code of its own. If this
    // newer day is still readable, it was the limit; otherwise the whole read rejects.
    await aggregateDay(lastDate);
    return totals;
  }
}
