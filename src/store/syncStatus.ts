import type {WalkerErrorCode} from '@michikusa/core/contract/errorCodes';
import type {WeightEntry} from '@michikusa/core/contract/weight';
import {createStore} from 'zustand/vanilla';
import type {HealthAccess} from '../ports/stepSource';
import type {QueuedSteps} from './syncQueue';

interface SyncStatus {
  /** Null until the first check. */
  healthAccess: HealthAccess | null;
  /** iOS reports denied access as an empty store, so an empty week counts as not connected. */
  isLastWeekEmpty: boolean;
  hasReadFailed: boolean;
  /** Null unless the last attempt to send failed. `attemptCount` counts consecutive failures. */
  sendFailure: {code: WalkerErrorCode; attemptCount: number} | null;
  /** From the last replies. Screens show these between a record leaving the queue and their refetch. */
  acceptedSteps: QueuedSteps[];
  acceptedWeights: {walkerId: string; entries: WeightEntry[]} | null;
}

export function createSyncStatusStore() {
  return createStore<SyncStatus>(() => ({
    healthAccess: null,
    isLastWeekEmpty: false,
    hasReadFailed: false,
    sendFailure: null,
    acceptedSteps: [],
    acceptedWeights: null,
  }));
}
