import {
  formatTransferCode,
  TRANSFER_CODE_LIFETIME_DAYS,
} from '@michikusa/core/contract/account';
import type {Language} from '@michikusa/core/contract/fields';
import type {Message} from '../../messaging/sendMessage';

export function buildTransferMessage(
  code: string,
  language: Language,
): Message {
  const formattedCode = formatTransferCode(code);
  const messages = {
    ja: {
      subject: '【みちくさ】引き継ぎコードのお知らせ',
      text: `みちくさの引き継ぎコードは ${formattedCode} です。\n${TRANSFER_CODE_LIFETIME_DAYS}日以内に、新しいスマートフォンで入力してください。このコードは誰にも教えないでください。`,
    },
    en: {
      subject: 'Your Michikusa transfer code',
      text: `Your Michikusa transfer code is ${formattedCode}.\nEnter it on your new phone within ${TRANSFER_CODE_LIFETIME_DAYS} days. Do not share it with anyone.`,
    },
  };
  return messages[language];
}
