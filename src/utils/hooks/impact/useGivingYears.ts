import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useGivingYears() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['givingYears'],
    queryFn: async () => (await api.impact.listGivingYears()).years,
  });
}
