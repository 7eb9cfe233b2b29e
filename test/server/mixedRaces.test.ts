import {randomUUID} from 'node:crypto';
import {listDates} from '@michikusa/core/rules/calendar';
import fc from 'fast-check';
import {expect} from 'vitest';
import {TEST_TODAY} from '../fakes/manualClock';
import {startRequests} from '../support/concurrency';
import {donatePoints, enterDraw} from '../support/givingRecords';
import {insertReward, insertSchool} from '../support/records';
import {test} from '../support/serverTest';

const DATES = listDates('2026-09-01', TEST_TODAY);
const POINTS_PER_DAY = 20;
const WALKER_COUNT = 3;

function sumField(rows, field) {
  return rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);
}

function buildOperationArbitrary(school, rewards) {
  return fc.oneof(
    fc.record({dates: fc.shuffledSubarray(DATES)}),
    fc.record({
      points: fc.integer({min: 50, max: 400}),
      schoolId: fc.constantFrom(school.id, null),
    }),
    fc.record({
      tickets: fc.integer({min: 1, max: 3}),
      reward: fc.constantFrom(...rewards),
    }),
  );
}

function sendOperation(walker, {dates, points, schoolId, tickets, reward}, id) {
  if (dates) {
    return walker.api.steps.syncSteps({
      body: {days: dates.map(date => ({date, steps: 8000}))},
    });
  }
  return reward
    ? enterDraw(walker, reward, tickets, {id})
    : donatePoints(walker, points, {id, schoolId});
}

/** Races `operation` against its own retry. Returns an accepted reply, or `{}` if both were refused. */
async function sendWithRetry(walker, operation) {
  const id = randomUUID();
  const replies = await Promise.all(
    startRequests(2, () =>
      sendOperation(walker, operation, id).catch(error => {
        expect(error.code).toMatch(/^insufficient_(points|tickets)$/);
      }),
    ),
  );
  return replies.find(Boolean) ?? {};
}

async function assertTotalsMatchReplies(server, walker, operations) {
  const replies = await Promise.all(
    operations.map(operation => sendWithRetry(walker, operation)),
  );
  const syncedDates = new Set(
    operations.flatMap(operation => operation.dates ?? []),
  );
  const balance =
    syncedDates.size * POINTS_PER_DAY - sumField(replies, 'points');
  const tickets =
    sumField(replies, 'ticketsIssued') - sumField(replies, 'tickets');
  const entries = await server.db
    .selectFrom('ledgerEntries')
    .select('amount')
    .where('walkerId', '=', walker.id)
    .execute();

  expect(await walker.api.points.getSummary()).toMatchObject({
    balance,
    tickets,
  });
  expect(sumField(entries, 'amount')).toBe(balance);
  expect(Math.min(balance, tickets)).toBeGreaterThanOrEqual(0);
}

test('racing syncs, donations and entries have exactly the effects that were acknowledged', async ({
  server,
}) => {
  const school = await insertSchool(server.db);
  const rewards = [
    await insertReward(server.db),
    await insertReward(server.db),
  ];
  const operationsArbitrary = fc.array(
    buildOperationArbitrary(school, rewards),
    {minLength: 12, maxLength: 20},
  );
  const property = fc.asyncProperty(
    fc.array(operationsArbitrary, {
      minLength: WALKER_COUNT,
      maxLength: WALKER_COUNT,
    }),
    async operationsByWalker => {
      const walkers = await Promise.all(
        startRequests(WALKER_COUNT, () => server.createWalker()),
      );
      await Promise.all(
        walkers.map((walker, index) =>
          assertTotalsMatchReplies(server, walker, operationsByWalker[index]),
        ),
      );
    },
  );
  await fc.assert(property, {numRuns: 8, endOnFailure: true});

  expect(
    await server.db.selectFrom('rewardEntries').select('id').execute(),
  ).not.toEqual([]);
});
