import {DAY_MS, HOUR_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {toCityCoordinate} from '../../dev/demo/geography';
import {startRequests} from '../support/concurrency';
import {test} from '../support/serverTest';
import {
  buildFix,
  CHECKPOINTS,
  getBalance,
  insertCourse,
  listAwards,
} from '../support/walkRecords';

async function startRun(walker, course) {
  return (await walker.api.courses.startRun({params: {id: course.id}})).run;
}

function buildPass(run, checkpointIndex, distanceM = 0, overrides = {}) {
  return buildFix(run.checkpoints[checkpointIndex], distanceM, {
    checkpointIndex,
    passedAt: run.startedAt,
    ...overrides,
  });
}

function reportPasses(walker, run, passes) {
  return walker.api.courses.reportPasses({
    params: {id: run.id},
    body: {passes},
  });
}

function passCheckpoints(walker, run, indexes = [0, 1, 2]) {
  return reportPasses(
    walker,
    run,
    indexes.map(index => buildPass(run, index)),
  );
}

test('recommended courses are listed first, then shorter ones', async ({
  server,
  walker,
}) => {
  await insertCourse(server.db, {title: 'long', lengthM: 5000});
  await insertCourse(server.db, {title: 'short', lengthM: 1000});
  await insertCourse(server.db, {
    title: 'recommended',
    lengthM: 9000,
    isRecommended: true,
  });
  const {courses} = await walker.api.courses.listCourses();
  expect(courses.map(course => course.title)).toEqual([
    'recommended',
    'short',
    'long',
  ]);
});

test.for([null, '2026-10-15T00:00:00+09:00'])(
  'a course with publishAt %s is hidden and cannot be started',
  async (publishAt, {server, walker}) => {
    const course = await insertCourse(server.db, {publishAt});
    expect(await walker.api.courses.listCourses()).toEqual({courses: []});
    await expect(
      walker.api.courses.getCourse({params: {id: course.id}}),
    ).rejects.toMatchObject({code: 'not_found'});
    await expect(startRun(walker, course)).rejects.toMatchObject({
      code: 'not_found',
    });
  },
);

test('a dense route is thinned and keeps its ends', async ({
  server,
  walker,
}) => {
  const polyline = Array.from({length: 5000}, (_value, index) =>
    toCityCoordinate([index, 0]),
  );
  const {id} = await insertCourse(server.db, {polylines: [polyline]});
  const [route] = (await walker.api.courses.getCourse({params: {id}}))
    .polylines;
  expect(route.length).toBeLessThanOrEqual(1000);
  expect([route[0], route.at(-1)]).toEqual([polyline[0], polyline.at(-1)]);
});

test('the last checkpoint completes the run, in any order', async ({
  server,
  walker,
}) => {
  const course = await insertCourse(server.db);
  const run = await startRun(walker, course);
  expect((await passCheckpoints(walker, run, [2, 0])).run.state).toBe('active');
  expect((await passCheckpoints(walker, run, [1])).run).toMatchObject({
    state: 'completed',
    pointsAwarded: 30,
  });
  expect(await listAwards(server.db, 'realCourse')).toEqual([
    {refId: course.id, amount: 30, label: course.title, fiscalYear: 2026},
  ]);
});

test.for([
  ['49 m away', 49, {}, 'accepted'],
  ['51 m away', 51, {}, 'tooFar'],
  ['accurate to 100 m', 0, {accuracyM: 100}, 'accepted'],
  ['accurate to 101 m', 0, {accuracyM: 101}, 'unusableFix'],
  ['from another app', 0, {isSimulated: true}, 'unusableFix'],
  [
    'timed before the run',
    0,
    {passedAt: '2026-10-14T11:50:00+09:00'},
    'outsideRun',
  ],
  [
    'timed in the future',
    0,
    {passedAt: '2026-10-14T12:10:00+09:00'},
    'outsideRun',
  ],
  ['for a missing checkpoint', 0, {checkpointIndex: 3}, 'unknownCheckpoint'],
])(
  'a pass %s gets its own status',
  async ([, distanceM, overrides, expectedStatus], {server, walker}) => {
    const run = await startRun(walker, await insertCourse(server.db));
    const reply = await reportPasses(walker, run, [
      buildPass(run, 0, distanceM, overrides),
      buildPass(run, 1),
    ]);
    expect(reply.statuses).toEqual([expectedStatus, 'accepted']);
    expect(reply.run.passedIndexes).toEqual(
      expectedStatus === 'accepted' ? [0, 1] : [1],
    );
  },
);

test('checkpoints sent a week late still earn', async ({server, walker}) => {
  const run = await startRun(walker, await insertCourse(server.db));
  server.clock.advanceTime(7 * DAY_MS);
  await passCheckpoints(walker, run);
  expect(await getBalance(walker)).toBe(30);
});

test('a checkpoint passed after 12 hours is refused', async ({
  server,
  walker,
}) => {
  const run = await startRun(walker, await insertCourse(server.db));
  server.clock.advanceTime(13 * HOUR_MS);
  const pass = buildPass(run, 0, 0, {passedAt: '2026-10-15T00:05:00+09:00'});
  expect((await reportPasses(walker, run, [pass])).statuses).toEqual([
    'outsideRun',
  ]);
});

test('a walk of 31 March that is sent on 1 April earns in the new year', async ({
  server,
}) => {
  server.clock.setTime('2027-03-31T22:00:00+09:00');
  const walker = await server.createWalker();
  const run = await startRun(walker, await insertCourse(server.db));
  server.clock.setTime('2027-04-01T08:00:00+09:00');
  await passCheckpoints(walker, run);
  expect(await listAwards(server.db, 'realCourse')).toMatchObject([
    {fiscalYear: 2027},
  ]);
});

test('racing and repeated passes award once', async ({server, walker}) => {
  const run = await startRun(walker, await insertCourse(server.db));
  await Promise.all(
    startRequests(30, index => passCheckpoints(walker, run, [index % 3])),
  );
  expect((await passCheckpoints(walker, run)).run).toMatchObject({
    state: 'completed',
    pointsAwarded: 30,
  });
  expect(await getBalance(walker)).toBe(30);
});

test('racing starts share one run', async ({server, walker}) => {
  const course = await insertCourse(server.db);
  const runs = await Promise.all(
    startRequests(10, () => startRun(walker, course)),
  );
  expect(new Set(runs.map(run => run.id)).size).toBe(1);
});

test('starting again after 12 hours begins a new run', async ({
  server,
  walker,
}) => {
  const course = await insertCourse(server.db);
  await passCheckpoints(walker, await startRun(walker, course), [0]);
  server.clock.advanceTime(12 * HOUR_MS);
  expect((await startRun(walker, course)).passedIndexes).toEqual([]);
});

test('starting another course leaves one run active', async ({
  server,
  walker,
}) => {
  await startRun(walker, await insertCourse(server.db));
  const {id} = await startRun(walker, await insertCourse(server.db));
  const activeRuns = await server.db
    .selectFrom('courseRuns')
    .select('id')
    .where('state', '=', 'active')
    .execute();
  expect(activeRuns).toEqual([{id}]);
});

test('a second walk in one fiscal year says so beforehand and earns nothing', async ({
  server,
  walker,
}) => {
  const course = await insertCourse(server.db);
  await passCheckpoints(walker, await startRun(walker, course));
  expect((await walker.api.courses.listCourses()).courses).toMatchObject([
    {hasEarned: true},
  ]);
  const {run} = await passCheckpoints(walker, await startRun(walker, course));
  expect(run).toMatchObject({state: 'completed', pointsAwarded: 0});
  expect(await getBalance(walker)).toBe(30);
});

test('a course earns again in the next fiscal year', async ({server}) => {
  server.clock.setTime('2027-03-31T23:59:00+09:00');
  const walker = await server.createWalker();
  const course = await insertCourse(server.db);
  await passCheckpoints(walker, await startRun(walker, course));
  server.clock.setTime('2027-04-01T00:00:00+09:00');
  expect((await walker.api.courses.listCourses()).courses).toMatchObject([
    {hasEarned: false},
  ]);
  await passCheckpoints(walker, await startRun(walker, course));
  expect(await listAwards(server.db, 'realCourse')).toMatchObject([
    {fiscalYear: 2026},
    {fiscalYear: 2027},
  ]);
});

test('a run keeps its checkpoints and points when the course is edited and withdrawn', async ({
  server,
  walker,
}) => {
  const run = await startRun(walker, await insertCourse(server.db));
  await server.db
    .updateTable('courses')
    .set({
      points: 99,
      publishAt: null,
      checkpoints: JSON.stringify(CHECKPOINTS.toReversed()),
    })
    .execute();
  await passCheckpoints(walker, run);
  expect(await getBalance(walker)).toBe(30);
});

test('checkpoints passed after giving up earn nothing', async ({
  server,
  walker,
}) => {
  const run = await startRun(walker, await insertCourse(server.db));
  await walker.api.courses.abandonRun({params: {id: run.id}});
  expect((await passCheckpoints(walker, run)).run).toMatchObject({
    state: 'abandoned',
    passedIndexes: [],
  });
});

test('giving up a completed run leaves it completed', async ({
  server,
  walker,
}) => {
  const run = await startRun(walker, await insertCourse(server.db));
  await passCheckpoints(walker, run);
  await walker.api.courses.abandonRun({params: {id: run.id}});
  expect((await passCheckpoints(walker, run)).run.state).toBe('completed');
});

test("another walker's run is not found", async ({server, walker}) => {
  const run = await startRun(
    await server.createWalker(),
    await insertCourse(server.db),
  );
  await expect(passCheckpoints(walker, run)).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(
    walker.api.courses.abandonRun({params: {id: run.id}}),
  ).rejects.toMatchObject({code: 'not_found'});
});
