import {readFile} from 'node:fs/promises';
import {runQueuedJobs} from '../../dev/server/dueJobs';
import {createClosedReward} from '../support/drawRecords';
import {
  computeReportsAt,
  donateEach,
  insertCohort,
  insertSurveyAnswers,
  parseCsvRows,
} from '../support/reportRecords';
import {insertSurvey, VALID_ANSWERS} from '../support/surveyRecords';
import {auditBackofficePage} from './support/auditBackofficePage';
import {clickButton, clickLink, openBackoffice} from './support/backoffice';
import {expect, test} from './support/browserTest';

test("a report's chart, table and CSV hide the same small cell", async ({
  page,
  server,
}) => {
  await insertCohort(server, 2, {birthYear: 2000, steps: 12_345});
  await insertCohort(server, 10, {birthYear: 1960});
  await donateEach(
    server,
    await insertCohort(server, 11, {birthYear: 1950, steps: 6543}),
    10,
  );
  await computeReportsAt(server);
  await openBackoffice(page, server, {role: 'editor'});
  const card = page.getByRole('region', {name: '年代別の平均歩数'});
  await expect(card.getByRole('img', {name: 'グラフ'})).toContainText(
    /非表示.*6,543/,
  );
  await expect(page.getByText('2026/10/15 5:10に集計')).toBeVisible();

  await clickButton(card, '表で見る');
  await expect(
    card.getByRole('row', {name: '20代 非表示 非表示'}),
  ).toBeVisible();
  await auditBackofficePage(page, 'dashboard');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(card, 'CSV'),
  ]);
  const rows = parseCsvRows(await readFile(await download.path(), 'utf8'));
  expect(rows).toEqual(
    expect.arrayContaining([
      ['20代', '非表示', '非表示'],
      ['70代', '6543', '11'],
    ]),
  );
});

test('a new installation computes its first figures on request', async ({
  page,
  server,
}) => {
  await openBackoffice(page, server, {role: 'editor'});
  await expect(page.getByText('まだ集計していません。')).toBeVisible();
  await Promise.all([
    page.waitForResponse('**/reports/computation'),
    clickButton(page, '今すぐ集計'),
  ]);
  await runQueuedJobs(server.context);
  await expect(page.getByText('2026/10/14 12:00に集計')).toBeVisible();
});

test("a survey's results show counts and written answers", async ({
  page,
  server,
}) => {
  const survey = await insertSurvey(server.db);
  await insertSurveyAnswers(server, survey, Array(12).fill(VALID_ANSWERS));
  await computeReportsAt(server);
  await openBackoffice(page, server, {
    role: 'editor',
    path: `/surveys/${survey.id}`,
  });
  await clickLink(page, '結果を見る');
  await expect(
    page.getByRole('img', {name: '週に何日歩きますか。'}),
  ).toContainText('12');
  await expect(page.getByText('木かげがほしいです。')).toHaveCount(12);
});

test('the dashboard leads an administrator to a draw that is due', async ({
  page,
  server,
}) => {
  const {reward} = await createClosedReward(server, [1]);
  await openBackoffice(page, server);
  await clickLink(page, '抽選を見る');
  await expect(page.getByRole('row', {name: reward.title})).toContainText(
    '抽選待ち',
  );
});
