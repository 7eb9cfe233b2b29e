import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function usePrizes() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['prizes'],
    queryFn: async () => (await api.draws.listPrizes()).prizes,
  });
}
