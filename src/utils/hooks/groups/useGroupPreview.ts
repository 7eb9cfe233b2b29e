import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

/** A mutation, because each lookup counts towards a rate limit and must not be refetched. */
export function useGroupPreview() {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: (code: string) => api.groups.previewGroup({body: {code}}),
  });
}
