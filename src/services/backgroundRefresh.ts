import type {AppRuntime} from '../runtime/appRuntime';
import {scheduleExpiryReminders} from './expiryReminders';
import {notifyNewNotices} from './noticeNotifications';

/** The work of one background wake-up, done by the same services as in the foreground. */
export async function runBackgroundRefresh(runtime: AppRuntime): Promise<void> {
  await runtime.synchronizer.synchronize();
  // Reminders quote the balance, so they follow the sync. A failure of one task must not stop the other.
  await Promise.allSettled([
    notifyNewNotices(runtime),
    scheduleExpiryReminders(runtime),
  ]);
}
