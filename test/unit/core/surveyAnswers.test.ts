import {
  listInvalidAnswerIndexes,
  normalizeAnswer,
} from '@michikusa/core/rules/surveyAnswers';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {SURVEY_QUESTIONS, VALID_ANSWERS} from '../../support/surveyRecords';

test('every combination of offered answers is valid', () => {
  const answers = fc.tuple(
    fc.integer({min: 0, max: 2}),
    fc.option(fc.shuffledSubarray([0, 1, 2])),
    fc.integer({min: 1, max: 5}),
    fc.option(fc.string()),
  );
  fc.assert(
    fc.property(answers, values => {
      expect(listInvalidAnswerIndexes(SURVEY_QUESTIONS, values)).toEqual([]);
    }),
  );
});

test.for([
  [0, null],
  [0, 3],
  [0, -1],
  [0, [0]],
  [0, '毎日'],
  [1, 0],
  [1, [0, 0]],
  [1, [3]],
  [2, 0],
  [2, 6],
  [3, 1],
])('question %i refuses %j', ([index, answer]) => {
  const answers = VALID_ANSWERS.with(index, answer);
  expect(listInvalidAnswerIndexes(SURVEY_QUESTIONS, answers)).toEqual([index]);
});

test('blank text and an empty selection do not answer a required question', () => {
  const questions = SURVEY_QUESTIONS.map(question => ({
    ...question,
    isRequired: true,
  }));
  expect(listInvalidAnswerIndexes(questions, [0, [], 1, '\u3000\n'])).toEqual([
    1, 3,
  ]);
});

test.for([
  [3, VALID_ANSWERS.slice(0, 3)],
  [4, [...VALID_ANSWERS, null]],
])('a list of another length is invalid at index %i', ([index, answers]) => {
  expect(listInvalidAnswerIndexes(SURVEY_QUESTIONS, answers)).toEqual([index]);
});

test('option indexes are sorted as numbers', () => {
  expect(normalizeAnswer([10, 2, 1])).toEqual([1, 2, 10]);
});
