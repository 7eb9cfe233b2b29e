import type {SyncStatus} from '../../store/syncStatus';
import type {SyncDependencies} from './dependencies';
import {drainQueue, type DrainResult} from './drainQueue';
import {enqueueStepTotals} from './queue';
import {readSendableTotals} from './readSteps';

export interface Synchronizer {
  /** Queues the phone's steps, then drains the queue. Never rejects; failures go to the sync status. */
  synchronize(): Promise<void>;
}

export function createSynchronizer(
  dependencies: SyncDependencies,
  onRecordsSent: (result: DrainResult) => void,
): Synchronizer {
  const {session, syncQueue, syncStatus} = dependencies.stores;
  let lastQueuedSnapshot = '';
  let currentRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  async function queueSteps(walkerId: string): Promise<void> {
    const totals = await readSendableTotals(dependencies, walkerId);
    // A walker who has not moved since the last read costs the server nothing.
    const snapshot = JSON.stringify([walkerId, totals]);
    if (snapshot !== lastQueuedSnapshot) {
      await enqueueStepTotals(syncQueue, walkerId, totals);
      lastQueuedSnapshot = snapshot;
    }
  }

  async function runSync(): Promise<void> {
    const {walkerId, hasProfile} = session.getState();
    if (!walkerId || !hasProfile) {
      return;
    }
    syncStatus.setState({isSyncing: true});
    let failure: SyncStatus['failure'] = null;
    try {
      await queueSteps(walkerId);
    } catch {
      failure = 'read';
    }
    try {
      const result = await drainQueue(dependencies);
      if (result.sentCount > 0) {
        onRecordsSent(result);
      }
    } catch {
      failure = 'send';
    }
    syncStatus.setState({isSyncing: false, failure});
  }

  // Calls made during a run share one further run, which sees everything they queued.
  function synchronize(): Promise<void> {
    nextRun ??= currentRun.then(() => {
      nextRun = null;
      currentRun = runSync();
      return currentRun;
    });
    return nextRun;
  }

  return {synchronize};
}
