import {DONATION_PAGE_SIZE} from '@michikusa/core/contract/impact';
import {expect} from 'vitest';
import {startRequests} from '../support/concurrency';
import {insertSchool} from '../support/records';
import {test} from '../support/serverTest';
import {
  FISCAL_YEAR,
  grantAndDonate,
  publishReport,
  settleYear,
} from '../support/settlementRecords';

function listDonations(walker, query = {}) {
  return walker.api.impact.listDonations({
    params: {fiscalYear: FISCAL_YEAR},
    query,
  });
}

test('sums an open year by recipient, as an estimate', async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await grantAndDonate(server, walker, 250, school);
  await grantAndDonate(server, walker, 150, school);
  await grantAndDonate(server, walker, 99);
  expect((await walker.api.impact.listGivingYears()).years).toEqual([
    {
      fiscalYear: 2026,
      isSettled: false,
      points: 499,
      tickets: 3,
      yen: 49,
      reports: [],
      recipients: [
        {
          schoolId: school.id,
          schoolName: school.name,
          points: 400,
          settledYen: null,
        },
        {schoolId: null, schoolName: null, points: 99, settledYen: null},
      ],
    },
  ]);
});

test('a year settled over budget shows the reduced worth', async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await grantAndDonate(server, walker, 1000, school);
  await grantAndDonate(server, await server.createWalker(), 3000, school);
  await settleYear(server, {budgetYen: 200});
  expect((await walker.api.impact.listGivingYears()).years).toMatchObject([
    {isSettled: true, yen: 50, recipients: [{settledYen: 200}]},
  ]);
});

test("a year lists only the reports on that year's donations", async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await grantAndDonate(server, walker, 100, school);
  const {id} = await publishReport(server, school);
  await publishReport(server, school, {fiscalYear: 2025});
  await publishReport(server, await insertSchool(server.db));
  expect((await walker.api.impact.listGivingYears()).years).toMatchObject([
    {reports: [{id}]},
  ]);
});

test('a donation is dated in Japan time, with its tickets and worth', async ({
  server,
  walker,
}) => {
  server.clock.setTime('2026-11-01T00:00:00+09:00');
  const {id} = await grantAndDonate(server, walker, 259);
  expect((await listDonations(walker)).donations).toEqual([
    {
      id,
      date: '2026-11-01',
      schoolName: null,
      points: 259,
      tickets: 2,
      yen: 25,
      isStanding: false,
    },
  ]);
});

test('pages hold every donation once, even with equal times', async ({
  server,
  walker,
}) => {
  const receipts = await Promise.all(
    startRequests(DONATION_PAGE_SIZE + 2, () =>
      grantAndDonate(server, walker, 1),
    ),
  );
  const firstPage = await listDonations(walker);
  const lastPage = await listDonations(walker, {
    beforeId: firstPage.nextCursor,
  });
  const listIds = rows => rows.map(row => row.id).sort();
  expect(listIds([...firstPage.donations, ...lastPage.donations])).toEqual(
    listIds(receipts),
  );
  expect(lastPage.nextCursor).toBeNull();
});

test("another walker's donations are not listed", async ({server, walker}) => {
  await grantAndDonate(server, await server.createWalker(), 100);
  expect(await walker.api.impact.listGivingYears()).toEqual({years: []});
  expect((await listDonations(walker)).donations).toEqual([]);
});
