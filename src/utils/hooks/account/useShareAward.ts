import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useShareAward() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['shareAward'],
    queryFn: () => api.account.getShareAward(),
  });
}
