import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useVirtualCourseLeave(runId: string) {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: () => api.courses.abandonRun({params: {id: runId}}),
  });
}
