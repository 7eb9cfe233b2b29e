import {useMemo} from 'react';
import {useStore} from 'zustand';
import {listPendingRecords} from '../../../services/sync/queue';
import {useRuntime} from '../common/useRuntime';

export function usePendingRecords() {
  const {stores} = useRuntime();
  const walkerId = useStore(stores.session, state => state.walkerId);
  const records = useStore(stores.syncQueue, state => state.records);
  return useMemo(
    () => listPendingRecords(records, walkerId),
    [records, walkerId],
  );
}
