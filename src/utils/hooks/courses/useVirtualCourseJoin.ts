import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useVirtualCourseJoin(id: string) {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: () => api.courses.joinVirtualCourse({params: {id}}),
  });
}
