import {expect} from 'vitest';
import {EVENT_CODES_PER_WALKER} from '../../server/src/modules/events/joinEvent';
import {TEST_NOW} from '../fakes/manualClock';
import {countOutcomes, startRequests} from '../support/concurrency';
import {test} from '../support/serverTest';
import {
  buildFix,
  CHECKPOINTS,
  getBalance,
  insertEvent,
  insertRally,
  listAwards,
} from '../support/walkRecords';

function checkIn(walker, {id}, fix = buildFix(CHECKPOINTS[0])) {
  return walker.api.events.joinByCheckIn({params: {id}, body: fix});
}

function enterCode(walker, {id}, code = 'ARUKU7') {
  return walker.api.events.joinByCode({params: {id}, body: {code}});
}

test('published events are listed as running, upcoming, then ended', async ({
  server,
  walker,
}) => {
  await insertEvent(server.db, {endsAt: TEST_NOW});
  await insertEvent(server.db, {startsAt: '2026-10-20T09:00:00+09:00'});
  await insertEvent(server.db, {startsAt: TEST_NOW});
  await insertEvent(server.db, {publishAt: null});
  await insertEvent(server.db, {publishAt: '2026-10-15T00:00:00+09:00'});
  const {events} = await walker.api.events.listEvents();
  expect(events.map(event => event.status)).toEqual([
    'running',
    'upcoming',
    'ended',
  ]);
});

test("no reply holds an event's code", async ({server, walker}) => {
  const {id, joinCode} = await insertEvent(server.db);
  const event = await walker.api.events.getEvent({params: {id}});
  expect(event.hasCode).toBe(true);
  expect(
    JSON.stringify([event, await walker.api.events.listEvents()]),
  ).not.toContain(joinCode);
});

test('a check-in from 49 m earns the points', async ({server, walker}) => {
  const event = await insertEvent(server.db);
  expect(await checkIn(walker, event, buildFix(event, 49))).toEqual({
    pointsAwarded: 40,
  });
  expect(await listAwards(server.db, 'event')).toEqual([
    {refId: event.id, amount: 40, label: event.title, fiscalYear: 2026},
  ]);
});

test.for([51, 5000])(
  'a check-in from %i m is refused with the distance',
  async (distanceM, {server, walker}) => {
    const event = await insertEvent(server.db);
    await expect(
      checkIn(walker, event, buildFix(event, distanceM)),
    ).rejects.toMatchObject({
      code: 'too_far',
      details: {distanceM, radiusM: 50},
    });
  },
);

test.for([
  ['position_simulated', {isSimulated: true}],
  ['position_inaccurate', {accuracyM: 101}],
])(
  'a check-in is refused with %s',
  async ([code, overrides], {server, walker}) => {
    const event = await insertEvent(server.db);
    await expect(
      checkIn(walker, event, buildFix(event, 0, overrides)),
    ).rejects.toMatchObject({code});
  },
);

test('a code works in full width, in lower case and with a hyphen', async ({
  server,
  walker,
}) => {
  const event = await insertEvent(server.db);
  expect(await enterCode(walker, event, ' ａｒｕ－ku７ ')).toEqual({
    pointsAwarded: 40,
  });
});

test('wrong codes block even the right one until the limit resets', async ({
  server,
  walker,
}) => {
  const {maxRequests, windowMs} = EVENT_CODES_PER_WALKER;
  const event = await insertEvent(server.db);
  const attempts = startRequests(maxRequests, index =>
    enterCode(walker, event, `WRONG${index}`),
  );
  expect(await countOutcomes(attempts)).toEqual({
    wrong_event_code: maxRequests,
  });
  await expect(enterCode(walker, event)).rejects.toMatchObject({
    code: 'rate_limited',
  });
  server.clock.advanceTime(windowMs);
  expect(await enterCode(walker, event)).toEqual({pointsAwarded: 40});
});

test.for([
  ['event_ended', {endsAt: TEST_NOW}],
  ['event_not_started', {startsAt: '2026-10-14T12:01:00+09:00'}],
  ['not_found', {publishAt: null}],
])(
  'both ways of joining are refused with %s',
  async ([code, overrides], {server, walker}) => {
    const event = await insertEvent(server.db, overrides);
    expect(
      await countOutcomes([checkIn(walker, event), enterCode(walker, event)]),
    ).toEqual({[code]: 2});
  },
);

test('a rally cannot be joined by check-in or by code', async ({
  server,
  walker,
}) => {
  const rally = await insertRally(server.db);
  expect(
    await countOutcomes([checkIn(walker, rally), enterCode(walker, rally)]),
  ).toEqual({join_method_unavailable: 2});
});

test('racing check-ins and codes award once', async ({server, walker}) => {
  const event = await insertEvent(server.db);
  const results = await Promise.all(
    startRequests(20, index =>
      index % 2 === 0 ? checkIn(walker, event) : enterCode(walker, event),
    ),
  );
  expect(results.filter(result => result.pointsAwarded > 0)).toHaveLength(1);
  expect(await getBalance(walker)).toBe(40);
});

test('an event that spans 1 April earns once', async ({server}) => {
  server.clock.setTime('2027-03-31T12:00:00+09:00');
  const walker = await server.createWalker();
  const event = await insertEvent(server.db, {
    endsAt: '2027-04-30T17:00:00+09:00',
  });
  await checkIn(walker, event);
  server.clock.setTime('2027-04-01T12:00:00+09:00');
  expect(await checkIn(walker, event)).toEqual({pointsAwarded: 0});
});

test.for([0, 40])(
  'a participation keeps the %i points that applied',
  async (points, {server, walker}) => {
    const event = await insertEvent(server.db, {points});
    await checkIn(walker, event);
    await server.db.updateTable('events').set({points: 99}).execute();
    expect((await walker.api.events.listEvents()).events).toMatchObject([
      {participation: {points}},
    ]);
    expect(await getBalance(walker)).toBe(points);
  },
);
