import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useGroupLeave(id: string) {
  const {api} = useRuntime();
  return useMutation({mutationFn: () => api.groups.leaveGroup({params: {id}})});
}
