import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useEvents() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['events'],
    queryFn: () => api.events.listEvents(),
  });
}
