import type {Language} from '@michikusa/core/contract/fields';
import {RECOVERY_NOTICE_RETRY_DAYS} from '@michikusa/core/contract/staff/recoveries';
import {addMilliseconds, DAY_MS} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../../context';
import {sendMessage, type Message} from '../../../messaging/sendMessage';
import {getCitySettings} from '../../city/queries';

/** It omits the new contact, because the old one may now belong to someone else. */
function buildRecoveryNotice(cityContact: string, language: Language): Message {
  const messages = {
    ja: {
      subject: '【みちくさ】連絡先の変更のお知らせ',
      text: `市の窓口でのお手続きにより、みちくさのアカウントを新しい連絡先に移しました。この連絡先では、これまでのアカウントにログインできません。\nお心当たりがない場合は、すぐに ${cityContact} へご連絡ください。`,
    },
    en: {
      subject: 'The contact of your Michikusa account has changed',
      text: `Following a request at the city's counter, your Michikusa account has moved to a new contact. This contact no longer signs in to it.\nIf you did not ask for this, please tell ${cityContact} at once.`,
    },
  };
  return messages[language];
}

/** A failed delivery is left to `retryRecoveryNotices`: a dead contact is the usual reason for a recovery. */
export async function sendRecoveryNotice(
  context: ServerContext,
  recovery: {id: string; oldContact: string; language: Language},
): Promise<void> {
  const city = await getCitySettings(context.db);
  const cityContact = [
    city.contactDepartment,
    city.contactPhone ?? city.contactEmail,
  ]
    .filter(Boolean)
    .join(' ');
  const [delivery] = await Promise.allSettled([
    sendMessage(
      context,
      recovery.oldContact,
      buildRecoveryNotice(cityContact, recovery.language),
    ),
  ]);
  if (delivery.status === 'fulfilled') {
    await context.db
      .updateTable('accountRecoveries')
      .set({notifiedAt: context.clock.now()})
      .where('id', '=', recovery.id)
      .execute();
  }
}

export async function retryRecoveryNotices(
  context: ServerContext,
): Promise<void> {
  const retryPeriodStart = addMilliseconds(
    context.clock.now(),
    -RECOVERY_NOTICE_RETRY_DAYS * DAY_MS,
  );
  const recoveries = await context.db
    .selectFrom('accountRecoveries')
    .innerJoin('walkers', 'walkers.id', 'walkerId')
    .select(['accountRecoveries.id', 'oldContact', 'language'])
    .where('outcome', '=', 'approved')
    .where('notifiedAt', 'is', null)
    .where('decidedAt', '>', retryPeriodStart)
    .execute();
  for (const recovery of recoveries) {
    await sendRecoveryNotice(context, recovery);
  }
}
