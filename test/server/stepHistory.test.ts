import {expect} from 'vitest';
import {TEST_NOW, TEST_TODAY} from '../fakes/manualClock';
import {grantPoints} from '../support/records';
import {test} from '../support/serverTest';
import {sendWeightEdits} from '../support/weightRecords';

function syncDates(walker, dates) {
  const days = dates.map(date => ({date, steps: 5200, source: 'healthKit'}));
  return walker.api.steps.syncSteps({body: {days}});
}

function getHistory(walker, firstDate = TEST_TODAY, lastDate = TEST_TODAY) {
  return walker.api.stepHistory.getStepHistory({query: {firstDate, lastDate}});
}

test('a day carries its source, sync time and points', async ({
  server,
  walker,
}) => {
  await syncDates(walker, [TEST_TODAY]);
  await syncDates(await server.createWalker(), [TEST_TODAY]);
  expect((await getHistory(walker)).days).toEqual([
    {
      date: TEST_TODAY,
      steps: 5200,
      source: 'healthKit',
      syncedAt: new Date(TEST_NOW).toISOString(),
      points: 10,
      adjustedPoints: 0,
      correctionReason: null,
    },
  ]);
});

test('the range includes both bounds, and the earliest date ignores it', async ({
  walker,
}) => {
  await syncDates(walker, [
    '2026-10-11',
    '2026-10-12',
    '2026-10-13',
    TEST_TODAY,
  ]);
  expect(await getHistory(walker, '2026-10-12', '2026-10-13')).toMatchObject({
    earliestDate: '2026-10-11',
    days: [{date: '2026-10-12'}, {date: '2026-10-13'}],
  });
});

test('a day of a closed fiscal year shows no points', async ({walker}) => {
  await syncDates(walker, ['2026-03-31']);
  const {days} = await getHistory(walker, '2026-03-31', '2026-03-31');
  expect(days).toMatchObject([{steps: 5200, points: 0}]);
});

test('a corrected day carries the reason and the adjustment', async ({
  server,
  walker,
}) => {
  await syncDates(walker, [TEST_TODAY]);
  await server.db
    .updateTable('dailySteps')
    .set({steps: 3500, correctionReason: '機器の誤作動'})
    .execute();
  await grantPoints(server, walker.id, -5);
  expect((await getHistory(walker)).days).toMatchObject([
    {points: 10, adjustedPoints: -5, correctionReason: '機器の誤作動'},
  ]);
});

test('the latest weight ignores a deleted entry', async ({walker}) => {
  await sendWeightEdits(
    walker,
    {date: '2026-10-01', weightKg: 66},
    {weightKg: null},
  );
  expect((await getHistory(walker)).latestWeightKg).toBe(66);
});

test.for(['2026-10-15', '2026-03-28'])(
  'the range from %s to today is refused',
  async (firstDate, {walker}) => {
    await expect(getHistory(walker, firstDate)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  },
);
