import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useDrawSummary(rewardId: string) {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['drawSummary', rewardId],
    queryFn: () => api.draws.getSummary({params: {id: rewardId}}),
  });
}
