import type {WalkerErrorCode} from '@michikusa/core/contract/errorCodes';
import {MAX_SYNC_DAYS} from '@michikusa/core/rules/steps';
import type {QueuedRecord} from '../../store/syncQueue';
import {getErrorCode, isFinalRefusal} from '../apiErrors';
import type {SyncDependencies} from './dependencies';
import {listPendingRecords} from './queue';
import {
  sendSteps,
  sendWeights,
  settleRecords,
  type BatchSender,
} from './sendRecords';

export interface DrainResult {
  sentCount: number;
  pointsAwarded: number;
  /** Why records are still pending, or null when none are. */
  errorCode: WalkerErrorCode | null;
}

async function drainKind<Item extends QueuedRecord>(
  dependencies: SyncDependencies,
  kind: Item['kind'],
  sendBatch: BatchSender<Item>,
): Promise<DrainResult> {
  const {session, syncQueue} = dependencies.stores;
  const result = {sentCount: 0, pointsAwarded: 0, errorCode: null};
  let batchSize = MAX_SYNC_DAYS;

  while (true) {
    // The session is read for every batch, so records are never sent as another account.
    const {walkerId} = session.getState();
    const batch = listPendingRecords(syncQueue.getState().records, walkerId)
      .filter((record): record is Item => record.kind === kind)
      .slice(0, batchSize);
    if (!walkerId || batch.length === 0) {
      return result;
    }

    try {
      result.pointsAwarded += await sendBatch(dependencies, walkerId, batch);
      result.sentCount += batch.length;
    } catch (error) {
      if (!isFinalRefusal(error)) {
        return {...result, errorCode: getErrorCode(error)};
      }
      // The whole request was refused. Halving the batch isolates the record that caused it.
      if (batch.length > 1) {
        batchSize = Math.ceil(batch.length / 2);
      } else {
        await settleRecords(dependencies, batch, ['invalidRecord']);
        batchSize = MAX_SYNC_DAYS;
      }
    }
  }
}

/** Sends the signed-in walker's pending records. A failure of one kind does not hold up the other. */
export async function drainQueue(
  dependencies: SyncDependencies,
): Promise<DrainResult> {
  const [steps, weights] = await Promise.all([
    drainKind(dependencies, 'steps', sendSteps),
    drainKind(dependencies, 'weight', sendWeights),
  ]);
  return {
    sentCount: steps.sentCount + weights.sentCount,
    pointsAwarded: steps.pointsAwarded + weights.pointsAwarded,
    errorCode: steps.errorCode ?? weights.errorCode,
  };
}
