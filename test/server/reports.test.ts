import {reportRoutes} from '@michikusa/core/contract/staff/reports';
import {expect} from 'vitest';
import {runQueuedJobs} from '../../dev/server/dueJobs';
import {deleteAccount} from '../../server/src/modules/account/deleteAccount';
import {joinVirtualCourse} from '../../server/src/modules/courses/virtualRuns';
import {stampSpot} from '../../server/src/modules/events/stampSpot';
import {endPastYears} from '../../server/src/modules/yearEnd/endPastYears';
import {lockRows} from '../support/concurrency';
import {insertSchool} from '../support/records';
import {
  computeReportsAt,
  donateEach,
  insertCohort,
  parseCsvRows,
  syncWalkers,
  toRowArrays,
} from '../support/reportRecords';
import {test} from '../support/serverTest';
import {
  buildFix,
  insertRally,
  insertVirtualCourse,
} from '../support/walkRecords';

const NEW_YEAR_TIME = '2027-04-01T05:10:00+09:00';

async function computeDashboard(server, time = undefined, query = {}) {
  const api = await computeReportsAt(server, time);
  return (await api.getDashboard({query})).dashboard;
}

async function computeAfterYearEnd(server, standingDonorIds) {
  await server.db
    .insertInto('standingDonations')
    .values(
      standingDonorIds.map(walkerId => ({
        walkerId,
        createdAt: server.clock.now(),
      })),
    )
    .execute();
  server.clock.setTime(NEW_YEAR_TIME);
  await endPastYears(server.context);
  return computeDashboard(server, NEW_YEAR_TIME);
}

async function insertDonors(server, donorCountsBySchool) {
  for (const [name, donorCount] of Object.entries(donorCountsBySchool)) {
    const school = await insertSchool(server.db, {name, nameKana: null});
    await donateEach(
      server,
      await insertCohort(server, donorCount),
      10,
      school.id,
    );
  }
}

test('the dashboard is empty until a requested computation has run', async ({
  server,
}) => {
  const editor = await server.createStaff('editor');
  await editor.sendRequest(reportRoutes.recomputeReports);
  expect(await editor.sendRequest(reportRoutes.getDashboard)).toEqual({
    dashboard: null,
  });
  await runQueuedJobs(server.context);
  expect(
    (await editor.sendRequest(reportRoutes.getDashboard)).dashboard,
  ).toMatchObject({
    computedAt: server.clock.now().toISOString(),
    totals: {
      registeredWalkers: 0,
      activeWalkers: 0,
      averageSteps: 0,
      donatedPoints: 0,
    },
  });
});

test('sign-ups are counted by month in Japan time', async ({server}) => {
  server.clock.setTime('2026-09-30T23:59:59+09:00');
  await insertCohort(server, 10);
  server.clock.advanceTime(1000);
  await insertCohort(server, 11);
  const {reports} = await computeDashboard(server);
  expect(toRowArrays(reports.signUps)).toEqual([
    ['2026年9月', 10],
    ['2026年10月', 11],
  ]);
});

test('a small month of sign-ups cannot be subtracted from the registered total', async ({
  server,
}) => {
  for (const [month, walkerCount] of [
    ['08', 12],
    ['09', 10],
    ['10', 2],
  ]) {
    server.clock.setTime(`2026-${month}-05T12:00:00+09:00`);
    await insertCohort(server, walkerCount);
  }
  const {totals, reports} = await computeDashboard(server);
  expect(totals.registeredWalkers).toBe(24);
  expect(reports.signUps.rows.flatMap(row => row.values)).toEqual([
    12,
    null,
    null,
  ]);
});

