import {expect} from 'vitest';
import {lockWalker} from '../../server/src/ledger/postings';
import {endPastYearsOfWalker} from '../../server/src/modules/yearEnd/clearBalances';
import {endPastYears} from '../../server/src/modules/yearEnd/endPastYears';
import {grantPoints, insertRow, insertSchool} from '../support/records';
import {test} from '../support/serverTest';

const LAST_INSTANT = '2027-03-31T23:59:59.999+09:00';
const MIDNIGHT = '2027-04-01T00:00:00+09:00';

function runExpiryAt(server, time) {
  server.clock.setTime(time);
  return endPastYears(server.context);
}

function listDebits({db}) {
  return db
    .selectFrom('ledgerEntries')
    .select(['kind', 'amount', 'fiscalYear', 'date', 'label'])
    .where('amount', '<', 0)
    .orderBy('id')
    .execute();
}

function listDonations({db}) {
  return db.selectFrom('donations').selectAll().execute();
}

function enableStandingDonation({db, clock}, walker, schoolId = null) {
  return insertRow(db, 'standingDonations', {
    walkerId: walker.id,
    schoolId,
    createdAt: clock.now(),
  });
}

test('expires the whole balance at midnight on 1 April in Japan', async ({
  server,
  walker,
}) => {
  await grantPoints(server, walker.id, 120);
  await runExpiryAt(server, MIDNIGHT);
  expect(await listDebits(server)).toEqual([
    {
      kind: 'expiry',
      amount: -120,
      fiscalYear: 2026,
      date: '2027-03-31',
      label: null,
    },
  ]);
});

test('expires nothing a millisecond before midnight', async ({
  server,
  walker,
}) => {
  await grantPoints(server, walker.id, 120);
  await runExpiryAt(server, LAST_INSTANT);
  expect(await listDebits(server)).toEqual([]);
});

test('writes no expiry entry for a zero balance', async ({server, walker}) => {
  await grantPoints(server, walker.id, 120);
  await grantPoints(server, walker.id, -120);
  await runExpiryAt(server, MIDNIGHT);
  expect(await listDebits(server)).toMatchObject([{kind: 'adjustment'}]);
});

test('concurrent and repeated runs expire a balance once', async ({
  server,
  walker,
}) => {
  await grantPoints(server, walker.id, 120);
  await Promise.all([1, 2, 3].map(() => runExpiryAt(server, MIDNIGHT)));
  await runExpiryAt(server, MIDNIGHT);
  expect(await listDebits(server)).toMatchObject([{amount: -120}]);
});

test('a late run keeps the points of the new year', async ({server}) => {
  server.clock.setTime(LAST_INSTANT);
  const walker = await server.createWalker();
  await grantPoints(server, walker.id, 120);
  server.clock.setTime(MIDNIGHT);
  await grantPoints(server, walker.id, 5);
  await runExpiryAt(server, '2027-04-03T09:00:00+09:00');
  expect(await walker.api.points.getSummary()).toMatchObject({balance: 5});
});

test('catches up several years, each with its own entry', async ({
  server,
  walker,
}) => {
  await grantPoints(server, walker.id, 120);
  server.clock.setTime('2028-06-01T12:00:00+09:00');
  await grantPoints(server, walker.id, 30);
  await runExpiryAt(server, '2030-04-01T00:00:00+09:00');
  expect(await listDebits(server)).toMatchObject([
    {amount: -120, fiscalYear: 2026},
    {amount: -30, fiscalYear: 2028},
  ]);
});

test('marks finished years that had no balances', async ({server}) => {
  await runExpiryAt(server, '2029-04-01T00:00:00+09:00');
  const years = await server.db
    .selectFrom('closedFiscalYears')
    .selectAll()
    .orderBy('fiscalYear')
    .execute();
  expect(years).toMatchObject(
    [2026, 2027, 2028].map(fiscalYear => ({
      fiscalYear,
      expiryCompletedAt: server.clock.now(),
    })),
  );
});

test('a standing donation replaces the expiry and is booked to the old year', async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await grantPoints(server, walker.id, 250);
  await enableStandingDonation(server, walker, school.id);
  await runExpiryAt(server, MIDNIGHT);

  expect(await listDebits(server)).toEqual([
    {
      kind: 'donation',
      amount: -250,
      fiscalYear: 2026,
      date: '2027-03-31',
      label: school.name,
    },
  ]);
  expect(await listDonations(server)).toMatchObject([
    {
      walkerId: walker.id,
      schoolId: school.id,
      points: 250,
      ticketsIssued: 2,
      fiscalYear: 2026,
      isStanding: true,
    },
  ]);
});

test('a standing donation to a closed school goes to no school', async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db, {isActive: false});
  await grantPoints(server, walker.id, 250);
  await enableStandingDonation(server, walker, school.id);
  await runExpiryAt(server, MIDNIGHT);
  expect(await listDonations(server)).toMatchObject([
    {schoolId: null, points: 250},
  ]);
});

test('a standing donation enabled at midnight does not apply to the old year', async ({
  server,
  walker,
}) => {
  await grantPoints(server, walker.id, 250);
  server.clock.setTime(MIDNIGHT);
  await enableStandingDonation(server, walker);
  await runExpiryAt(server, '2027-04-01T03:00:00+09:00');
  expect(await listDebits(server)).toMatchObject([{kind: 'expiry'}]);
});

test('endPastYearsOfWalker clears only the past years of that walker', async ({
  server,
  walker,
}) => {
  const otherWalker = await server.createWalker();
  await grantPoints(server, otherWalker.id, 70);
  await grantPoints(server, walker.id, 250);
  await enableStandingDonation(server, walker);
  server.clock.setTime(MIDNIGHT);
  await grantPoints(server, walker.id, 5);

  await server.db.transaction().execute(async trx => {
    await lockWalker(trx, walker.id);
    await endPastYearsOfWalker(trx, walker.id, server.clock.now());
  });

  expect(await listDebits(server)).toMatchObject([
    {kind: 'donation', amount: -250, fiscalYear: 2026},
  ]);
});
