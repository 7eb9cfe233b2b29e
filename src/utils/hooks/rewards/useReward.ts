import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useReward(rewardId: string) {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['reward', rewardId],
    queryFn: () => api.rewards.getReward({params: {id: rewardId}}),
  });
}
