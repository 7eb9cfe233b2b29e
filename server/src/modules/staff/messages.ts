import type {Language} from '@michikusa/core/contract/fields';
import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@michikusa/core/contract/signIn';
import type {Message} from '../../messaging/sendMessage';

export function buildStaffCodeMessage(
  code: string,
  language: Language,
): Message {
  return {
    ja: {
      subject: '【みちくさ管理画面】確認コードのお知らせ',
      text: `管理画面の確認コードは ${code} です。${SIGN_IN_CODE_LIFETIME_MINUTES}分以内に入力してください。\n心当たりがない場合は、パスワードが他人に知られています。すぐに変更してください。`,
    },
    en: {
      subject: 'Your Michikusa back office code',
      text: `Your back office code is ${code}. Enter it within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.\nIf you did not ask for it, someone else knows your password. Change it now.`,
    },
  }[language];
}
