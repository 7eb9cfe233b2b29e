import {insertRow, PUBLISHED_AT} from './records';

/** One question of each type. The first and the third are required. */
export const SURVEY_QUESTIONS = [
  {
    type: 'singleChoice',
    prompt: '週に何日歩きますか。',
    isRequired: true,
    options: ['毎日', '週に数日', 'ほとんど歩かない'],
  },
  {
    type: 'multipleChoice',
    prompt: '道にほしいものは何ですか。',
    isRequired: false,
    options: ['ベンチ', '街灯', 'トイレ'],
  },
  {
    type: 'scale',
    prompt: '道は歩きやすいですか。',
    isRequired: true,
    minLabel: '歩きにくい',
    maxLabel: '歩きやすい',
  },
  {type: 'text', prompt: 'ご意見をお書きください。', isRequired: false},
];

export const VALID_ANSWERS = [0, [0, 2], 4, '木かげがほしいです。'];

export function insertSurvey(db, overrides = {}) {
  return insertRow(db, 'surveys', {
    title: '歩く習慣について',
    description: '道づくりの参考にします。',
    questions: JSON.stringify(SURVEY_QUESTIONS),
    points: 20,
    closesAt: '2026-10-31T17:00:00+09:00',
    publishAt: PUBLISHED_AT,
    ...overrides,
  });
}
