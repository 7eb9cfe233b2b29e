import {describe, expect, test} from 'vitest';
import {TEST_TODAY} from '../fakes/manualClock';
import {BACKENDS} from './backends';

function syncDay(api, steps, date = TEST_TODAY) {
  return api.steps.syncSteps({body: {days: [{date, steps}]}});
}

describe.each(BACKENDS)('$name', ({startBackend}) => {
  test('awards each threshold once', async () => {
    const {api} = await startBackend();
    await syncDay(api, 5200);
    expect(await syncDay(api, 12_000)).toMatchObject({
      pointsAwarded: 10,
      balance: 20,
    });
  });

  test.each([
    {date: '2026-10-15', steps: 8000, status: 'futureDate'},
    {date: TEST_TODAY, steps: 200_001, status: 'tooManySteps'},
    {date: '2026-03-31', steps: 8000, status: 'accepted'},
  ])(
    'awards nothing for $steps steps on $date',
    async ({date, steps, status}) => {
      const {api} = await startBackend();
      expect(await syncDay(api, steps, date)).toEqual({
        balance: 0,
        pointsAwarded: 0,
        days: [{date, status}],
      });
    },
  );

  test("summarises the day's highest total on Home", async () => {
    const {api} = await startBackend();
    await syncDay(api, 1000, '2026-10-01');
    await syncDay(api, 5200);
    await syncDay(api, 100);
    expect(await api.home.getHome()).toMatchObject({
      date: TEST_TODAY,
      balance: 10,
      expiresOn: '2027-03-31',
      today: {
        steps: 5200,
        distanceM: 3978,
        kcal: 208,
        thresholdsAwarded: [2000, 5000],
      },
      month: {steps: 6200},
    });
  });

  test('pages the ledger, newest first', async () => {
    const {api} = await startBackend();
    await syncDay(api, 8000);
    const firstPage = await api.points.listLedgerEntries({query: {limit: 2}});
    const lastPage = await api.points.listLedgerEntries({
      query: {limit: 2, cursor: firstPage.nextCursor},
    });
    expect([firstPage, lastPage]).toMatchObject([
      {
        entries: [
          {label: '8000', amount: 10},
          {label: '5000', amount: 5},
        ],
      },
      {entries: [{label: '2000', amount: 5}], nextCursor: null},
    ]);
  });
});
