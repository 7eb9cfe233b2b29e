import type {
  SurveyAnswer,
  SurveyQuestion,
} from '@michikusa/core/contract/surveyQuestions';
import {SURVEY_POINTS} from '@michikusa/core/rules/awards';
import {getSurvey} from '../../server/src/modules/surveys/queries';
import {answerSurvey} from '../../server/src/modules/surveys/answerSurvey';
import {fixClock, getRelativeTime, type DemoContext} from './demoContext';
import {getStableRandom, pickItem} from './random';
import {WALKER_LOGINS} from './walkerLogins';

const CLOSING_HOUR = 17;
const RESPONSE_RATE = 0.5;

interface DemoSurvey {
  title: string;
  description: string;
  openingDayOffset: number;
  closingDayOffset: number;
  questions: SurveyQuestion[];
}

const SURVEYS: DemoSurvey[] = [
  {
    title: '歩く習慣についてのアンケート',
    description: '来年度の健康づくり事業の参考にします。2分ほどで終わります。',
    openingDayOffset: -6,
    closingDayOffset: 12,
    questions: [
      {
        type: 'singleChoice',
        prompt: '30分以上歩く日は、週に何日ありますか。',
        isRequired: true,
        options: ['ほぼ毎日', '3〜5日', '1〜2日', 'ほとんどない'],
      },
      {
        type: 'multipleChoice',
        prompt: 'どんなときに歩いていますか。',
        isRequired: true,
        options: ['散歩', '買い物', '通勤・通学', '通院', '地域の活動'],
      },
      {
        type: 'scale',
        prompt: 'みちくさを使い始めて、歩く時間は変わりましたか。',
        isRequired: true,
        minLabel: '減った',
        maxLabel: '増えた',
      },
      {
        type: 'text',
        prompt: '歩きやすいまちにするためのご意見をお聞かせください。',
        isRequired: false,
      },
    ],
  },
  {
    title: '新しいコースについてのアンケート',
    description: '次に作るウォーキングコースを、みなさんの声で決めます。',
    openingDayOffset: -2,
    closingDayOffset: 28,
    questions: [
      {
        type: 'singleChoice',
        prompt: '歩きやすいコースの長さはどれですか。',
        isRequired: true,
        options: ['2kmくらい', '4kmくらい', '6km以上'],
      },
      {
        type: 'multipleChoice',
        prompt: 'どんな場所を歩いてみたいですか。',
        isRequired: false,
        options: ['海辺', '川沿い', '商店街', '寺や神社', '花の名所'],
      },
    ],
  },
  {
    title: '遊歩道の使いやすさについてのアンケート',
    description: '川沿いの遊歩道を整備するにあたり、ご意見をうかがいます。',
    openingDayOffset: -60,
    closingDayOffset: -30,
    questions: [
      {
        type: 'scale',
        prompt: '川沿いの遊歩道は歩きやすいですか。',
        isRequired: true,
        minLabel: '歩きにくい',
        maxLabel: '歩きやすい',
      },
      {
        type: 'multipleChoice',
        prompt: '遊歩道に増やしてほしいものは何ですか。',
        isRequired: true,
        options: ['ベンチ', '街灯', 'トイレ', '水飲み場', '距離の案内板'],
      },
    ],
  },
];

const COMMENTS = [
  '歩道の段差が少なくなると助かります。',
  '夏でも歩けるように、日かげの道を教えてほしいです。',
  '孫の学校に寄付できるのが励みになっています。',
  '夜は暗い道があるので、街灯を増やしてください。',
  '雨の日に歩ける場所があるとうれしいです。',
];

function generateAnswer(question: SurveyQuestion, seed: number): SurveyAnswer {
  const keys = [question.prompt, seed];
  if (question.type === 'text') {
    const hasComment = getStableRandom('comments', ...keys) < 0.2;
    return hasComment ? pickItem(COMMENTS, ...keys) : null;
  }
  if (question.type === 'scale') {
    return pickItem([2, 3, 3, 4, 4, 4, 5, 5], ...keys);
  }
  // Squaring favours the first options.
  const pickOption = (drawIndex: number) =>
    Math.floor(
      getStableRandom(drawIndex, ...keys) ** 2 * question.options.length,
    );
  return question.type === 'singleChoice'
    ? pickOption(0)
    : [...new Set([0, 1, 2].map(pickOption))];
}

async function loadAnswers(
  context: DemoContext,
  surveyId: string,
  {title, questions, closingDayOffset}: DemoSurvey,
): Promise<void> {
  const {db, clock, walkerIds} = context;
  const now = clock.now();
  const members = await db
    .selectFrom('walkers')
    .select('id')
    .where('createdAt', '<=', now)
    .execute();
  const {questionsHash} = await getSurvey(db, walkerIds[0], surveyId, now);

  await Promise.all(
    members.map(async ({id}) => {
      const index = walkerIds.indexOf(id);
      // The test logins still have the open surveys to answer.
      const isAnswering =
        index < WALKER_LOGINS.length
          ? closingDayOffset < 0
          : getStableRandom(title, index) < RESPONSE_RATE;
      if (isAnswering) {
        await answerSurvey(context, id, surveyId, {
          questionsHash,
          answers: questions.map(question => generateAnswer(question, index)),
        });
      }
    }),
  );
}

export async function loadSurveys(context: DemoContext): Promise<void> {
  for (const survey of SURVEYS) {
    const {openingDayOffset, closingDayOffset, questions, ...text} = survey;
    const {id} = await context.db
      .insertInto('surveys')
      .values({
        ...text,
        questions: JSON.stringify(questions),
        points: SURVEY_POINTS,
        publishAt: getRelativeTime(context, openingDayOffset),
        closesAt: getRelativeTime(context, closingDayOffset, CLOSING_HOUR),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const answeredAt = getRelativeTime(context, openingDayOffset + 1);
    await loadAnswers(fixClock(context, answeredAt), id, survey);
  }
}
