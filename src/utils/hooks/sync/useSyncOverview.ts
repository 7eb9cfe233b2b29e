import {useStore} from 'zustand';
import {getLastDateOfOtherAccounts} from '../../../services/sync/stepCursors';
import {useRuntime} from '../common/useRuntime';
import {useToday} from '../common/useToday';

export function useSyncOverview() {
  const {stores} = useRuntime();
  const today = useToday();
  const walkerId = useStore(stores.session, state => state.walkerId);
  const {lastSync, stepCursors} = useStore(stores.syncQueue);
  const {hasReadFailed, sendFailure} = useStore(stores.syncStatus);
  const excludedDate = getLastDateOfOtherAccounts(stepCursors, walkerId);
  return {
    hasReadFailed,
    sendFailure,
    lastSyncedAt: lastSync?.walkerId === walkerId ? lastSync.confirmedAt : null,
    /** Set while today's steps belong to another account on this phone. */
    lastExcludedDate:
      excludedDate && excludedDate >= today ? excludedDate : null,
  };
}
