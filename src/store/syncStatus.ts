import {createStore} from 'zustand/vanilla';
import type {HealthAccess} from '../ports/stepSource';

export interface SyncStatus {
  /** Null until the first check. */
  healthAccess: HealthAccess | null;
  /** iOS reports denied access as an empty store, so an empty week counts as not connected. */
  isLastWeekEmpty: boolean;
  isSyncing: boolean;
  failure: 'read' | 'send' | null;
}

export function createSyncStatusStore() {
  return createStore<SyncStatus>(() => ({
    healthAccess: null,
    isLastWeekEmpty: false,
    isSyncing: false,
    failure: null,
  }));
}
