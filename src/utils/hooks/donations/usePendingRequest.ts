import {useStore} from 'zustand';
import {findPendingRequest} from '../../../services/spendingRequests';
import {useRuntime} from '../common/useRuntime';

/** The signed-in walker's donation or entry whose outcome is unknown. */
export function usePendingRequest() {
  const {stores} = useRuntime();
  const walkerId = useStore(stores.session, state => state.walkerId);
  return useStore(stores.pendingRequests, state =>
    findPendingRequest(state, walkerId),
  );
}
