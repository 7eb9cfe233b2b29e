import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {TEST_NOW, TEST_TODAY} from '../fakes/manualClock';
import {startRequests} from '../support/concurrency';
import {test} from '../support/serverTest';
import {
  buildFix,
  CHECKPOINTS,
  getBalance,
  insertRally,
  listAwards,
} from '../support/walkRecords';

function stampSpot(walker, spot, distanceM = 0) {
  return walker.api.events.stampSpot({
    params: {id: spot.id},
    body: buildFix(spot, distanceM),
  });
}

/** Stamps the first `stampCount` spots on 31 March, then moves to 1 April. */
async function stampInPreviousYear(server, stampCount) {
  server.clock.setTime('2027-03-31T12:00:00+09:00');
  const walker = await server.createWalker();
  const {spots} = await insertRally(server.db, {
    endsAt: '2027-04-30T17:00:00+09:00',
  });
  await Promise.all(
    spots.slice(0, stampCount).map(spot => stampSpot(walker, spot)),
  );
  server.clock.setTime('2027-04-01T00:00:00+09:00');
  return {walker, spots};
}

test('a stamp from 49 m earns the points of its spot', async ({
  server,
  walker,
}) => {
  const {spots} = await insertRally(server.db);
  expect(await stampSpot(walker, spots[1], 49)).toEqual({
    spotPointsAwarded: 5,
    rallyPointsAwarded: 0,
    remainingSpotCount: 2,
  });
  expect(await listAwards(server.db, 'stamp')).toEqual([
    {refId: spots[1].id, amount: 5, label: spots[1].name, fiscalYear: 2026},
  ]);
});

test('a stamp from 51 m is refused', async ({server, walker}) => {
  const {spots} = await insertRally(server.db);
  await expect(stampSpot(walker, spots[0], 51)).rejects.toMatchObject({
    code: 'too_far',
    details: {distanceM: 51},
  });
});

test("a rally shows the walker's own stamps", async ({server, walker}) => {
  const {id, spots} = await insertRally(server.db);
  await stampSpot(walker, spots[1]);
  await stampSpot(await server.createWalker(), spots[2]);
  expect(await walker.api.events.getEvent({params: {id}})).toMatchObject({
    spotCount: 3,
    stampCount: 1,
    spots: [{stampedOn: null}, {stampedOn: TEST_TODAY}, {stampedOn: null}],
  });
});

test("the last stamp also earns the rally's points", async ({
  server,
  walker,
}) => {
  const {spots} = await insertRally(server.db);
  await stampSpot(walker, spots[2]);
  await stampSpot(walker, spots[0]);
  expect(await stampSpot(walker, spots[1])).toEqual({
    spotPointsAwarded: 5,
    rallyPointsAwarded: 40,
    remainingSpotCount: 0,
  });
});

test('racing and repeated stamps award each spot and the rally once', async ({
  server,
  walker,
}) => {
  const {spots} = await insertRally(server.db);
  await Promise.all(
    startRequests(30, index => stampSpot(walker, spots[index % 3])),
  );
  expect(await getBalance(walker)).toBe(55);
});

test('a stamp keeps the points that applied', async ({server, walker}) => {
  const {spots} = await insertRally(server.db);
  await stampSpot(walker, spots[0]);
  await server.db.updateTable('rallySpots').set({points: 9}).execute();
  await stampSpot(walker, spots[0]);
  expect(
    await server.db.selectFrom('stamps').select('points').execute(),
  ).toEqual([{points: 5}]);
});

test('in the next fiscal year a spot earns again and the rally does not', async ({
  server,
}) => {
  const {walker, spots} = await stampInPreviousYear(server, 3);
  expect(await stampSpot(walker, spots[0])).toMatchObject({
    spotPointsAwarded: 5,
    rallyPointsAwarded: 0,
  });
});

test('stamps from before 1 April count toward completing the rally', async ({
  server,
}) => {
  const {walker, spots} = await stampInPreviousYear(server, 2);
  expect(await stampSpot(walker, spots[2])).toMatchObject({
    rallyPointsAwarded: 40,
  });
});

test('an ended rally refuses a stamp', async ({server, walker}) => {
  const {spots} = await insertRally(server.db, {endsAt: TEST_NOW});
  await expect(stampSpot(walker, spots[0])).rejects.toMatchObject({
    code: 'event_ended',
  });
});

test('an unknown spot is not found', async ({walker}) => {
  await expect(
    stampSpot(walker, {...CHECKPOINTS[0], id: randomUUID()}),
  ).rejects.toMatchObject({code: 'not_found'});
});
