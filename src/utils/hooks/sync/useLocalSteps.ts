import {useStore} from 'zustand';
import {useRuntime} from '../common/useRuntime';
import {usePendingRecords} from './usePendingRecords';

/** Totals that a cached reply may lack: those accepted a moment ago, and those still pending. */
export function useLocalSteps() {
  const {stores} = useRuntime();
  const walkerId = useStore(stores.session, state => state.walkerId);
  const acceptedSteps = useStore(
    stores.syncStatus,
    state => state.acceptedSteps,
  );
  return {
    accepted: acceptedSteps.filter(record => record.walkerId === walkerId),
    pending: usePendingRecords().filter(record => record.kind === 'steps'),
  };
}
