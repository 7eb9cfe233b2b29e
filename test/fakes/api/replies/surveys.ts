import {FAKE_RECORD_ID} from '../fixtures';

const QUESTIONS = [
  {
    type: 'singleChoice',
    prompt: 'よく歩く時間は？',
    isRequired: true,
    options: ['朝', '夕方'],
  },
  {
    type: 'multipleChoice',
    prompt: '歩く目的は？',
    isRequired: false,
    options: ['健康', '買い物'],
  },
  {
    type: 'scale',
    prompt: '歩きやすい街ですか？',
    isRequired: true,
    minLabel: 'いいえ',
    maxLabel: 'はい',
  },
  {type: 'text', prompt: 'ご意見', isRequired: false},
];
const SURVEY = {
  id: FAKE_RECORD_ID,
  title: '散歩の習慣',
  description: '3分ほどで終わります。',
  points: 10,
  closesAt: '2026-11-30T08:00:00.000Z',
  status: 'open',
  questionCount: QUESTIONS.length,
  questions: QUESTIONS,
  questionsHash: 'a'.repeat(64),
  answers: null,
};

export const surveyReplies = {
  listSurveys: {surveys: [SURVEY]},
  getSurvey: SURVEY,
};
