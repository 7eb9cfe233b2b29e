import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useRewards() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['rewards'],
    queryFn: async () => (await api.rewards.listRewards()).rewards,
  });
}
