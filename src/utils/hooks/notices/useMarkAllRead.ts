import {useMutation} from '@tanstack/react-query';
import {announceError} from '../../../components/feedback/toast';
import {useRuntime} from '../common/useRuntime';

/** Takes the time of the newest notice on screen, so that one published since stays unread. */
export function useMarkAllRead() {
  const {api} = useRuntime();
  return useMutation({
    mutationFn: (publishedUntil: string) =>
      api.notices.markAllNoticesRead({body: {publishedUntil}}),
    onError: announceError,
  });
}
