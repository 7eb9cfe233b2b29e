import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useResumeEffect} from '../common/useResumeEffect';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

/** Loads a notice, and marks it as read once it has loaded. */
export function useNotice(id: string) {
  const {api} = useRuntime();
  const query = useScreenQuery({
    queryKey: ['notice', id],
    queryFn: () => api.notices.getNotice({params: {id}}),
  });
  const {mutate: markRead} = useMutation({
    mutationFn: (noticeId: string) =>
      api.notices.markNoticeRead({params: {id: noticeId}}),
  });

  const isUnread = query.data?.isRead === false;
  useResumeEffect(
    useCallback(() => isUnread && markRead(id), [isUnread, markRead, id]),
  );
  return query;
}
