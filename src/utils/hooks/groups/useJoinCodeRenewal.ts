import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useJoinCodeRenewal(id: string) {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: () => api.groups.renewJoinCode({params: {id}}),
  });
}
