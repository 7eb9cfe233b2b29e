import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export const ACCOUNT_QUERY_KEY = ['account'];

export function useAccount() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => api.profile.getAccount(),
  });
}
