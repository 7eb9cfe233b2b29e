import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import {useCallback, useEffect} from 'react';
import {notifyNewNotices} from '../../../services/noticeNotifications';
import {useResumeEffect} from '../common/useResumeEffect';
import {useRuntime} from '../common/useRuntime';

const CHECK_INTERVAL_MS = 15 * MINUTE_MS;

export function useNoticeNotifications(): void {
  const runtime = useRuntime();
  // The unread badge still shows a notice whose notification failed.
  const checkNotices = useCallback(
    () => notifyNewNotices(runtime).catch(() => undefined),
    [runtime],
  );

  useResumeEffect(checkNotices);
  useEffect(() => {
    const timer = setInterval(checkNotices, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [checkNotices]);
}
