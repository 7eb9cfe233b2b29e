import {expect} from 'vitest';
import {TEST_NOW, TEST_TODAY} from '../fakes/manualClock';
import {grantTickets} from '../support/givingRecords';
import {insertRow} from '../support/records';
import {test} from '../support/serverTest';

function syncTotals(walker, stepsByDate) {
  const days = Object.entries(stepsByDate).map(([date, steps]) => ({
    date,
    steps,
  }));
  return walker.api.steps.syncSteps({body: {days}});
}

test("a new walker's Home holds none of another walker's figures", async ({
  server,
  walker,
}) => {
  await syncTotals(await server.createWalker(), {[TEST_TODAY]: 9000});
  expect(await walker.api.home.getHome()).toMatchObject({
    date: TEST_TODAY,
    balance: 0,
    tickets: 0,
    expiresOn: '2027-03-31',
    latestWeightKg: null,
    today: {steps: 0, distanceM: 0, kcal: 0, thresholdsAwarded: []},
    month: {steps: 0, distanceM: 0, kcal: 0},
  });
});

test('the month sums the days from its first', async ({walker}) => {
  await syncTotals(walker, {
    '2026-09-30': 7000,
    '2026-10-01': 4000,
    [TEST_TODAY]: 6000,
  });
  expect(await walker.api.home.getHome()).toMatchObject({
    today: {steps: 6000, distanceM: 4590, kcal: 240},
    month: {steps: 10_000, distanceM: 7650, kcal: 400},
  });
});

test('kcal uses the latest weight that is not deleted', async ({
  server,
  walker,
}) => {
  const weightsByDate = {
    '2026-10-01': 50,
    '2026-10-02': 75,
    '2026-10-03': null,
  };
  for (const [date, weightKg] of Object.entries(weightsByDate)) {
    await insertRow(server.db, 'weightEntries', {
      walkerId: walker.id,
      date,
      weightKg,
      editedAt: TEST_NOW,
    });
  }
  await syncTotals(walker, {[TEST_TODAY]: 10_000});
  expect(await walker.api.home.getHome()).toMatchObject({
    latestWeightKg: 75,
    today: {kcal: 500},
  });
});

test('the unread count leaves out read, draft and scheduled notices', async ({
  server,
  walker,
}) => {
  const [readNotice] = await Promise.all(
    [TEST_NOW, TEST_NOW, null, '2026-10-15T00:00:00+09:00'].map(publishAt =>
      insertRow(server.db, 'notices', {
        title: 'お知らせ',
        body: '本文',
        publishAt,
      }),
    ),
  );
  await insertRow(server.db, 'noticeReads', {
    walkerId: walker.id,
    noticeId: readNotice.id,
  });
  expect(await walker.api.home.getHome()).toMatchObject({unreadNoticeCount: 1});
});

test('00:00 on 1 April starts a new day, month and balance, and keeps tickets', async ({
  server,
  walker,
}) => {
  server.clock.setTime('2027-03-31T23:59:59+09:00');
  await grantTickets(server, walker, 2);
  await syncTotals(walker, {'2027-03-31': 9000});
  server.clock.advanceTime(1000);
  expect(await walker.api.home.getHome()).toMatchObject({
    date: '2027-04-01',
    balance: 0,
    tickets: 2,
    expiresOn: '2028-03-31',
    today: {steps: 0},
    month: {steps: 0},
  });
});
