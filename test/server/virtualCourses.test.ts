import {addDays, DAY_MS, listDates} from '@michikusa/core/rules/calendar';
import pg from 'pg';
import {expect, onTestFinished, vi} from 'vitest';
import {lockWalker} from '../../server/src/ledger/postings';
import {insertRun} from '../../server/src/modules/courses/runs';
import {TEST_TODAY} from '../fakes/manualClock';
import {startRequests} from '../support/concurrency';
import {test as serverTest} from '../support/serverTest';
import {
  getBalance,
  insertVirtualCourse,
  listAwards,
} from '../support/walkRecords';

// Gives a stride of 0.75 m.
const HEIGHT_CM = 166.7;

const test = serverTest.extend({
  walker: async ({server}, provide) =>
    provide(await server.createWalker({heightCm: HEIGHT_CM})),
  course: async ({server}, provide) =>
    provide(await insertVirtualCourse(server.db)),
});

function joinCourse(walker, {id}) {
  return walker.api.courses.joinVirtualCourse({params: {id}});
}

function getCourse(walker, {id}) {
  return walker.api.courses.getVirtualCourse({params: {id}});
}

function syncSteps(walker, steps, dates = [TEST_TODAY]) {
  return walker.api.steps.syncSteps({
    body: {days: dates.map(date => ({date, steps}))},
  });
}

test('the sync that reaches the length completes the course and reports its points', async ({
  server,
  walker,
  course,
}) => {
  await joinCourse(walker, course);
  expect(await syncSteps(walker, 14_000)).toMatchObject({
    pointsAwarded: 70,
    balance: 70,
  });
  expect((await getCourse(walker, course)).run).toMatchObject({
    state: 'completed',
    progressM: 10_502,
    pointsAwarded: 50,
  });
  expect(await listAwards(server.db, 'virtualCourse')).toEqual([
    {refId: course.id, amount: 50, label: course.title, fiscalYear: 2026},
  ]);
});

test('a run one metre short stays active', async ({walker, course}) => {
  await joinCourse(walker, course);
  await syncSteps(walker, 13_329);
  expect((await getCourse(walker, course)).run).toMatchObject({
    state: 'active',
    progressM: 9999,
  });
});

test('the whole join date in Japan counts, and earlier days do not', async ({
  server,
  walker,
  course,
}) => {
  server.clock.setTime('2026-10-15T00:30:00+09:00');
  await syncSteps(walker, 2000, ['2026-10-14', '2026-10-15']);
  expect((await joinCourse(walker, course)).run).toMatchObject({
    joinedOn: '2026-10-15',
    progressM: 1500,
  });
});

test("joining completes at once when today's steps cover the length", async ({
  walker,
  course,
}) => {
  await syncSteps(walker, 14_000);
  expect((await joinCourse(walker, course)).run).toMatchObject({
    state: 'completed',
    pointsAwarded: 50,
  });
});

test('days that earned for a deleted account do not count', async ({
  server,
  walker,
  course,
}) => {
  await server.db
    .updateTable('walkers')
    .set({stepsEarnAfter: TEST_TODAY})
    .execute();
  await syncSteps(walker, 14_000);
  expect((await joinCourse(walker, course)).run.progressM).toBe(0);
});

test('a milestone is withheld until it is reached', async ({
  walker,
  course,
}) => {
  await joinCourse(walker, course);
  await syncSteps(walker, 4000);
  expect((await getCourse(walker, course)).milestones).toMatchObject([
    {isReached: true, description: '榎の木陰です。'},
    {isReached: false, description: ''},
  ]);
});

test('a course that was left earns nothing', async ({walker, course}) => {
  const {run} = await joinCourse(walker, course);
  await walker.api.courses.abandonRun({params: {id: run.id}});
  expect((await syncSteps(walker, 14_000)).balance).toBe(20);
  expect((await getCourse(walker, course)).run).toBeNull();
});

