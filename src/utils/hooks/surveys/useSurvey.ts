import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useSurvey(id: string) {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['survey', id],
    queryFn: () => api.surveys.getSurvey({params: {id}}),
  });
}
