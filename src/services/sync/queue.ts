import {MAX_DAILY_STEPS} from '@michikusa/core/rules/steps';
import {v4 as generateUuid} from 'uuid';
import type {DailyStepTotal} from '../../ports/stepSource';
import type {AppStores} from '../../store/appStores';
import type {
  QueuedRecord,
  QueuedSteps,
  QueuedWeight,
  Refusal,
} from '../../store/syncQueue';
import {advanceQueuedDate} from './stepCursors';

type QueueStore = AppStores['syncQueue'];
export type WeightChange = Pick<QueuedWeight, 'date' | 'weightKg'>;
type RefusedRecord = QueuedRecord & {refusal: Refusal};

function shouldKeepQueuedTotal(
  queued: QueuedSteps,
  readSteps: number,
): boolean {
  if (queued.refusal) {
    return queued.refusal === 'tooManySteps' && readSteps >= queued.steps;
  }
  // Had `queued` been sent in time, the server would have kept it over a lower total.
  return queued.steps > readSteps && queued.steps <= MAX_DAILY_STEPS;
}

/** Queues the totals and advances the account's cursor in one write. */
export async function enqueueStepTotals(
  queue: QueueStore,
  walkerId: string,
  totals: DailyStepTotal[],
): Promise<void> {
  if (totals.length === 0) {
    return;
  }
  const {records, stepCursors} = queue.getState();
  const isOwnSteps = (record: QueuedRecord): record is QueuedSteps =>
    record.kind === 'steps' && record.walkerId === walkerId;
  const queuedByDate = new Map(
    records.filter(isOwnSteps).map(record => [record.date, record]),
  );

  const readRecords = totals.map((total): QueuedSteps => {
    const queued = queuedByDate.get(total.date);
    if (queued && shouldKeepQueuedTotal(queued, total.steps)) {
      return queued;
    }
    const isDismissed = queued?.isDismissed;
    return {...total, kind: 'steps', id: generateUuid(), walkerId, isDismissed};
  });
  const readDates = totals.map(total => total.date);
  const otherRecords = records.filter(
    record =>
      !isOwnSteps(record) ||
      !(readDates.includes(record.date) || isDismissedRefusal(record)),
  );

  await queue.saveState({
    records: [...otherRecords, ...readRecords],
    stepCursors: advanceQueuedDate(stepCursors, walkerId, readDates),
  });
}

/** Queues an edit, or a deletion when `weightKg` is null, in place of any earlier one for that date. */
export function enqueueWeightChange(
  queue: QueueStore,
  walkerId: string,
  {date, weightKg}: WeightChange,
  now: Date,
): Promise<void> {
  const state = queue.getState();
  const editCounter = {
    counterId: state.editCounter?.counterId ?? generateUuid(),
    sequence: (state.editCounter?.sequence ?? 0) + 1,
  };
  const isReplaced = (record: QueuedRecord) =>
    record.kind === 'weight' &&
    record.walkerId === walkerId &&
    record.date === date;
  return queue.saveState({
    editCounter,
    records: [
      ...state.records.filter(record => !isReplaced(record)),
      {
        ...editCounter,
        kind: 'weight',
        id: generateUuid(),
        walkerId,
        date,
        weightKg,
        editedAtMs: now.getTime(),
      },
    ],
  });
}

export function listPendingRecords(
  records: QueuedRecord[],
  walkerId: string | null,
): QueuedRecord[] {
  return records.filter(
    record => record.walkerId === walkerId && !record.refusal,
  );
}

function isDismissedRefusal(record: QueuedRecord): boolean {
  return (
    record.kind === 'steps' && Boolean(record.refusal && record.isDismissed)
  );
}

/** The refusals that the walker has not dismissed. */
export function listRefusedRecords(
  records: QueuedRecord[],
  walkerId: string | null,
): RefusedRecord[] {
  return records.filter(
    (record): record is RefusedRecord =>
      record.walkerId === walkerId &&
      record.refusal !== undefined &&
      !isDismissedRefusal(record),
  );
}

export function dismissRefusedRecords(
  queue: QueueStore,
  walkerId: string | null,
): Promise<void> {
  const records = queue.getState().records.flatMap((record): QueuedRecord[] => {
    if (record.walkerId !== walkerId || !record.refusal) {
      return [record];
    }
    return record.kind === 'steps' ? [{...record, isDismissed: true}] : [];
  });
  return queue.saveState({records});
}

/** Removes the account's records. Its step cursor stays, so that the same steps never earn twice. */
export function discardAccountRecords(
  queue: QueueStore,
  walkerId: string,
): Promise<void> {
  const {records, lastSync} = queue.getState();
  return queue.saveState({
    records: records.filter(record => record.walkerId !== walkerId),
    lastSync: lastSync?.walkerId === walkerId ? null : lastSync,
  });
}
