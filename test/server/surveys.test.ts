import {expect} from 'vitest';
import {TEST_NOW} from '../fakes/manualClock';
import {countOutcomes, lockRows, startRequests} from '../support/concurrency';
import {test} from '../support/serverTest';
import {
  insertSurvey,
  SURVEY_QUESTIONS,
  VALID_ANSWERS,
} from '../support/surveyRecords';

/** Publishes a survey and loads it as the form does. */
async function openSurvey(server, {api}, overrides = {}) {
  const params = {id: (await insertSurvey(server.db, overrides)).id};
  const getSurvey = () => api.surveys.getSurvey({params});
  const {questionsHash} = await getSurvey();
  return {
    getSurvey,
    answerSurvey: (answers = VALID_ANSWERS) =>
      api.surveys.answerSurvey({params, body: {questionsHash, answers}}),
  };
}

function updateSurveys(server, changes) {
  return server.db.updateTable('surveys').set(changes).execute();
}

test("answering posts 20 points under the survey's title", async ({
  server,
  walker,
}) => {
  const {answerSurvey} = await openSurvey(server, walker);
  expect(await answerSurvey()).toEqual({pointsAwarded: 20, balance: 20});
  const {entries} = await walker.api.points.listLedgerEntries({query: {}});
  expect(entries).toMatchObject([
    {kind: 'survey', amount: 20, label: '歩く習慣について'},
  ]);
});

test('answers are stored in their normal form', async ({server, walker}) => {
  const {getSurvey, answerSurvey} = await openSurvey(server, walker);
  await answerSurvey([1, [2, 0], 5, '  ']);
  expect((await getSurvey()).answers).toEqual([1, [0, 2], 5, null]);
});

test("one walker's answers are not shown to another", async ({
  server,
  walker,
}) => {
  const {getSurvey, answerSurvey} = await openSurvey(server, walker);
  await answerSurvey();
  const {api} = await server.createWalker();
  const params = {id: (await getSurvey()).id};
  expect(await api.surveys.getSurvey({params})).toMatchObject({
    status: 'open',
    answers: null,
  });
});

test('a repeated request gets the same reply, even after closing', async ({
  server,
  walker,
}) => {
  const {answerSurvey} = await openSurvey(server, walker);
  const receipt = await answerSurvey();
  await updateSurveys(server, {closesAt: TEST_NOW});
  expect(await answerSurvey()).toEqual(receipt);
});

test('of concurrent different answers, one is accepted', async ({
  server,
  walker,
}) => {
  const {answerSurvey} = await openSurvey(server, walker);
  const outcomes = await countOutcomes(
    startRequests(5, index => answerSurvey([0, null, index + 1, null])),
  );
  expect(outcomes).toEqual({ok: 1, survey_already_answered: 4});
  expect((await walker.api.points.getSummary()).balance).toBe(20);
});

test('a survey that spans 1 April earns once', async ({server, walker}) => {
  server.clock.setTime('2027-03-31T12:00:00+09:00');
  const {answerSurvey} = await openSurvey(server, walker, {
    closesAt: '2027-04-30T00:00:00+09:00',
  });
  await answerSurvey();
  server.clock.setTime('2027-04-01T12:00:00+09:00');
  expect((await answerSurvey()).balance).toBe(0);
});

test('an invalid answer is refused with its question number', async ({
  server,
  walker,
}) => {
  const {getSurvey, answerSurvey} = await openSurvey(server, walker);
  await expect(answerSurvey([0, null, null, null])).rejects.toMatchObject({
    code: 'invalid_survey_answer',
    details: {questionNumber: 3},
  });
  expect((await getSurvey()).status).toBe('open');
});

test.for([
  ['survey_closed', {closesAt: TEST_NOW}],
  ['not_found', {publishAt: null}],
  ['survey_changed', {questions: JSON.stringify(SURVEY_QUESTIONS.slice(1))}],
])(
  'answers are refused with %s after a staff edit',
  async ([code, changes], {server, walker}) => {
    const {answerSurvey} = await openSurvey(server, walker);
    await updateSurveys(server, changes);
    await expect(answerSurvey()).rejects.toMatchObject({code});
  },
);

test('a changed title does not invalidate answers', async ({
  server,
  walker,
}) => {
  const {answerSurvey} = await openSurvey(server, walker);
  await updateSurveys(server, {title: '新しい題名', version: 2});
  expect((await answerSurvey()).pointsAwarded).toBe(20);
});

test('answers wait for a lock on the survey, and are judged after it', async ({
  server,
  walker,
}) => {
  const {answerSurvey} = await openSurvey(server, walker);
  const lock = await lockRows(server.databaseUrl, 'surveys');
  const outcomes = countOutcomes([answerSurvey()]);
  await lock.waitForBlockedQuery();
  server.clock.setTime('2026-10-31T17:00:00+09:00');
  await lock.release();
  expect(await outcomes).toEqual({survey_closed: 1});
});

test('the list starts with open surveys, the first to close on top', async ({
  server,
  walker,
}) => {
  const answered = await openSurvey(server, walker, {title: 'C'});
  await answered.answerSurvey();
  await insertSurvey(server.db, {title: 'D', closesAt: TEST_NOW});
  await insertSurvey(server.db, {title: 'B', closesAt: '2026-12-01T00:00:00Z'});
  await insertSurvey(server.db, {title: 'A', closesAt: '2026-11-15T00:00:00Z'});
  await insertSurvey(server.db, {title: 'Draft', publishAt: null});
  expect((await walker.api.surveys.listSurveys()).surveys).toMatchObject([
    {title: 'A', status: 'open', questionCount: 4},
    {title: 'B', status: 'open'},
    {title: 'C', status: 'answered'},
    {title: 'D', status: 'closed'},
  ]);
});
