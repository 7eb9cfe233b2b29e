import type {Language} from '@michikusa/core/contract/fields';
import type {NamedSubject} from '@michikusa/core/contract/staff/moderation';
import type {ServerContext} from '../../../context';
import {sendMessage, type Message} from '../../../messaging/sendMessage';

function buildResetNotice(
  {subject, name}: NamedSubject,
  language: Language,
): Message {
  const isGroup = subject === 'group';
  const messages = {
    ja: {
      subject: '【みちくさ】名前の変更のお知らせ',
      text: `市で確認した結果、みちくさの${isGroup ? 'グループ名' : 'ニックネーム'}を「${name}」に変更しました。\n新しい名前は、アプリで付け直せます。歩数とポイントはそのままです。`,
    },
    en: {
      subject: 'A name was reset in Michikusa',
      text: `After a review, the city changed your Michikusa ${isGroup ? "group's name" : 'nickname'} to "${name}".\nYou can choose a new one in the app. Steps and points are unchanged.`,
    },
  };
  return messages[language];
}

/** Tells the walker, or the group's owner, the new `name`. The reset stands even if delivery fails. */
export async function sendResetNotice(
  context: ServerContext,
  target: NamedSubject,
): Promise<void> {
  const {db} = context;
  const recipientId =
    target.subject === 'group'
      ? db.selectFrom('groups').select('ownerId').where('id', '=', target.id)
      : target.id;
  const recipient = await db
    .selectFrom('walkers')
    .select(['contact', 'language'])
    .where('id', '=', recipientId)
    .executeTakeFirst();
  if (recipient) {
    await Promise.allSettled([
      sendMessage(
        context,
        recipient.contact,
        buildResetNotice(target, recipient.language),
      ),
    ]);
  }
}
