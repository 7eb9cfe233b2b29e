import type {Language} from '@michikusa/core/contract/fields';
import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@michikusa/core/contract/signIn';
import type {Message} from '../../messaging/sendMessage';

export function buildDeletionCodeMessage(
  code: string,
  language: Language,
): Message {
  const messages = {
    ja: {
      subject: '【みちくさ】アカウント削除の確認コード',
      text: `みちくさのアカウントを削除するための確認コードは ${code} です。\n${SIGN_IN_CODE_LIFETIME_MINUTES}分間有効です。誰にも教えないでください。心当たりがなければ、何もする必要はありません。`,
    },
    en: {
      subject: 'Your code to delete your Michikusa account',
      text: `Your code to delete your Michikusa account is ${code}.\nIt lasts ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone. If you did not ask for it, you need do nothing.`,
    },
  };
  return messages[language];
}
