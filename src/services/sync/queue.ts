import {v4 as generateUuid} from 'uuid';
import type {DailyStepTotal} from '../../ports/stepSource';
import type {AppStores} from '../../store/appStores';
import type {QueuedRecord} from '../../store/syncQueue';

type QueueStore = AppStores['syncQueue'];

function getRecordKey(record: QueuedRecord): string {
  return `${record.walkerId}:${record.kind}:${record.date}`;
}

/** Queues the totals and advances the account's cursor in one write. */
export async function enqueueStepTotals(
  queue: QueueStore,
  walkerId: string,
  totals: DailyStepTotal[],
): Promise<void> {
  const lastQueuedDate = totals
    .map(total => total.date)
    .sort()
    .pop();
  if (!lastQueuedDate) {
    return;
  }
  const {records, stepCursors} = queue.getState();
  const recordsByKey = new Map(
    records.map(record => [getRecordKey(record), record]),
  );
  for (const total of totals) {
    const record: QueuedRecord = {
      ...total,
      kind: 'steps',
      id: generateUuid(),
      walkerId,
    };
    recordsByKey.set(getRecordKey(record), record);
  }
  await queue.saveState({
    records: [...recordsByKey.values()],
    stepCursors: [
      ...stepCursors.filter(cursor => cursor.walkerId !== walkerId),
      {walkerId, lastQueuedDate},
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

/** Removes accepted records and marks refused ones. `outcomes` maps a record's id to its refusal, or null. */
export function settleRecords(
  queue: QueueStore,
  outcomes: Map<string, string | null>,
): Promise<void> {
  const records = queue
    .getState()
    .records.filter(record => outcomes.get(record.id) !== null)
    .map(record => ({
      ...record,
      refusal: outcomes.get(record.id) ?? record.refusal,
    }));
  return queue.saveState({records});
}

/** Removes the account's records. Its step cursor stays, so that the same steps never earn twice. */
export function discardAccountRecords(
  queue: QueueStore,
  walkerId: string,
): Promise<void> {
  const {records} = queue.getState();
  return queue.saveState({
    records: records.filter(record => record.walkerId !== walkerId),
  });
}
