import type {WalkerErrorCode} from '@michikusa/core/contract/errorCodes';
import {getErrorCode} from '../apiErrors';
import type {SyncDependencies} from './dependencies';
import {drainQueue, type DrainResult} from './drainQueue';
import {enqueueStepTotals} from './queue';
import {readSendableTotals} from './readSteps';

/** No method rejects; failures go to the sync status. */
export interface Synchronizer {
  /** Queues the phone's steps if they have changed, then drains the queue. */
  synchronize(): Promise<void>;
  /** Like `synchronize`, but sends recent steps even if they have not changed. */
  resendSteps(): Promise<void>;
  /** Like `synchronize`, but after a failed send it only queues, and leaves sending to the retry. */
  pollSteps(): Promise<void>;
}

export function createSynchronizer(
  dependencies: SyncDependencies,
  onRecordsSent: (result: DrainResult) => void,
): Synchronizer {
  const {session, syncQueue, syncStatus} = dependencies.stores;
  let lastQueuedSnapshot = '';
  let isSendRequested = false;
  let currentRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  async function queueSteps(walkerId: string): Promise<void> {
    const totals = await readSendableTotals(dependencies, walkerId);
    // A walker who has not moved since the last read costs the server nothing.
    const snapshot = JSON.stringify([walkerId, totals]);
    const isStillSignedIn = session.getState().walkerId === walkerId;
    if (isStillSignedIn && snapshot !== lastQueuedSnapshot) {
      await enqueueStepTotals(syncQueue, walkerId, totals);
      lastQueuedSnapshot = snapshot;
    }
  }

  async function sendPendingRecords(): Promise<WalkerErrorCode | null> {
    const result = await drainQueue(dependencies);
    if (result.sentCount > 0) {
      onRecordsSent(result);
    }
    return result.errorCode;
  }

  async function runSync(): Promise<void> {
    const {walkerId, hasProfile} = session.getState();
    const {sendFailure} = syncStatus.getState();
    const shouldSend = isSendRequested || !sendFailure;
    isSendRequested = false;
    if (!walkerId || !hasProfile) {
      return;
    }

    const hasReadFailed = await queueSteps(walkerId).then(
      () => false,
      () => true,
    );
    syncStatus.setState({hasReadFailed});

    if (shouldSend) {
      const code = await sendPendingRecords().catch(getErrorCode);
      const attemptCount = (sendFailure?.attemptCount ?? 0) + 1;
      syncStatus.setState({sendFailure: code && {code, attemptCount}});
    }
  }

  // Calls made during a run share one further run, which sees everything they queued.
  function requestRun(): Promise<void> {
    nextRun ??= currentRun.then(() => {
      nextRun = null;
      currentRun = runSync();
      return currentRun;
    });
    return nextRun;
  }

  function synchronize(): Promise<void> {
    isSendRequested = true;
    return requestRun();
  }

  function resendSteps(): Promise<void> {
    lastQueuedSnapshot = '';
    return synchronize();
  }

  return {synchronize, resendSteps, pollSteps: requestRun};
}
