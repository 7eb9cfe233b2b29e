import {randomUUID} from 'node:crypto';
import {listDates} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {FISCAL_YEAR_CLOSED_SQLSTATE} from '../../server/src/ledger/postings';
import {createDonation} from '../../server/src/modules/donations/createDonation';
import {syncSteps} from '../../server/src/modules/steps/syncSteps';
import {
  endPastYears,
  EXPIRY_BATCH_SIZE,
} from '../../server/src/modules/yearEnd/endPastYears';
import {createManualClock} from '../fakes/manualClock';
import {lockRows} from '../support/concurrency';
import {insertWalkers} from '../support/rankingRecords';
import {grantPoints} from '../support/records';
import {test} from '../support/serverTest';

const LAST_SECOND = '2027-03-31T23:59:59+09:00';
const MIDNIGHT = '2027-04-01T00:00:00+09:00';
const OLD_YEAR = 2026;

async function insertWalkersWithPoints(server, walkerCount) {
  const walkerIds = await insertWalkers(server, Array(walkerCount).fill({}));
  await Promise.all(walkerIds.map(id => grantPoints(server, id, 120)));
  return walkerIds;
}

/** Each balance of `fiscalYear` beside the sum of its ledger entries. */
async function listBalances({context}, fiscalYear) {
  const {rows} = await context.pool.query(
    `select balance, sum(amount) as "ledgerSum"
    from point_balances full join ledger_entries using (walker_id, fiscal_year)
    where fiscal_year = $1 group by walker_id, balance`,
    [fiscalYear],
  );
  return rows;
}

function findOldYear({db}) {
  return db
    .selectFrom('closedFiscalYears')
    .selectAll()
    .where('fiscalYear', '=', OLD_YEAR)
    .executeTakeFirst();
}

/** A second server whose clock has not reached midnight. */
function createLaggingContext({context}) {
  return {...context, clock: createManualClock(LAST_SECOND)};
}

function syncFullDay(context, walkerId, date) {
  return syncSteps(context, walkerId, [{date, steps: 8000}]);
}

function donatePoints(context, walkerId, points) {
  return createDonation(context, walkerId, {
    id: randomUUID(),
    schoolId: null,
    points,
  });
}

function assertYearEndRefusal(error) {
  expect([FISCAL_YEAR_CLOSED_SQLSTATE, 'insufficient_points']).toContain(
    error.code,
  );
}

test('a server whose clock lags cannot add points to a closed year', async ({
  server,
  walker,
}) => {
  server.clock.setTime(MIDNIGHT);
  await endPastYears(server.context);
  await expect(
    syncFullDay(createLaggingContext(server), walker.id, '2027-03-31'),
  ).rejects.toMatchObject({code: FISCAL_YEAR_CLOSED_SQLSTATE});
});

test('an interrupted run keeps its finished batches, and the next run completes the year', async ({
  server,
}) => {
  const walkerIds = await insertWalkersWithPoints(
    server,
    EXPIRY_BATCH_SIZE + 5,
  );
  const lastWalkerId = walkerIds.toSorted().at(-1);
  server.clock.setTime(MIDNIGHT);

  const lock = await lockRows(
    server.databaseUrl,
    `walkers where id = '${lastWalkerId}'`,
  );
  const run = endPastYears(server.context);
  await lock.waitForBlockedQuery();
  await Promise.all([
    expect(run).rejects.toThrow(),
    lock.terminateBlockedConnections(),
  ]);
  await lock.release();

  const balances = await listBalances(server, OLD_YEAR);
  expect(balances.filter(({balance}) => balance > 0)).toHaveLength(5);
  expect(await findOldYear(server)).toMatchObject({expiryCompletedAt: null});

  await endPastYears(server.context);
  expect(await listBalances(server, OLD_YEAR)).toEqual(
    walkerIds.map(() => ({balance: 0, ledgerSum: 0})),
  );
  expect(await findOldYear(server)).toMatchObject({
    expiryCompletedAt: server.clock.now(),
  });
});

test('syncs and donations racing across midnight leave 0 in the old year and lose no new point', async ({
  server,
}) => {
  const walkerIds = await insertWalkersWithPoints(server, 12);
  await server.db
    .insertInto('standingDonations')
    .values(
      walkerIds
        .slice(0, 4)
        .map(walkerId => ({walkerId, createdAt: server.clock.now()})),
    )
    .execute();
  const laggingContext = createLaggingContext(server);
  server.clock.setTime(MIDNIGHT);

  async function useOldYear(walkerId) {
    for (const date of listDates('2027-03-12', '2027-03-31')) {
      await syncFullDay(laggingContext, walkerId, date).catch(
        assertYearEndRefusal,
      );
      await donatePoints(laggingContext, walkerId, 7).catch(
        assertYearEndRefusal,
      );
    }
  }
  async function useNewYear(walkerId) {
    await syncFullDay(server.context, walkerId, '2027-04-01');
    for (let donationCount = 0; donationCount < 15; donationCount++) {
      await donatePoints(server.context, walkerId, 1);
    }
  }
  await Promise.all([
    ...walkerIds.map(useOldYear),
    ...walkerIds.map(useNewYear),
    endPastYears(server.context),
    endPastYears(server.context),
  ]);

  expect(await listBalances(server, OLD_YEAR)).toEqual(
    walkerIds.map(() => ({balance: 0, ledgerSum: 0})),
  );
  expect(await listBalances(server, OLD_YEAR + 1)).toEqual(
    walkerIds.map(() => ({balance: 5, ledgerSum: 5})),
  );
});
