import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import {markNoticeRead} from '../../server/src/modules/notices/reads';
import {getRelativeTime, type DemoContext} from './demoContext';
import {insertIllustration} from './images';
import {REPORT_ILLUSTRATIONS} from './reportIllustrations';

const REPORT_TEMPLATES = [
  {
    title: '新しい絵本が入りました',
    body: '皆さまからの寄付を図書の購入費にあて、図書委員の子どもたちが選んだ絵本を買いました。\n\n朝の読み聞かせでさっそく使っています。休み時間には順番を待つ列ができるほどの人気です。毎日歩いて応援してくださり、ありがとうございました。',
    photos: [
      [
        REPORT_ILLUSTRATIONS.bookshelf,
        '図書室の入口に作った新しい本のコーナー',
      ],
      [REPORT_ILLUSTRATIONS.openBook, '1年生にいちばん人気の山の絵本'],
    ],
  },
  {
    title: '通学路の花だんがにぎやかになりました',
    body: '皆さまからの寄付を園芸の費用にあて、花の球根とじょうろを買いました。\n\n花だんは正門の横にあり、歩道からもご覧いただけます。水やりは2年生の当番です。お散歩の途中に、ぜひお立ち寄りください。',
    photos: [
      [REPORT_ILLUSTRATIONS.flowerBed, '正門の横の花だん'],
      [REPORT_ILLUSTRATIONS.wateringCans, '低学年でも持ちやすいじょうろ'],
    ],
  },
  {
    title: 'やわらかいボールで外遊びを楽しんでいます',
    body: '皆さまからの寄付を体育用品の購入費にあて、当たっても痛くないボールを買いました。\n\nボールが苦手だった子も、休み時間に校庭へ出るようになりました。大切に使います。',
    photos: [[REPORT_ILLUSTRATIONS.balls, '校庭に並べた新しいボール']],
  },
];

/** One school in this many has a report, besides the test login's own. */
const REPORTING_INTERVAL = 3;

async function insertTemplate(
  context: DemoContext,
  template: (typeof REPORT_TEMPLATES)[number],
) {
  const photos = await Promise.all(
    template.photos.map(async ([illustration, caption]) => ({
      imageId: await insertIllustration(context, illustration),
      caption,
    })),
  );
  return {
    ...template,
    imageId: photos[0].imageId,
    photos: JSON.stringify(photos),
  };
}

/** Reports on last year's money. The test login has read all but its newest. */
export async function loadSchoolReports(
  context: DemoContext,
  approvedAt: Date,
): Promise<void> {
  const {db, clock, schoolIds, walkerIds} = context;
  const donations = await db
    .selectFrom('donations')
    .select('schoolId')
    .where('walkerId', '=', walkerIds[0])
    .orderBy('createdAt')
    .execute();
  const ownSchoolIds = new Set(donations.flatMap(row => row.schoolId ?? []));
  const reportingSchoolIds = new Set([
    ...ownSchoolIds,
    ...schoolIds.filter((_id, index) => index % REPORTING_INTERVAL === 0),
  ]);
  const templates = await Promise.all(
    REPORT_TEMPLATES.map(template => insertTemplate(context, template)),
  );

  const reports = await db
    .insertInto('notices')
    .values(
      [...reportingSchoolIds].map((schoolId, index) => {
        const postedAt = getRelativeTime(context, -2 - 4 * index);
        return {
          ...templates[index % templates.length],
          schoolId,
          fiscalYear: getFiscalYearAt(clock.now()) - 1,
          publishAt: postedAt > approvedAt ? postedAt : approvedAt,
        };
      }),
    )
    .returning('id')
    .execute();
  for (const {id} of reports.slice(1, ownSchoolIds.size)) {
    await markNoticeRead(context, walkerIds[0], id);
  }
}
