import type {Language} from '@michikusa/core/contract/fields';
import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@michikusa/core/contract/signIn';
import type {Message} from '../../messaging/sendMessage';

export function buildSignInMessage(code: string, language: Language): Message {
  const messages = {
    ja: {
      subject: '【みちくさ】確認コードのお知らせ',
      text: `みちくさの確認コードは ${code} です。\n${SIGN_IN_CODE_LIFETIME_MINUTES}分以内にアプリに入力してください。このコードは誰にも教えないでください。`,
    },
    en: {
      subject: 'Your Michikusa code',
      text: `Your Michikusa code is ${code}.\nEnter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    },
  };
  return messages[language];
}
