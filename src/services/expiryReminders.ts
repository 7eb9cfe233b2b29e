import {toJapanDate} from '@michikusa/core/rules/calendar';
import {listExpiryReminderTimes} from '@michikusa/core/rules/expiryReminders';
import type {AppRuntime} from '../runtime/appRuntime';
import {i18n} from '../utils/i18n';
import {buildPointSummaryQuery} from './pointSummaryQuery';
import {buildStandingDonationQuery} from './standingDonationQuery';

type ReminderDependencies = Pick<
  AppRuntime,
  'api' | 'clock' | 'notifier' | 'queryClient' | 'stores'
>;

/** Schedules March's reminders while points would expire, and cancels them otherwise. Rejects, changing nothing, while offline. */
export async function scheduleExpiryReminders(
  dependencies: ReminderDependencies,
): Promise<void> {
  const {api, clock, notifier, queryClient, stores} = dependencies;
  const {walkerId, hasProfile} = stores.session.getState();
  if (!hasProfile || (await notifier.getPermission()) !== 'granted') {
    return;
  }
  const [{balance, expiresOn}, standingDonation] = await Promise.all([
    queryClient.query(buildPointSummaryQuery(api)),
    // Only this phone changes the setting, and each change updates the cached reply.
    queryClient.query({
      ...buildStandingDonationQuery(api),
      staleTime: 'static',
    }),
  ]);
  if (stores.session.getState().walkerId !== walkerId) {
    return;
  }
  if (balance === 0 || standingDonation.isEnabled) {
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
