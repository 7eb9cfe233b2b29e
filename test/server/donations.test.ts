import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {expect} from 'vitest';
import {countOutcomes, lockRows, startRequests} from '../support/concurrency';
import {donatePoints} from '../support/givingRecords';
import {grantPoints, insertSchool} from '../support/records';
import {test as serverTest} from '../support/serverTest';

const INITIAL_BALANCE = 350;
const FISCAL_YEAR_LAST_INSTANT = '2027-03-31T23:59:59.999+09:00';
const NEXT_FISCAL_YEAR_START = '2027-04-01T00:00:00+09:00';

async function createDonor(server) {
  const donor = await server.createWalker();
  await grantPoints(server, donor.id, INITIAL_BALANCE);
  return donor;
}

function listDonations({db}) {
  return db.selectFrom('donations').selectAll().execute();
}

const test = serverTest.extend({
  donor: async ({server}, provide) => provide(await createDonor(server)),
});

test('donating 250 of 350 points leaves 100 and issues 2 tickets', async ({
  donor,
}) => {
  expect(await donatePoints(donor, 250)).toMatchObject({
    balance: 100,
    ticketsIssued: 2,
  });
  expect(await donor.api.points.getSummary()).toMatchObject({
    balance: 100,
    tickets: 2,
  });
});

test('the ledger names the chosen school', async ({server, donor}) => {
  const school = await insertSchool(server.db);
  await donatePoints(donor, 250, {schoolId: school.id});
  const {entries} = await donor.api.points.listLedgerEntries();
  expect(entries[0]).toMatchObject({
    kind: 'donation',
    amount: -250,
    label: school.name,
  });
});

test('tickets round down per donation', async ({donor}) => {
  await donatePoints(donor, 199);
  await donatePoints(donor, 151);
  expect(await donor.api.points.getSummary()).toMatchObject({
    balance: 0,
    tickets: 2,
  });
});

test('an overdraw is refused with the balance', async ({server, donor}) => {
  await expect(donatePoints(donor, INITIAL_BALANCE + 1)).rejects.toMatchObject({
    code: 'insufficient_points',
    details: {balance: INITIAL_BALANCE},
  });
  expect(await listDonations(server)).toEqual([]);
});

test('an amount that is not a positive integer is refused', async ({donor}) => {
  const amounts = [0, -100, 1.5, '100', null, 2 ** 31];
  expect(
    await countOutcomes(amounts.map(points => donatePoints(donor, points))),
  ).toEqual({invalid_request: amounts.length});
});

test('an inactive or unknown school is refused', async ({server, donor}) => {
  const school = await insertSchool(server.db, {isActive: false});
  const requests = [school.id, randomUUID()].map(schoolId =>
    donatePoints(donor, 100, {schoolId}),
  );
  expect(await countOutcomes(requests)).toEqual({school_unavailable: 2});
});

test('a repeated id gives the first reply, whatever has changed since', async ({
  server,
  donor,
}) => {
  const school = await insertSchool(server.db);
  const request = {id: randomUUID(), schoolId: school.id};
  const receipt = await donatePoints(donor, 250, request);
  await donatePoints(donor, 100);
  await server.db.updateTable('schools').set({isActive: false}).execute();
  server.clock.setTime(NEXT_FISCAL_YEAR_START);
  expect(await donatePoints(donor, 250, request)).toEqual(receipt);
});

test('an id in upper case is the same id', async ({donor}) => {
  const receipt = await donatePoints(donor, 100);
  expect(
    await donatePoints(donor, 100, {id: receipt.id.toUpperCase()}),
  ).toEqual(receipt);
});

test('a repeated id with another body is refused', async ({server, donor}) => {
  const school = await insertSchool(server.db);
  const {id} = await donatePoints(donor, 100);
  const requests = [
    donatePoints(donor, 101, {id}),
    donatePoints(donor, 100, {id, schoolId: school.id}),
  ];
  expect(await countOutcomes(requests)).toEqual({request_id_reused: 2});
});

test('racing retries donate once and get the same reply', async ({
  server,
  donor,
}) => {
  const id = randomUUID();
  const receipts = await Promise.all(
    startRequests(20, () => donatePoints(donor, 100, {id})),
  );
  expect(receipts).toEqual(
    Array(20).fill({
      id,
      schoolId: null,
      points: 100,
      ticketsIssued: 1,
      balance: 250,
    }),
  );
  expect(await listDonations(server)).toHaveLength(1);
});

test('of walkers racing with one id, only one is charged', async ({server}) => {
  const donors = await Promise.all(startRequests(4, () => createDonor(server)));
  const id = randomUUID();
  expect(
    await countOutcomes(donors.map(donor => donatePoints(donor, 100, {id}))),
  ).toEqual({ok: 1, request_id_reused: 3});
  const summaries = await Promise.all(
    donors.map(donor => donor.api.points.getSummary()),
  );
  expect(summaries.map(summary => summary.balance).sort()).toEqual([
    250, 350, 350, 350,
  ]);
});

test('racing donations never overdraw', async ({donor}) => {
  expect(
    await countOutcomes(startRequests(60, () => donatePoints(donor, 100))),
  ).toEqual({ok: 3, insufficient_points: 57});
  expect(await donor.api.points.getSummary()).toMatchObject({
    balance: 50,
    tickets: 3,
  });
});

test('a donation in the last millisecond of 31 March is booked to the old year', async ({
  server,
  donor,
}) => {
  server.clock.setTime(FISCAL_YEAR_LAST_INSTANT);
  await donatePoints(donor, 100);
  expect(await listDonations(server)).toMatchObject([{fiscalYear: 2026}]);
});

test("last year's points cannot be donated on 1 April, before expiry has run", async ({
  server,
  donor,
}) => {
  server.clock.setTime(NEXT_FISCAL_YEAR_START);
  await expect(donatePoints(donor, 1)).rejects.toMatchObject({
    code: 'insufficient_points',
    details: {balance: 0},
  });
});

test("a donation that waits for a lock past midnight spends none of last year's points", async ({
  server,
  donor,
}) => {
  server.clock.setTime(FISCAL_YEAR_LAST_INSTANT);
  const lock = await lockRows(server.databaseUrl, 'walkers');
  const outcomes = countOutcomes([donatePoints(donor, 100)]);
  await lock.waitForBlockedQuery();
  server.clock.setTime(NEXT_FISCAL_YEAR_START);
  await lock.release();
  expect(await outcomes).toEqual({insufficient_points: 1});
});

test('a server whose clock is behind cannot spend from a closed year', async ({
  server,
  donor,
}) => {
  server.clock.setTime(FISCAL_YEAR_LAST_INSTANT);
  await sql`select close_fiscal_year(2026, ${NEXT_FISCAL_YEAR_START})`.execute(
    server.db,
  );
  await expect(donatePoints(donor, 100)).rejects.toMatchObject({
    code: 'fiscal_year_closed',
  });
});