test('joining again keeps the first join date', async ({
  server,
  walker,
  course,
}) => {
  const {run} = await joinCourse(walker, course);
  server.clock.advanceTime(DAY_MS);
  expect((await joinCourse(walker, course)).run).toEqual(run);
});

test('one sync can complete two courses', async ({server, walker, course}) => {
  await joinCourse(walker, course);
  await joinCourse(walker, await insertVirtualCourse(server.db, {points: 30}));
  expect(await syncSteps(walker, 14_000)).toMatchObject({
    pointsAwarded: 100,
    balance: 100,
  });
});

test('racing and repeated syncs award the course once', async ({
  walker,
  course,
}) => {
  await joinCourse(walker, course);
  const results = await Promise.all(
    startRequests(30, index => syncSteps(walker, 13_000 + (index % 10) * 200)),
  );
  expect(results.reduce((sum, result) => sum + result.pointsAwarded, 0)).toBe(
    70,
  );
  expect(await getBalance(walker)).toBe(70);
});

test('a sync completes a run that was joined while it waited for the lock', async ({
  server,
  walker,
  course,
}) => {
  async function countWaitingQueries() {
    const {rowCount} = await server.context.pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }

  let pendingSync;
  await server.db.transaction().execute(async trx => {
    await lockWalker(trx, walker.id);
    pendingSync = syncSteps(walker, 14_000);
    await expect.poll(countWaitingQueries, {timeout: 30_000}).toBe(1);
    await insertRun(
      trx,
      {walkerId: walker.id, courseId: course.id, courseType: 'virtual'},
      server.clock.now(),
    );
  });
  expect(await pendingSync).toMatchObject({pointsAwarded: 70});
});

test('a course earns once in each fiscal year', async ({server, course}) => {
  server.clock.setTime('2027-03-30T12:00:00+09:00');
  const walker = await server.createWalker({heightCm: HEIGHT_CM});
  const awardedPoints = [];
  for (const date of listDates('2027-03-30', '2027-04-01')) {
    await joinCourse(walker, course);
    await syncSteps(walker, 14_000, [date]);
    awardedPoints.push((await getCourse(walker, course)).run.pointsAwarded);
    server.clock.advanceTime(DAY_MS);
  }
  expect(awardedPoints).toEqual([50, 0, 50]);
});

test('a run keeps its length and points when the course is edited and withdrawn', async ({
  server,
  walker,
  course,
}) => {
  await joinCourse(walker, course);
  await server.db
    .updateTable('courses')
    .set({lengthM: 50_000, points: 99, publishAt: null})
    .execute();
  expect((await walker.api.courses.listVirtualCourses()).courses).toMatchObject(
    [{lengthM: 10_000, points: 50}],
  );
  await syncSteps(walker, 14_000);
  expect(await getCourse(walker, course)).toMatchObject({
    isJoinable: false,
    run: {pointsAwarded: 50},
  });
});

test('an unpublished course is hidden and cannot be joined', async ({
  server,
  walker,
}) => {
  const draft = await insertVirtualCourse(server.db, {publishAt: null});
  expect(await walker.api.courses.listVirtualCourses()).toEqual({courses: []});
  await expect(getCourse(walker, draft)).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(joinCourse(walker, draft)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test.for([
  {dayCount: 1, steps: 3000, expectedCount: 3},
  {dayCount: 400, steps: 3000, expectedCount: 3},
  {dayCount: 1, steps: 14_000, expectedCount: 10},
  {dayCount: 400, steps: 14_000, expectedCount: 10},
])(
  'a sync of $dayCount days of $steps steps during a run takes $expectedCount statements',
  async ({dayCount, steps, expectedCount}, {walker, course}) => {
    await joinCourse(walker, course);
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => querySpy.mockRestore());
    await syncSteps(
      walker,
      steps,
      listDates(addDays(TEST_TODAY, 1 - dayCount), TEST_TODAY),
    );
    expect(querySpy).toHaveBeenCalledTimes(expectedCount);
  },
);
