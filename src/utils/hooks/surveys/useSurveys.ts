import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useSurveys() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['surveys'],
    queryFn: () => api.surveys.listSurveys(),
    select: reply => reply.surveys,
  });
}
