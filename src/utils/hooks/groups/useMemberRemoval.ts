import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useMemberRemoval(id: string) {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: (membershipId: string) =>
      api.groups.removeMember({params: {id, membershipId}}),
  });
}
