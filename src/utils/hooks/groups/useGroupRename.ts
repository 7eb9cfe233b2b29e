import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useGroupRename(id: string) {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: (name: string) =>
      api.groups.renameGroup({params: {id}, body: {name}}),
  });
}
