import type {Language} from '@michikusa/core/contract/fields';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@michikusa/core/contract/signIn';

const JAPANESE_TEXTS = {
  productName: 'みちくさ',
  languageName: '日本語',
  titles: {
    terms: '利用規約',
    privacy: 'プライバシーポリシー',
    accountDeletion: 'アカウントの削除',
  },
  inquiries: 'お問い合わせ',
  formatRevision: (version: number, date: string) =>
    `第${version}版（${date}）`,
  deletion: {
    introduction:
      'アプリがなくても、このページからアカウントを削除できます。削除すると元に戻せません。',
    removedHeading: '削除されるもの',
    removedItems: [
      'プロフィールと連絡先',
      '歩数と体重の記録',
      'ポイント、応募券とその履歴',
      'スタンプ、アンケートの回答、グループへの参加、ランキング',
      '賞品のお届け先（未発送の賞品は受け取れなくなります）',
    ],
    keptHeading: '残るもの',
    keptItems: [
      '学校への寄付の合計と過去の抽選結果は、誰のものか分からない形で残ります。',
      'ポイントの二重取得を防ぐため、連絡先を元に戻せない形に変換した値と、最後に歩数を送った日付を年度末（3月31日）まで保管します。登録し直しても、その日までの歩数、はじめての登録、アプリの紹介によるポイントはもらえません。',
    ],
    donationReminder:
      '残っているポイントは、削除の前にアプリから学校へ寄付できます。',
    contactHeading: '手順1：確認コードを受け取る',
    mailLabel: '登録したメールアドレス',
    mailOrPhoneLabel: '登録したメールアドレスまたは携帯電話番号',
    sendCode: '確認コードを送る',
    codeHeading: '手順2：確認コードを入力する',
    formatCodeSent: (contact: string) =>
      `${contact} に確認コードを送りました。${SIGN_IN_CODE_LIFETIME_MINUTES}分以内に入力してください。`,
    codeLabel: `確認コード（${SIGN_IN_CODE_LENGTH}けた）`,
    confirmationLabel: '削除すると元に戻せないことを確認しました',
    deleteAccount: 'アカウントを削除する',
    restart: '最初からやり直す',
    deletedHeading: 'アカウントを削除しました',
    deletedText:
      'ご利用ありがとうございました。スマートフォンに残っているアプリも削除できます。',
    noAccountHeading: 'この連絡先のアカウントはありません',
    noAccountText: 'すでに削除されているか、別の連絡先で登録されています。',
  },
  errors: {
    invalid_contact: '連絡先が正しく入力されているか確かめてください。',
    sms_not_offered: '電話番号は使えません。メールアドレスを入力してください。',
    invalid_sign_in_code:
      '確認コードが違うか、有効期限が切れています。入力を確かめるか、最初からやり直してください。',
    confirmation_required: '削除するには、チェックを入れてください。',
    rate_limited:
      '回数の上限に達しました。しばらくしてから、もう一度お試しください。',
    city_not_configured: 'このページは準備中です。',
    unavailable:
      'うまく処理できませんでした。しばらくしてから、もう一度お試しください。',
  },
};

export type PageTexts = typeof JAPANESE_TEXTS;
export type PageErrorCode = keyof PageTexts['errors'];

const ENGLISH_TEXTS: PageTexts = {
  productName: 'Michikusa',
  languageName: 'English',
  titles: {
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    accountDeletion: 'Delete your account',
  },
  inquiries: 'Contact',
  formatRevision: (version, date) => `Version ${version} (${date})`,
  deletion: {
    introduction:
      'You can delete your account on this page, without the app. This cannot be undone.',
    removedHeading: 'What is deleted',
    removedItems: [
      'Your profile and contact details',
      'Your step and weight records',
      'Your points, tickets and their history',
      'Your stamps, survey answers, group memberships and rankings',
      'Your prize addresses (prizes not yet sent can no longer be received)',
    ],
    keptHeading: 'What is kept',
    keptItems: [
      'Donation totals for schools and past draw results remain, with no link to you.',
      'To prevent points being earned twice, we keep an irreversibly scrambled form of your contact, and the last date you sent steps for, until the fiscal year ends on 31 March. If you sign up again, you earn no points for steps up to that date, and no second welcome or sharing points.',
    ],
    donationReminder:
      'Before you delete, you can donate your remaining points to a school in the app.',
    contactHeading: 'Step 1: Get a code',
    mailLabel: 'The email address you signed up with',
    mailOrPhoneLabel: 'The email address or mobile number you signed up with',
    sendCode: 'Send a code',
    codeHeading: 'Step 2: Enter the code',
    formatCodeSent: contact =>
      `We sent a code to ${contact}. Enter it within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    codeLabel: `Code (${SIGN_IN_CODE_LENGTH} digits)`,
    confirmationLabel: 'I understand that this cannot be undone',
    deleteAccount: 'Delete my account',
    restart: 'Start again',
    deletedHeading: 'Your account has been deleted',
    deletedText:
      'Thank you for walking with us. You can now remove the app from your phone.',
    noAccountHeading: 'No account uses this contact',
    noAccountText:
      'It has already been deleted, or you signed up with another contact.',
  },
  errors: {
    invalid_contact: 'Check that your contact is typed correctly.',
    sms_not_offered: 'Phone numbers cannot be used. Enter an email address.',
    invalid_sign_in_code:
      'The code is wrong or has expired. Check it, or start again.',
    confirmation_required: 'Tick the box to delete your account.',
    rate_limited: 'There have been too many tries. Please try again later.',
    city_not_configured: 'This page is not ready yet.',
    unavailable: 'That did not work. Please try again later.',
  },
};

export const PAGE_TEXTS: Record<Language, PageTexts> = {
  ja: JAPANESE_TEXTS,
  en: ENGLISH_TEXTS,
};

export function toPageErrorCode(code: string): PageErrorCode {
  return code in JAPANESE_TEXTS.errors
    ? (code as PageErrorCode)
    : 'unavailable';
}
