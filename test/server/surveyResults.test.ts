import {expect} from 'vitest';
import {
  computeReportsAt,
  insertSurveyAnswers,
  parseCsvRows,
  toRowArrays,
} from '../support/reportRecords';
import {test} from '../support/serverTest';
import {insertSurvey, VALID_ANSWERS} from '../support/surveyRecords';

const TEXT_QUESTION_INDEX = 3;

/** Each of `groups` is `[respondentCount, answers]`. */
async function computeSurvey(server, groups) {
  const survey = await insertSurvey(server.db);
  await insertSurveyAnswers(
    server,
    survey,
    groups.flatMap(([respondentCount, answers]) =>
      Array(respondentCount).fill(answers),
    ),
  );
  const api = await computeReportsAt(server);
  return {
    api,
    request: {
      params: {id: survey.id, questionIndex: TEXT_QUESTION_INDEX},
      query: {},
    },
  };
}

test('answers are counted for each type of question', async ({server}) => {
  const {api, request} = await computeSurvey(server, [
    [10, VALID_ANSWERS],
    [11, [1, null, 5, null]],
  ]);
  const {respondentCount, questions} = await api.getSurveyResults(request);
  expect(respondentCount).toBe(21);
  expect(
    questions.map(({table}) => table && Object.fromEntries(toRowArrays(table))),
  ).toEqual([
    {毎日: 10, 週に数日: 11, ほとんど歩かない: 0},
    {ベンチ: 10, 街灯: 0, トイレ: 10, 無回答: 11},
    {'1 歩きにくい': 0, 2: 0, 3: 0, 4: 10, '5 歩きやすい': 11},
    null,
  ]);
});

test('the CSV hides a rare answer together with the next rarest', async ({
  server,
}) => {
  const {api, request} = await computeSurvey(server, [
    [12, [0, null, 3, null]],
    [10, [1, null, 3, null]],
    [1, [2, null, 3, null]],
  ]);
  const rows = parseCsvRows((await api.exportSurveyResults(request)).body);
  expect(rows.slice(1, 4).map(row => row[2])).toEqual([
    '12',
    '非表示',
    '非表示',
  ]);
});

test('with nine respondents, even the options that nobody chose are hidden', async ({
  server,
}) => {
  const {api, request} = await computeSurvey(server, [[9, VALID_ANSWERS]]);
  const {respondentCount, questions} = await api.getSurveyResults(request);
  expect([
    respondentCount,
    ...questions[0].table.rows.flatMap(row => row.values),
  ]).toEqual([null, null, null, null]);
});

test('the written answers of nine people are neither listed nor exported', async ({
  server,
}) => {
  const {api, request} = await computeSurvey(server, [
    [9, VALID_ANSWERS],
    [5, [0, null, 3, null]],
  ]);
  expect(await api.listTextAnswers(request)).toEqual({total: null, texts: []});
  expect(
    parseCsvRows((await api.exportTextAnswers(request)).body).slice(1),
  ).toEqual([['非表示']]);
});

test('written answers are paged in text order', async ({server}) => {
  const {api, request} = await computeSurvey(server, [
    [1, [0, null, 3, 'ベンチ']],
    [9, [0, null, 3, 'あかり']],
  ]);
  expect(
    await api.listTextAnswers({...request, query: {page: 5, perPage: 2}}),
  ).toEqual({total: 10, texts: ['あかり', 'ベンチ']});
});

test('exported written answers stay text', async ({server}) => {
  const {api, request} = await computeSurvey(server, [
    [9, [0, null, 3, '髙橋']],
    [1, [0, null, 3, '=1+1']],
  ]);
  const rows = parseCsvRows((await api.exportTextAnswers(request)).body);
  expect(rows.slice(1, 3)).toEqual([['\t=1+1'], ['髙橋']]);
});

test('a draft is not among the surveys with results', async ({server}) => {
  const {id, title} = await insertSurvey(server.db);
  await insertSurvey(server.db, {publishAt: null});
  const api = await computeReportsAt(server);
  expect(await api.listSurveys()).toEqual({surveys: [{id, title}]});
});
