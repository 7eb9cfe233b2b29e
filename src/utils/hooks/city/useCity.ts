import {useQuery} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useCity() {
  const {api} = useRuntime();
  return useQuery({queryKey: ['city'], queryFn: () => api.city.getCity()});
}
