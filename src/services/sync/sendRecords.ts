import {MAX_EDIT_AGE_MS} from '@michikusa/core/contract/weight';
import type {
  QueuedRecord,
  QueuedSteps,
  QueuedWeight,
  Refusal,
  SyncQueueState,
} from '../../store/syncQueue';
import type {SyncDependencies} from './dependencies';
import {advanceAcceptedDate} from './stepCursors';

/** Sends one request, settles its records, and returns the points that it earned. */
export type BatchSender<Item extends QueuedRecord> = (
  dependencies: SyncDependencies,
  walkerId: string,
  batch: Item[],
) => Promise<number>;

/**
 * Removes accepted records and marks refused ones; `statuses` follows the order of
 * `batch`. A record that was replaced during the request has a new id, and stays pending.
 */
export function settleRecords(
  {clock, stores}: SyncDependencies,
  batch: QueuedRecord[],
  statuses: (Refusal | 'accepted')[],
  otherChanges: Partial<SyncQueueState> = {},
): Promise<void> {
  const statusesById = new Map(
    batch.map(({id}, index) => [id, statuses[index] ?? 'invalidRecord']),
  );
  const state = stores.syncQueue.getState();
  const records = state.records.flatMap(record => {
    const status = statusesById.get(record.id);
    if (status === 'accepted') {
      return [];
    }
    return [status ? {...record, refusal: status} : record];
  });
  const accepted = batch.find(({id}) => statusesById.get(id) === 'accepted');
  const lastSync = accepted
    ? {walkerId: accepted.walkerId, confirmedAt: clock.now().toISOString()}
    : state.lastSync;
  return stores.syncQueue.saveState({...otherChanges, records, lastSync});
}

export const sendSteps: BatchSender<QueuedSteps> = async (
  dependencies,
  walkerId,
  batch,
) => {
  const {api, stores} = dependencies;
  const reply = await api.steps.syncSteps({
    body: {days: batch.map(({date, steps, source}) => ({date, steps, source}))},
  });
  const statuses = reply.days.map(day => day.status);
  stores.syncStatus.setState({
    acceptedSteps: batch.filter(
      (_record, index) => statuses[index] === 'accepted',
    ),
  });
  const {stepCursors} = stores.syncQueue.getState();
  await settleRecords(dependencies, batch, statuses, {
    stepCursors: advanceAcceptedDate(stepCursors, walkerId, reply.days),
  });
  return reply.pointsAwarded;
};

export const sendWeights: BatchSender<QueuedWeight> = async (
  dependencies,
  walkerId,
  batch,
) => {
  const {api, clock, stores} = dependencies;
  const nowMs = clock.now().getTime();
  const edits = batch.map(
    ({date, weightKg, counterId, sequence, editedAtMs}) => ({
      date,
      weightKg,
      counterId,
      sequence,
      // The clock may have been changed since the edit.
      ageMs: Math.min(Math.max(nowMs - editedAtMs, 0), MAX_EDIT_AGE_MS),
    }),
  );
  const {statuses, entries} = await api.weight.syncWeight({body: {edits}});
  stores.syncStatus.setState({acceptedWeights: {walkerId, entries}});
  // A counter restored from a backup is behind the server's, and would lose again; a new one cannot.
  const counterChange = statuses.includes('superseded')
    ? {editCounter: null}
    : {};
  await settleRecords(dependencies, batch, statuses, counterChange);
  return 0;
};
