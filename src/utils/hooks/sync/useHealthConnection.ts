import {useStore} from 'zustand';
import {useRuntime} from '../common/useRuntime';

export function useHealthConnection() {
  const {stores} = useRuntime();
  const access = useStore(stores.syncStatus, state => state.healthAccess);
  const isLastWeekEmpty = useStore(
    stores.syncStatus,
    state => state.isLastWeekEmpty,
  );
  const isDenied = access !== null && access !== 'granted';
  return {access, isDenied, needsConnection: isDenied || isLastWeekEmpty};
}
