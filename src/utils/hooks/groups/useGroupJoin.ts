import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useGroupJoin() {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: (code: string) => api.groups.joinGroup({body: {code}}),
  });
}
