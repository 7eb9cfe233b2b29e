import {addDays, listDates} from '@michikusa/core/rules/calendar';
import {calculateStepPoints} from '@michikusa/core/rules/steps';
import fc from 'fast-check';
import pg from 'pg';
import {expect, onTestFinished, vi} from 'vitest';
import {TEST_TODAY} from '../fakes/manualClock';
import {test} from '../support/serverTest';

function syncDays(walker, days) {
  return walker.api.steps.syncSteps({body: {days}});
}

function syncToday(walker, steps) {
  return syncDays(walker, [{date: TEST_TODAY, steps}]);
}

function buildRecentDays(dayCount, steps) {
  return listDates(addDays(TEST_TODAY, 1 - dayCount), TEST_TODAY).map(date => ({
    date,
    steps,
  }));
}

test('5,200 steps award the first two thresholds', async ({walker}) => {
  expect(await syncToday(walker, 5200)).toMatchObject({
    balance: 10,
    pointsAwarded: 10,
  });
  expect((await walker.api.home.getHome()).today.thresholdsAwarded).toEqual([
    2000, 5000,
  ]);
});

test('a day earns at most 20 points over several syncs', async ({walker}) => {
  await syncToday(walker, 5200);
  await syncToday(walker, 9000);
  expect(await syncToday(walker, 12_000)).toMatchObject({
    balance: 20,
    pointsAwarded: 0,
  });
});

test('a stored total never falls', async ({walker}) => {
  await syncToday(walker, 6000);
  await syncToday(walker, 0);
  expect((await walker.api.home.getHome()).today.steps).toBe(6000);
});

test('two totals for one date are not added', async ({walker}) => {
  const day = {date: TEST_TODAY, steps: 4000};
  expect(await syncDays(walker, [day, day])).toMatchObject({balance: 5});
});

test('five missed days of 8,000 steps earn 100 points', async ({walker}) => {
  expect(await syncDays(walker, buildRecentDays(5, 8000))).toMatchObject({
    balance: 100,
  });
});

test('a refused day does not block the others', async ({walker}) => {
  const result = await syncDays(walker, [
    {date: '2026-10-15', steps: 8000},
    {date: '2026-10-14', steps: 200_001},
    {date: '2026-10-13', steps: 200_000},
  ]);
  expect(result.days.map(day => day.status)).toEqual([
    'futureDate',
    'tooManySteps',
    'accepted',
  ]);
  expect(result.balance).toBe(20);
});

test('a day of the previous fiscal year is stored and earns nothing', async ({
  server,
  walker,
}) => {
  const day = {date: '2026-03-31', steps: 9000};
  expect(await syncDays(walker, [day])).toMatchObject({balance: 0});
  expect(
    await server.db
      .selectFrom('dailySteps')
      .select(['date', 'steps'])
      .execute(),
  ).toEqual([day]);
});

test('06:00 JST on 1 April belongs to the new fiscal year', async ({
  server,
  walker,
}) => {
  await syncToday(walker, 8000);
  server.clock.setTime('2027-03-31T21:00:00Z');
  expect(
    await syncDays(walker, [{date: '2027-04-01', steps: 2000}]),
  ).toMatchObject({balance: 5});
});

test('a corrected day ignores later syncs', async ({server, walker}) => {
  await syncToday(walker, 3500);
  await server.db
    .updateTable('dailySteps')
    .set({correctionReason: '機器の不具合'})
    .execute();
  expect(await syncToday(walker, 49_000)).toMatchObject({balance: 5});
  expect((await walker.api.home.getHome()).today.steps).toBe(3500);
});

test('more than 400 days are refused', async ({walker}) => {
  await expect(syncDays(walker, buildRecentDays(401, 1))).rejects.toMatchObject(
    {code: 'invalid_request'},
  );
});

test.for([1, 400])(
  'a sync of %i days takes two statements',
  async (dayCount, {walker}) => {
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => querySpy.mockRestore());
    await syncDays(walker, buildRecentDays(dayCount, 8000));
    expect(querySpy).toHaveBeenCalledTimes(2);
  },
);

test('racing syncs in opposite date orders award each threshold once', async ({
  walker,
}) => {
  const requests = Array.from({length: 40}, (_value, index) => {
    const days = buildRecentDays(7, 1000 + index * 250);
    return syncDays(walker, index % 2 === 0 ? days : days.reverse());
  });
  const results = await Promise.all(requests);
  expect(results.reduce((sum, result) => sum + result.pointsAwarded, 0)).toBe(
    140,
  );
  expect(await walker.api.points.getSummary()).toMatchObject({balance: 140});
});

test("any sequence of syncs earns the points of each date's largest total", async ({
  server,
}) => {
  const dates = listDates('2026-10-10', TEST_TODAY);
  const dayArbitrary = fc.record({
    date: fc.constantFrom(...dates),
    steps: fc.nat(12_000),
  });
  const property = fc.asyncProperty(
    fc.array(fc.array(dayArbitrary), {maxLength: 5}),
    async requests => {
      const walker = await server.createWalker();
      await Promise.all(requests.map(days => syncDays(walker, days)));

      let expectedBalance = 0;
      for (const date of dates) {
        const totals = requests
          .flat()
          .filter(day => day.date === date)
          .map(day => day.steps);
        expectedBalance += calculateStepPoints(Math.max(0, ...totals));
      }
      expect((await walker.api.points.getSummary()).balance).toBe(
        expectedBalance,
      );
    },
  );
  await fc.assert(property, {numRuns: 20});
});
