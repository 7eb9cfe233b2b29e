import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {grantPoints, insertSchool} from '../support/records';
import {test} from '../support/serverTest';
import {
  endFiscalYear,
  getSettlement,
  grantAndDonate,
  savePlan,
  saveStandingDonation,
  sendSettlementRequest,
  settleYear,
  updateSchool,
  YEAR_END,
} from '../support/settlementRecords';

/** 1,000 points donated, 250 under a standing donation and 70 left to expire. */
async function insertOpenYear(server, walker) {
  const school = await insertSchool(server.db);
  await grantAndDonate(server, walker, 1000, school);
  await grantPoints(server, walker.id, 250);
  await saveStandingDonation(walker, school);
  await grantPoints(server, (await server.createWalker()).id, 70);
  return school;
}

test('an unsaved plan has the default rate and no budget', async ({server}) => {
  expect(await sendSettlementRequest(server, 'getPlan')).toEqual({
    version: 0,
    pointsPerYen: 10,
    budgetYen: null,
    defaultTargetYen: null,
    targets: [],
  });
});

test("a school's own target overrides the default", async ({server}) => {
  const school = await insertSchool(server.db, {nameKana: 'あ'});
  await insertSchool(server.db, {nameKana: 'い'});
  await savePlan(server, {
    defaultTargetYen: 500,
    targets: [{schoolId: school.id, targetYen: 900}],
  });
  const {lines} = await getSettlement(server);
  expect(lines.map(line => line.targetYen)).toEqual([900, 500]);
});

test('refuses a plan that another administrator has saved since', async ({
  server,
}) => {
  await savePlan(server);
  await expect(savePlan(server)).rejects.toMatchObject({
    code: 'version_conflict',
  });
});

test.for([
  {pointsPerYen: 0},
  {pointsPerYen: 2.5},
  {budgetYen: -1},
  {budgetYen: 3e9},
])('refuses a plan with %o', async (overrides, {server}) => {
  await expect(savePlan(server, overrides)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('refuses a target for an unknown school', async ({server}) => {
  const targets = [{schoolId: randomUUID(), targetYen: 1}];
  await expect(savePlan(server, {targets})).rejects.toMatchObject({
    code: 'unknown_reference',
  });
});

test('the preview adds standing donations and counts what will expire', async ({
  server,
  walker,
}) => {
  await insertOpenYear(server, walker);
  expect(await getSettlement(server)).toMatchObject({
    status: 'open',
    totalPoints: 1250,
    standingPoints: 250,
    expiringPoints: 70,
    totalYen: 125,
    lines: [{points: 1250, standingPoints: 250, yen: 125}],
  });
});

test('the preview moves no points', async ({server, walker}) => {
  await insertOpenYear(server, walker);
  server.clock.setTime(YEAR_END);
  const listLedger = () =>
    server.db.selectFrom('ledgerEntries').selectAll().orderBy('id').execute();
  const expected = await listLedger();
  await getSettlement(server);
  expect(await listLedger()).toEqual(expected);
});

test('the preview equals the figures after the expiry job', async ({
  server,
  walker,
}) => {
  await insertOpenYear(server, walker);
  const preview = await getSettlement(server);
  await endFiscalYear(server);
  expect(await getSettlement(server)).toEqual({...preview, status: 'ready'});
});

test('a closed school keeps its donations, and its standing donations go to no school', async ({
  server,
  walker,
}) => {
  const closedSchool = await insertOpenYear(server, walker);
  await insertSchool(server.db, {nameKana: 'わかば'});
  await updateSchool(server, closedSchool, {isActive: false});
  expect(await getSettlement(server)).toMatchObject({
    undesignatedPoints: 250,
    lines: [
      {isActive: false, yen: 100},
      {isActive: true, yen: 25},
    ],
  });
});

test('the forecast projects donations and standing donations to 31 March', async ({
  server,
  walker,
}) => {
  server.clock.setTime('2026-05-01T00:00:00+09:00');
  await insertOpenYear(server, walker);
  server.clock.setTime('2026-06-12T12:00:00+09:00');
  await savePlan(server, {budgetYen: 50});
  expect(await sendSettlementRequest(server, 'getForecast')).toEqual({
    pointsPerYen: 10,
    budgetYen: 50,
    donatedPoints: 1000,
    donatedYen: 100,
    committedYen: 125,
    potentialYen: 132,
    projectedYen: 625,
    months: [
      {month: '2026-04-01', yen: 0},
      {month: '2026-05-01', yen: 100},
      {month: '2026-06-01', yen: 100},
    ],
  });
});

test('lists the years from the next back to the first donation', async ({
  server,
  walker,
}) => {
  await grantAndDonate(server, walker, 100);
  server.clock.setTime(YEAR_END);
  expect((await sendSettlementRequest(server, 'listYears')).years).toEqual([
    {fiscalYear: 2028, status: 'upcoming'},
    {fiscalYear: 2027, status: 'open'},
    {fiscalYear: 2026, status: 'closing'},
  ]);
});

test('the CSV keeps school names as text', async ({server, walker}) => {
  const school = await insertSchool(server.db, {
    name: '=髙橋小学校',
    code: 'B1',
  });
  await grantAndDonate(server, walker, 1000, school);
  await settleYear(server);
  const {headers} = await server.createStaff();
  const {body} = await server.app.inject({
    url: '/v1/staff/settlements/2026/csv',
    headers,
  });
  expect(body.split('\r\n')[1]).toBe(
    `2026,確定,B1,"\t=髙橋小学校",受付中,1,1000,0,,100`,
  );
});

test('the plan keeps the target of a school that has closed', async ({
  server,
}) => {
  const school = await insertSchool(server.db, {isActive: false});
  const targets = [{schoolId: school.id, targetYen: 900}];
  expect(await savePlan(server, {targets})).toMatchObject({targets});
});
