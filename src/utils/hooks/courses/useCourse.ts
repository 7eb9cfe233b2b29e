import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useCourse(id: string) {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['course', id],
    queryFn: () => api.courses.getCourse({params: {id}}),
  });
}
