import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useEventCodeEntry(id: string) {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: (code: string) =>
      api.events.joinByCode({params: {id}, body: {code}}),
  });
}
