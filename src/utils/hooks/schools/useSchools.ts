import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useSchools() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['schools'],
    queryFn: async () => (await api.schools.listSchools()).schools,
  });
}
