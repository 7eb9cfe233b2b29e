import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useEnteredRewards() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['enteredRewards'],
    queryFn: async () => (await api.rewards.listEnteredRewards()).rewards,
  });
}
