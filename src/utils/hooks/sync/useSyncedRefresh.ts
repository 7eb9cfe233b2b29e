import {refreshQueries} from '../../../runtime/queryClient';
import {useRuntime} from '../common/useRuntime';

/** Pull to refresh for a screen that shows queued records: sends them, then refetches. */
export function useSyncedRefresh() {
  const {synchronizer, queryClient} = useRuntime();
  return () =>
    synchronizer.synchronize().then(() => refreshQueries(queryClient));
}
