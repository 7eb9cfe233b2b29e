import type {Language} from '@michikusa/core/contract/fields';
import {getDayStart, type IsoDate} from '@michikusa/core/rules/calendar';
import type {Message} from '../../messaging/sendMessage';

interface WinnerNotice {
  language: Language;
  title: string;
  lastClaimDate: IsoDate;
}

/** Has no link and says that nothing is charged, to set it apart from prize fraud. */
export function buildWinnerMessage(
  {language, title, lastClaimDate}: WinnerNotice,
  city: {name: string; nameEn: string | null},
): Message {
  const deadline = getDayStart(lastClaimDate).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'Asia/Tokyo',
  });
  const messages = {
    ja: {
      subject: '【みちくさ】ご当選のお知らせ',
      text: `${city.name}の「みちくさ」です。「${title}」に当選されました。おめでとうございます。\n${deadline}までに、アプリのホーム画面からお届け先をご登録ください。期限を過ぎると、賞品は次の方へ繰り上げとなります。\n代金や口座番号をおたずねすることはありません。`,
    },
    en: {
      subject: 'You won a Michikusa prize',
      text: `Congratulations from Michikusa, ${city.nameEn ?? city.name}. You won "${title}".\nOpen the app and give your delivery address by ${deadline}. After that, the prize passes to the next person.\nWe never ask for payment or bank details.`,
    },
  };
  return messages[language];
}
