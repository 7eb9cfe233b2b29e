import {getRelativeTime, type DemoContext} from './demoContext';
import {insertIllustration} from './images';
import {
  BENCH_ILLUSTRATION,
  BOOKS_ILLUSTRATION,
  HELP_DESK_ILLUSTRATION,
} from './noticeIllustrations';
import {getStableRandom} from './random';

const UNREAD_DAY_COUNT = 7;

const NOTICES = [
  {
    dayOffset: 4,
    title: '歩き方教室の参加者を募集します',
    paragraphs: [
      'ひざや腰に負担の少ない歩き方を、理学療法士と一緒に練習します。参加は無料で、定員は30人です。',
      '参加をご希望の方は、健康づくり課へお電話ください。',
    ],
  },
  {
    dayOffset: -1,
    title: '川沿いの遊歩道にベンチを増やしました',
    illustration: BENCH_ILLUSTRATION,
    paragraphs: [
      'アンケートで多くいただいた「途中で休める場所がほしい」という声を受けて、川沿いの遊歩道にベンチを8台設置しました。',
      'およそ300メートルごとに、木かげを選んで置いています。散歩の途中のひと休みにご利用ください。',
    ],
  },
  {
    dayOffset: -4,
    title: 'アプリの使い方相談会を開いています',
    illustration: HELP_DESK_ILLUSTRATION,
    paragraphs: [
      '「歩数が0のまま」「寄付のしかたがわからない」など、お困りのことを職員が一緒に確認します。予約はいりません。',
      '日時：毎週水曜日 午前10時から正午まで\n場所：市役所1階 市民ホール\n持ち物：お使いのスマートフォン',
    ],
  },
  {
    dayOffset: -12,
    title: '夕方に歩くときは反射材をつけましょう',
    paragraphs: [
      '日の入りの前後は、車から歩く人が見えにくくなります。明るい色の服を選び、靴やかばんに反射材をつけましょう。',
      'スマートフォンは、安全な場所に立ち止まってからご覧ください。',
    ],
  },
  {
    dayOffset: -33,
    title: 'みなさんの寄付で図書室に本が届きました',
    illustration: BOOKS_ILLUSTRATION,
    paragraphs: [
      '寄付していただいたポイントをもとに、市立の小学校と特別支援学校へ、図鑑や大きな文字の本を届けました。',
      '毎日の一歩が、子どもたちの学びにつながっています。ご協力ありがとうございます。',
    ],
  },
  {
    dayOffset: -70,
    title: 'スマートフォンを買いかえるときは',
    paragraphs: [
      '古いスマートフォンの設定画面で引き継ぎコードを発行し、新しいスマートフォンで入力してください。ポイントと記録をそのまま引き継げます。',
      '古いスマートフォンが手元にないときは、登録した連絡先でログインし直してください。',
    ],
  },
];

function listReaderIds({walkerIds}: DemoContext, dayOffset: number): string[] {
  // The first test login has not read the last week's notices.
  return walkerIds.filter((_id, index) =>
    index === 0
      ? dayOffset < -UNREAD_DAY_COUNT
      : getStableRandom('reads', dayOffset, index) < 0.6,
  );
}

export async function loadNotices(context: DemoContext): Promise<void> {
  for (const {dayOffset, title, paragraphs, illustration} of NOTICES) {
    const {id: noticeId} = await context.db
      .insertInto('notices')
      .values({
        title,
        body: paragraphs.join('\n\n'),
        imageId:
          illustration && (await insertIllustration(context, illustration)),
        publishAt: getRelativeTime(context, dayOffset),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (dayOffset < 0) {
      const readerIds = listReaderIds(context, dayOffset);
      await context.db
        .insertInto('noticeReads')
        .values(readerIds.map(walkerId => ({walkerId, noticeId})))
        .execute();
    }
  }
}
