import type {NoticeCursor} from '@michikusa/core/contract/notices';
import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

const FIRST_PAGE_CURSOR: NoticeCursor = {};

export function useNotices() {
  const {api} = useRuntime();
  return useInfiniteQuery({
    queryKey: ['notices'],
    queryFn: ({pageParam}) => api.notices.listNotices({query: pageParam}),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => ({
      notices: pages.flatMap(page => page.notices),
      unreadCount: pages[0]?.unreadCount ?? 0,
    }),
    subscribed: useIsFocused(),
  });
}
