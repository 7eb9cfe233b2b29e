import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

/** Loads a report, then marks its notice as read. That has no effect for a walker who got no notice. */
export function useSchoolReport(id: string) {
  const {api} = useRuntime();
  const query = useScreenQuery({
    queryKey: ['schoolReport', id],
    queryFn: () => api.impact.getSchoolReport({params: {id}}),
  });
  const {mutate: markRead} = useMutation({
    mutationFn: () => api.notices.markNoticeRead({params: {id}}),
  });

  const loadedId = query.data?.id;
  useEffect(() => {
    if (loadedId) {
      markRead();
    }
  }, [loadedId, markRead]);
  return query;
}
