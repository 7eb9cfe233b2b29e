import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useCourses() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['courses'],
    queryFn: () => api.courses.listCourses(),
  });
}
