import {useStore} from 'zustand';
import {announceError} from '../../../components/feedback/toast';
import {
  dismissRefusedRecords,
  listRefusedRecords,
} from '../../../services/sync/queue';
import {useRuntime} from '../common/useRuntime';

export function useRefusedRecords() {
  const {session, syncQueue} = useRuntime().stores;
  const {walkerId} = useStore(session);
  const {records} = useStore(syncQueue);
  return {
    records: listRefusedRecords(records, walkerId),
    dismissRecords: () =>
      dismissRefusedRecords(syncQueue, walkerId).catch(announceError),
  };
}
