import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useOwnGroups() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['ownGroups'],
    queryFn: () => api.groups.listGroups(),
  });
}