test('the average leaves out today, implausible days and days before sign-up', async ({
  server,
}) => {
  server.clock.setTime('2026-10-10T12:00:00+09:00');
  const walkerIds = await insertCohort(server, 10, {steps: 4000});
  server.clock.setTime('2026-10-15T05:00:00+09:00');
  const stepsByDate = {
    '2026-10-09': 30_000,
    '2026-10-11': 6000,
    '2026-10-12': 100_000,
    '2026-10-13': 0,
    '2026-10-15': 12,
  };
  for (const [date, steps] of Object.entries(stepsByDate)) {
    await syncWalkers(server, walkerIds, steps, date);
  }
  expect((await computeDashboard(server)).totals).toMatchObject({
    activeWalkers: 10,
    averageSteps: 5000,
  });
});

test('a small age band is hidden together with the next smallest', async ({
  server,
}) => {
  await insertCohort(server, 1, {birthYear: 2010, steps: 12_345});
  await insertCohort(server, 10, {birthYear: 1960, steps: 7000});
  await insertCohort(server, 11, {birthYear: 1930, steps: 3000});
  const {reports} = await computeDashboard(server);
  expect(
    toRowArrays(reports.stepsByAgeBand).filter(row => row[2] !== 0),
  ).toEqual([
    ['20歳未満', null, null],
    ['60代', null, null],
    ['80歳以上', 3000, 11],
  ]);
});

test('average steps are given by ward, in the requested language', async ({
  server,
}) => {
  await insertCohort(server, 10, {steps: 7000});
  await insertCohort(server, 11, {areaId: server.areas[1].id, steps: 3000});
  const {reports} = await computeDashboard(server, undefined, {language: 'en'});
  expect(toRowArrays(reports.stepsByArea)).toEqual([
    ['Kita', 7000, 10],
    ['Minami', 3000, 11],
  ]);
});

test('a city of nine walkers shows no figure about them', async ({server}) => {
  await insertDonors(server, {桜台小学校: 9});
  const {totals, reports} = await computeDashboard(server);
  const figures = Object.values(reports).flatMap(table =>
    table.rows.flatMap(row => row.values),
  );
  expect(new Set([...Object.values(totals), ...figures])).toEqual(
    new Set([null]),
  );
});

test('retention is the share of a cohort that walks in each later whole month', async ({
  server,
}) => {
  const walkerIds = await insertCohort(server, 20);
  server.clock.setTime('2026-12-20T12:00:00+09:00');
  await syncWalkers(server, walkerIds.slice(0, 15), 3000, '2026-11-20');
  await syncWalkers(server, walkerIds.slice(0, 9), 3000);
  const {reports} = await computeDashboard(server, '2027-01-10T05:10:00+09:00');
  expect(toRowArrays(reports.retention)).toEqual([
    ['1か月後', 75],
    ['2か月後', null],
  ]);
});

test("a closed year's points add up, with standing donations booked to March", async ({
  server,
}) => {
  const walkerIds = await insertCohort(server, 21);
  const {reports} = await computeAfterYearEnd(server, walkerIds.slice(0, 10));
  expect(toRowArrays(reports.pointsByYear)).toEqual([
    ['2026年度', 420, 200, 220],
  ]);
  expect(toRowArrays(reports.pointsByMonth).at(-1)).toEqual([
    '2027年3月',
    0,
    200,
  ]);
});

test('the expired points of a few walkers cannot be derived from earned and donated points', async ({
  server,
}) => {
  const walkerIds = await insertCohort(server, 12);
  const {reports} = await computeAfterYearEnd(server, walkerIds.slice(1));
  expect(toRowArrays(reports.pointsByYear)).toEqual([
    ['2026年度', null, 220, null],
  ]);
  expect(toRowArrays(reports.pointsByMonth)[0]).toEqual([
    '2026年10月',
    null,
    0,
  ]);
});

test("one walker's many donations are still a small cell", async ({server}) => {
  const [walkerId] = await insertCohort(server, 10);
  await donateEach(server, Array(10).fill(walkerId), 1);
  const {reports} = await computeDashboard(server);
  expect(toRowArrays(reports.donationsBySchool)).toEqual([
    ['学校の指定なし', null, null],
  ]);
});

