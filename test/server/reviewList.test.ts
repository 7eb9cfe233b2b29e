import {DAY_MS, listDates, MINUTE_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {toCityCoordinate} from '../../dev/demo/geography';
import {
  joinByCheckIn,
  joinByCode,
} from '../../server/src/modules/events/joinEvent';
import {stampSpot} from '../../server/src/modules/events/stampSpot';
import {scanForReview} from '../../server/src/modules/helpDesk/review/scanForReview';
import {TEST_TODAY} from '../fakes/manualClock';
import {createHelpDesk, syncDay} from '../support/helpDeskRecords';
import {test} from '../support/helpDeskTest';
import {insertRow} from '../support/records';
import {
  buildFix,
  CHECKPOINTS,
  insertCourse,
  insertEvent,
  insertRally,
} from '../support/walkRecords';

const LAST_WEEK = listDates('2026-10-05', '2026-10-11');

async function scanAndList(server, query = {}) {
  await scanForReview(server.context);
  const desk = await createHelpDesk(server);
  return (await desk.review.list({query})).items;
}

function syncLastWeek(walker, stepCounts) {
  const days = stepCounts.map((steps, index) => ({
    date: LAST_WEEK[index],
    steps,
  }));
  return walker.api.steps.syncSteps({body: {days}});
}

function markReviewed(desk, {id, date}) {
  return desk.review.markReviewed({params: {id}, body: {date}});
}

/** Stamps a spot and lets `elapsedMs` pass. Returns an event 10 km away. */
async function stampFarFromEvent(server, walker, elapsedMs, joinCode = null) {
  const {spots} = await insertRally(server.db);
  await stampSpot(server.context, walker.id, spots[0].id, buildFix(spots[0]));
  server.clock.advanceTime(elapsedMs);
  return insertEvent(server.db, {...toCityCoordinate([0, 10_000]), joinCode});
}

test('100,000 steps every day earn 20 points a day and a place in the review list', async ({
  server,
  walker,
}) => {
  expect(await syncLastWeek(walker, Array(7).fill(100_000))).toMatchObject({
    balance: 140,
  });
  expect(await scanAndList(server)).toMatchObject([
    {
      walkerId: walker.id,
      date: '2026-10-11',
      evidence: {kind: 'implausibleSteps', dayCount: 7, maxSteps: 100_000},
    },
  ]);
});

test('neither a long walk nor a day confirmed by staff is flagged', async ({
  server,
  desk,
  walker,
}) => {
  await syncDay(walker, 39_999, '2026-10-13');
  await desk.correctSteps(walker, 55_000);
  expect(await scanAndList(server)).toEqual([]);
});

test('check-ins 10 km and 2 minutes apart are flagged', async ({
  server,
  walker,
}) => {
  const event = await stampFarFromEvent(server, walker, 2 * MINUTE_MS);
  await joinByCheckIn(server.context, walker.id, event.id, buildFix(event));
  expect(await scanAndList(server)).toMatchObject([
    {
      date: TEST_TODAY,
      evidence: {
        kind: 'impossibleTravel',
        originName: '市役所前',
        destinationName: event.title,
        distanceM: 10_000,
        elapsedSeconds: 120,
      },
    },
  ]);
});

test('check-ins a train ride apart are not flagged', async ({
  server,
  walker,
}) => {
  const event = await stampFarFromEvent(server, walker, 10 * MINUTE_MS);
  await joinByCheckIn(server.context, walker.id, event.id, buildFix(event));
  expect(await scanAndList(server)).toEqual([]);
});

test("entering an event's code is not a check-in", async ({server, walker}) => {
  const event = await stampFarFromEvent(server, walker, MINUTE_MS, 'ARUKU7');
  await joinByCode(server.context, walker.id, event.id, event.joinCode);
  expect(await scanAndList(server)).toEqual([]);
});

test('a course completed in seconds is flagged', async ({server, walker}) => {
  const course = await insertCourse(server.db);
  await insertRow(server.db, 'courseRuns', {
    walkerId: walker.id,
    courseId: course.id,
    courseType: 'real',
    state: 'completed',
    startedAt: '2026-10-14T09:00:00+09:00',
    endedAt: '2026-10-14T09:00:10+09:00',
    lengthM: course.lengthM,
    points: course.points,
    checkpoints: JSON.stringify(CHECKPOINTS),
  });
  expect(await scanAndList(server)).toMatchObject([
    {evidence: {kind: 'impossibleTravel', elapsedSeconds: 10}},
  ]);
});

test('accounts with identical histories are flagged and linked to each other', async ({
  server,
  walker,
}) => {
  const duplicate = await server.createWalker();
  await syncLastWeek(walker, [4001, 5002, 6003, 7004, 8005]);
  await syncLastWeek(duplicate, [4001, 5002, 6003, 7004, 8005]);
  await syncLastWeek(
    await server.createWalker(),
    [5002, 4001, 6003, 7004, 8005],
  );
  const flags = await scanAndList(server, {kind: 'identicalHistory'});
  expect(
    Object.fromEntries(
      flags.map(flag => [flag.walkerId, flag.relatedWalkerId]),
    ),
  ).toEqual({
    [walker.id]: duplicate.id,
    [duplicate.id]: walker.id,
  });
});

test('days without steps do not make histories identical', async ({
  server,
  walker,
}) => {
  const stepCounts = [4001, 5002, 6003, 7004, 0, 0, 0];
  await syncLastWeek(walker, stepCounts);
  await syncLastWeek(await server.createWalker(), stepCounts);
  expect(await scanAndList(server)).toEqual([]);
});

test('a reviewed flag stays reviewed through later scans', async ({
  server,
  desk,
  walker,
}) => {
  await syncDay(walker, 100_000);
  await markReviewed(desk, (await scanAndList(server))[0]);
  expect(await scanAndList(server)).toEqual([]);
  expect(await scanAndList(server, {status: 'reviewed'})).toMatchObject([
    {reviewerName: desk.name},
  ]);
});

test('later evidence reopens a reviewed flag', async ({
  server,
  desk,
  walker,
}) => {
  await syncDay(walker, 100_000);
  await markReviewed(desk, (await scanAndList(server))[0]);
  server.clock.advanceTime(DAY_MS);
  await syncDay(walker, 100_000, '2026-10-15');
  expect(await scanAndList(server)).toMatchObject([
    {date: '2026-10-15', reviewedAt: null},
  ]);
});

test('a review of outdated evidence is refused', async ({
  server,
  desk,
  walker,
}) => {
  await syncDay(walker, 100_000);
  const [flag] = await scanAndList(server);
  await expect(
    markReviewed(desk, {...flag, date: '2026-10-13'}),
  ).rejects.toMatchObject({code: 'version_conflict'});
});
