import {useWalkTracking} from '../utils/hooks/courses/useWalkTracking';
import {useExpiryReminders} from '../utils/hooks/expiry/useExpiryReminders';
import {useNoticeNotifications} from '../utils/hooks/notices/useNoticeNotifications';
import {useMessageLanguageSync} from '../utils/hooks/profile/useMessageLanguageSync';
import {useAutomaticSync} from '../utils/hooks/sync/useAutomaticSync';

/** Work that continues on every screen for as long as a walker is signed in. */
export function WalkerTasks() {
  useAutomaticSync();
  useNoticeNotifications();
  useWalkTracking();
  useExpiryReminders();
  useMessageLanguageSync();
  return null;
}
