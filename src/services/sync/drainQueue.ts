import {MAX_SYNC_DAYS} from '@michikusa/core/rules/steps';
import type {QueuedRecord} from '../../store/syncQueue';
import type {SyncDependencies} from './dependencies';
import {listPendingRecords, settleRecords} from './queue';

// The session is read for every batch, so records are never sent as another account.
function getNextBatch({stores}: SyncDependencies): QueuedRecord[] {
  const {walkerId} = stores.session.getState();
  return listPendingRecords(
    stores.syncQueue.getState().records,
    walkerId,
  ).slice(0, MAX_SYNC_DAYS);
}

export interface DrainResult {
  sentCount: number;
  pointsAwarded: number;
}

/** Sends the signed-in walker's pending records. Rejects on the first failure, leaving the rest queued. */
export async function drainQueue(
  dependencies: SyncDependencies,
): Promise<DrainResult> {
  const result = {sentCount: 0, pointsAwarded: 0};
  for (
    let batch = getNextBatch(dependencies);
    batch.length > 0;
    batch = getNextBatch(dependencies)
  ) {
    const days = batch.map(({date, steps, source}) => ({date, steps, source}));
    const reply = await dependencies.api.steps.syncSteps({body: {days}});
    const refusals = new Map(
      reply.days
        .filter(day => day.status !== 'accepted')
        .map(day => [day.date, day.status]),
    );
    await settleRecords(
      dependencies.stores.syncQueue,
      new Map(
        batch.map(record => [record.id, refusals.get(record.date) ?? null]),
      ),
    );
    result.sentCount += batch.length;
    result.pointsAwarded += reply.pointsAwarded;
  }
  return result;
}
