import {RANKING_SCOPES, rankingSchema} from '@michikusa/core/contract/rankings';
import {HOUR_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {computeRankings} from '../../server/src/modules/rankings/computeRankings';
import {lockRows} from '../support/concurrency';
import {
  getRanking,
  insertDailySteps,
  insertGroup,
  insertWalkersWithSteps,
  syncToday,
} from '../support/rankingRecords';
import {test} from '../support/serverTest';

function insertRivals(server, stepCounts) {
  return insertWalkersWithSteps(
    server,
    stepCounts.map(steps => ({steps})),
  );
}

/** Starts a run and suspends it at its first write of a walker's rank. Both slots must hold rows. */
async function startBlockedRun(server) {
  const lock = await lockRows(server.databaseUrl, 'walker_ranks');
  const run = computeRankings(server.context);
  await lock.waitForBlockedQuery();
  return {lock, run};
}

async function fillBothSlots(server) {
  await computeRankings(server.context);
  await computeRankings(server.context);
}

test('totals of 9,000, 9,000 and 8,000 rank 1, 1 and 3', async ({
  server,
  walker,
}) => {
  await insertRivals(server, [9000, 9000]);
  await syncToday(server, walker, 8000);
  await computeRankings(server.context);
  expect(await getRanking(walker)).toMatchObject({
    computedAt: server.clock.now().toISOString(),
    entries: [
      {rank: 1, isOwn: false},
      {rank: 1, isOwn: false},
      {rank: 3, isOwn: true},
    ],
    ownEntries: [{rank: 3, steps: 8000, stepsToNextRank: 1000}],
  });
});

test('a walker beyond the top 100 shares a rank with a tie', async ({
  server,
  walker,
}) => {
  await insertRivals(server, [...Array(105).fill(9000), 500]);
  await syncToday(server, walker, 500);
  await computeRankings(server.context);
  const ranking = await getRanking(walker);
  expect(ranking.entries).toHaveLength(100);
  expect(ranking).toMatchObject({
    rankedCount: 107,
    ownEntries: [{rank: 106, stepsToNextRank: 8500}],
  });
});

test("one walker's own entry is not marked in another's reply", async ({
  server,
  walker,
}) => {
  const otherWalker = await server.createWalker();
  await syncToday(server, walker, 8000);
  await computeRankings(server.context);
  expect((await getRanking(walker)).entries).toMatchObject([{isOwn: true}]);
  expect((await getRanking(otherWalker)).entries).toMatchObject([
    {isOwn: false},
  ]);
});

test('a reply holds exactly the fields of the contract', async ({
  server,
  walker,
}) => {
  await syncToday(server, walker, 8000);
  await insertGroup(server, [walker.id]);
  await computeRankings(server.context);
  for (const scope of RANKING_SCOPES) {
    const ranking = await getRanking(walker, scope);
    expect(rankingSchema.parse(ranking)).toEqual(ranking);
  }
});

test('a walker with 0 steps is left out', async ({server, walker}) => {
  await syncToday(server, walker, 0);
  await computeRankings(server.context);
  expect(await getRanking(walker)).toMatchObject({
    rankedCount: 0,
    entries: [],
    ownEntries: [],
  });
});

test('steps synced after a run appear only after the next one', async ({
  server,
  walker,
}) => {
  await syncToday(server, walker, 1000);
  await computeRankings(server.context);
  await syncToday(server, walker, 2000);
  expect((await getRanking(walker)).entries).toMatchObject([{steps: 1000}]);
  await computeRankings(server.context);
  expect((await getRanking(walker)).entries).toMatchObject([{steps: 2000}]);
});

test.for([
  ['week', '2026-10-18T23:59:59+09:00', '2026-10-19'],
  ['month', '2026-10-31T23:59:59+09:00', '2026-11-01'],
])(
  'a new %s is empty until its own first run',
  async ([period, lastSecond, firstDate], {server, walker}) => {
    server.clock.setTime(lastSecond);
    await syncToday(server, walker, 1000);
    await computeRankings(server.context);
    expect((await getRanking(walker, 'overall', period)).entries).toHaveLength(
      1,
    );

    server.clock.advanceTime(1000);
    expect(await getRanking(walker, 'overall', period)).toMatchObject({
      firstDate,
      computedAt: null,
      entries: [],
      ownEntries: [],
    });
  },
);

test("last week's rank does not return when its slot is reused", async ({
  server,
  walker,
}) => {
  await syncToday(server, walker, 1000);
  await fillBothSlots(server);
  server.clock.setTime('2026-10-19T00:00:00+09:00');
  await computeRankings(server.context);
  expect((await getRanking(walker)).ownEntries).toEqual([]);
});

test('a week that spans two months counts its days in both', async ({
  server,
  walker,
}) => {
  server.clock.setTime('2026-11-01T12:00:00+09:00');
  await insertDailySteps(server, [
    {walkerId: walker.id, date: '2026-10-25', steps: 1},
    {walkerId: walker.id, date: '2026-10-26', steps: 20},
    {walkerId: walker.id, date: '2026-11-01', steps: 300},
  ]);
  await computeRankings(server.context);
  expect((await getRanking(walker)).entries).toMatchObject([{steps: 320}]);
});

test('a walker who moves keeps the list of the old area until the next run', async ({
  server,
  walker,
}) => {
  await syncToday(server, walker, 1000);
  await computeRankings(server.context);
  await server.db
    .updateTable('profiles')
    .set({areaId: server.areas[1].id})
    .execute();
  expect(await getRanking(walker, 'area')).toMatchObject({
    areaId: server.areas[0].id,
    entries: [{isOwn: true}],
  });
});

test('a group ranks by the average of its members with steps', async ({
  server,
  walker,
}) => {
  const [first, second, third] = await insertRivals(server, [6000, 5001, 7000]);
  await insertGroup(server, [walker.id, first, second], {name: '三人'});
  await insertGroup(server, [third], {name: '一人'});
  await computeRankings(server.context);
  expect(await getRanking(walker, 'group')).toMatchObject({
    entries: [
      {name: '一人', rank: 1, steps: 7000},
      {
        name: '三人',
        rank: 2,
        steps: 5501,
        groupTotals: {steps: 11_001, walkerCount: 2},
      },
    ],
    ownEntries: [{name: '三人', stepsToNextRank: 1499}],
  });
});

test('a read during a run returns the previous ranking without waiting', async ({
  server,
  walker,
}) => {
  await syncToday(server, walker, 1000);
  await fillBothSlots(server);
  const computedAt = server.clock.now().toISOString();
  await syncToday(server, walker, 2000);
  server.clock.advanceTime(HOUR_MS);

  const {lock, run} = await startBlockedRun(server);
  expect(await getRanking(walker)).toMatchObject({
    computedAt,
    entries: [{steps: 1000}],
    ownEntries: [{steps: 1000}],
  });
  await lock.release();
  await run;
});

test('a sync does not wait for a run', async ({server, walker}) => {
  await syncToday(server, walker, 1000);
  await fillBothSlots(server);
  const {lock, run} = await startBlockedRun(server);
  expect(await syncToday(server, walker, 2000)).toMatchObject({balance: 5});
  await lock.release();
  await run;
});

test('an interrupted run publishes nothing, and the next one succeeds', async ({
  server,
  walker,
}) => {
  await syncToday(server, walker, 1000);
  await fillBothSlots(server);
  await syncToday(server, walker, 2000);

  const {lock, run} = await startBlockedRun(server);
  await Promise.all([
    expect(run).rejects.toThrow('terminating connection'),
    lock.terminateBlockedConnections(),
  ]);
  await lock.release();
  expect((await getRanking(walker)).entries).toMatchObject([{steps: 1000}]);

  await computeRankings(server.context);
  expect((await getRanking(walker)).entries).toMatchObject([{steps: 2000}]);
});

test('a run skips a walker who is deleted while it runs', async ({
  server,
  walker,
}) => {
  await syncToday(server, walker, 1000);
  await fillBothSlots(server);
  const [rivalId] = await insertRivals(server, [9000]);

  const {lock, run} = await startBlockedRun(server);
  await server.db.deleteFrom('walkers').where('id', '=', rivalId).execute();
  await lock.release();
  await run;

  expect((await getRanking(walker)).entries).toMatchObject([{id: walker.id}]);
});

test('reads that race with concurrent runs always agree with their own entry', async ({
  server,
  walker,
}) => {
  await syncToday(server, walker, 1);
  await computeRankings(server.context);
  let isRunning = true;
  async function runRepeatedly() {
    for (let steps = 2; steps <= 6; steps++) {
      await syncToday(server, walker, steps);
      await computeRankings(server.context);
    }
  }
  const runs = Promise.all([runRepeatedly(), runRepeatedly()]).finally(
    () => (isRunning = false),
  );

  while (isRunning) {
    const {entries, ownEntries} = await getRanking(walker);
    expect(entries).toMatchObject([{steps: ownEntries[0].steps}]);
  }
  await runs;
});
