import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function buildDrawResultKey(rewardId: string) {
  return ['drawResult', rewardId];
}

export function useDrawResult(rewardId: string) {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: buildDrawResultKey(rewardId),
    queryFn: () => api.draws.getResult({params: {id: rewardId}}),
  });
}
