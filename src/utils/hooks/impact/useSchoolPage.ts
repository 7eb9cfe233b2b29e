import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useSchoolPage(id: string) {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['schoolPage', id],
    queryFn: () => api.impact.getSchoolPage({params: {id}}),
  });
}
