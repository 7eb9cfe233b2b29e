import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useEvent(id: string) {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['event', id],
    queryFn: () => api.events.getEvent({params: {id}}),
  });
}
