import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useVirtualCourse(id: string) {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['virtualCourse', id],
    queryFn: () => api.courses.getVirtualCourse({params: {id}}),
  });
}