test("a deleted account's donation stays in the school's total", async ({
  server,
}) => {
  const walkerIds = await insertCohort(server, 10);
  await donateEach(server, walkerIds, 10);
  await deleteAccount(server.context, walkerIds[0]);
  const {reports} = await computeDashboard(server);
  expect(toRowArrays(reports.donationsBySchool)).toEqual([
    ['学校の指定なし', 100, 10],
  ]);
});

test('the CSV hides the same cells as the screen', async ({server}) => {
  await insertDonors(server, {A: 10, B: 12, C: 3});
  const api = await computeReportsAt(server);
  const {body} = await api.exportReport({
    params: {name: 'donationsBySchool'},
    query: {},
  });
  expect(parseCsvRows(body)).toEqual([
    ['学校', '寄付（ポイント）', '寄付した人（人）'],
    ['B', '120', '12'],
    ['A', '非表示', '非表示'],
    ['C', '非表示', '非表示'],
  ]);
});

test('an export holding 髙橋 and =1+1 is UTF-8 with a byte-order mark and has no formula', async ({
  server,
}) => {
  await insertDonors(server, {髙橋: 11, '=1+1': 10});
  const api = await computeReportsAt(server);
  const response = await api.exportReport({
    params: {name: 'donationsBySchool'},
    query: {},
  });
  expect([...response.rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseCsvRows(response.body).map(row => row[0])).toEqual([
    '学校',
    '髙橋',
    '\t=1+1',
  ]);
});

test('course take-up counts the walkers who joined and who completed', async ({
  server,
}) => {
  const course = await insertVirtualCourse(server.db);
  await insertVirtualCourse(server.db, {title: '下書き', publishAt: null});
  const walkerIds = [
    ...(await insertCohort(server, 10, {steps: 14_000})),
    ...(await insertCohort(server, 10)),
  ];
  await Promise.all(
    walkerIds.map(id => joinVirtualCourse(server.context, id, course.id)),
  );
  const {reports} = await computeDashboard(server);
  expect(toRowArrays(reports.courses)).toEqual([[course.title, 20, 10]]);
});

test('a rally is taken up with one stamp, and its few finishers are hidden', async ({
  server,
}) => {
  const rally = await insertRally(server.db);
  const walkerIds = await insertCohort(server, 10);
  const insertStamp = (walkerId, spot) =>
    stampSpot(server.context, walkerId, spot.id, buildFix(spot));
  await Promise.all(walkerIds.map(id => insertStamp(id, rally.spots[0])));
  await Promise.all(rally.spots.map(spot => insertStamp(walkerIds[0], spot)));
  const {reports} = await computeDashboard(server);
  expect(toRowArrays(reports.events)).toEqual([[rally.title, 10, null]]);
});

test.for([
  {time: '2026-11-20T05:10:00+09:00', expectedAverage: 5000},
  {time: '2027-01-20T05:10:00+09:00', expectedAverage: 8000},
])(
  'a late sync at $time gives October an average of $expectedAverage',
  async ({time, expectedAverage}, {server}) => {
    const walkerIds = await insertCohort(server, 10);
    await computeDashboard(server, time);
    await syncWalkers(server, walkerIds, 2000, '2026-10-20');
    const {totals} = await computeDashboard(server, time, {
      month: '2026-10-01',
    });
    expect(totals.averageSteps).toBe(expectedAverage);
  },
);

test('a month without a report is not found', async ({server}) => {
  await expect(
    computeDashboard(server, undefined, {month: '2020-01-01'}),
  ).rejects.toMatchObject({code: 'not_found'});
});

test("the job takes no lock that conflicts with a walker's request", async ({
  server,
}) => {
  await insertCohort(server, 10);
  const lock = await lockRows(server.databaseUrl, 'walkers');
  expect((await computeDashboard(server)).totals.activeWalkers).toBe(10);
  await lock.release();
});
