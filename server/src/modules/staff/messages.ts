import type {Language} from '@michikusa/core/contract/fields';
import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@michikusa/core/contract/signIn';
import {
  INVITATION_LIFETIME_DAYS,
  RESET_LINK_LIFETIME_MINUTES,
} from '@michikusa/core/contract/staff/passwords';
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

export function buildInvitationMessage(
  url: string,
  language: Language,
): Message {
  return {
    ja: {
      subject: '【みちくさ管理画面】招待のお知らせ',
      text: `みちくさの管理画面に招待されました。${INVITATION_LIFETIME_DAYS}日以内に次のリンクを開き、パスワードを設定してください。\n\n${url}`,
    },
    en: {
      subject: 'Your invitation to the Michikusa back office',
      text: `You have been invited to the Michikusa back office. Open this link within ${INVITATION_LIFETIME_DAYS} days to set your password.\n\n${url}`,
    },
  }[language];
}

export function buildResetMessage(url: string, language: Language): Message {
  return {
    ja: {
      subject: '【みちくさ管理画面】パスワードの再設定',
      text: `${RESET_LINK_LIFETIME_MINUTES}分以内に次のリンクを開き、新しいパスワードを設定してください。心当たりがない場合は、このメールを破棄してください。\n\n${url}`,
    },
    en: {
      subject: 'Reset your Michikusa back office password',
      text: `Open this link within ${RESET_LINK_LIFETIME_MINUTES} minutes to set a new password. If you did not ask for it, ignore this message.\n\n${url}`,
    },
  }[language];
}
