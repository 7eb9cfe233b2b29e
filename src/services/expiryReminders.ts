import {toJapanDate} from '@michikusa/core/rules/calendar';
import {listExpiryReminderTimes} from '@michikusa/core/rules/expiryReminders';
import type {AppRuntime} from '../runtime/appRuntime';
import {i18n} from '../utils/i18n';
import {buildPointSummaryQuery} from './pointSummaryQuery';

type ReminderDependencies = Pick<
  AppRuntime,
  'api' | 'clock' | 'notifier' | 'queryClient' | 'stores'
>;

/** Schedules March's reminders for a walker with a balance, and cancels them at 0. Rejects, changing nothing, while offline. */
export async function scheduleExpiryReminders(
  dependencies: ReminderDependencies,
): Promise<void> {
  const {api, clock, notifier, queryClient, stores} = dependencies;
  const {walkerId, hasProfile} = stores.session.getState();
  if (!hasProfile || (await notifier.getPermission()) !== 'granted') {
    return;
  }
  const {balance, expiresOn} = await queryClient.fetchQuery(
    buildPointSummaryQuery(api),
  );
  if (stores.session.getState().walkerId !== walkerId) {
    return;
  }
  if (balance === 0) {
    await notifier.cancelScheduled();
    return;
  }
  await Promise.all(
    listExpiryReminderTimes(expiresOn, clock.now()).map(deliverAt =>
      notifier.schedule({
        id: `expiry-${toJapanDate(deliverAt)}`,
        title: i18n.t('expiry.reminder.title'),
        body: i18n.t('expiry.reminder.body', {count: balance}),
        linkPath: 'donate',
        deliverAt,
      }),
    ),
  );
}
