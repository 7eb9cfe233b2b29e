import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useVirtualCourses() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['virtualCourses'],
    queryFn: () => api.courses.listVirtualCourses(),
  });
}
