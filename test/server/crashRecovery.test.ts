import {rm} from 'node:fs/promises';
import {
  getDayStart,
  getFiscalYearAt,
  getFiscalYearFirstDate,
  toJapanDate,
} from '@michikusa/core/rules/calendar';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {runMaintenanceQuery} from '../../dev/database/databases';
import {enqueueJob} from '../../server/src/jobs/enqueueJob';
import {expirePointsJob} from '../../server/src/modules/yearEnd/jobs';
import {EXPIRY_BATCH_SIZE} from '../../server/src/modules/yearEnd/endPastYears';
import {lockRows, startRequests} from '../support/concurrency';
import {
  buildProductionServer,
  startServerProcess,
} from '../support/productionServer';
import {insertWalkers} from '../support/rankingRecords';
import {grantPoints} from '../support/records';
import {startTestServer} from '../support/serverTest';
import {startSmtpServer} from '../support/smtpServer';
import {DONATION_POINTS, startWalkerLoad} from '../support/walkerLoad';

const ACTIVE_WALKER_COUNT = 8;
const STARTING_BALANCE = 1_000_000;
const DAILY_STEP_POINTS = 20;
const STANDING_DONOR_COUNT = EXPIRY_BATCH_SIZE + 10;
const STANDING_POINTS = 30;
const POLL_OPTIONS = {timeout: 90_000, interval: 200};

vi.setConfig({testTimeout: 180_000});

let build;

beforeAll(async () => {
  build = await buildProductionServer();
});
afterAll(() => rm(build.directory, {recursive: true}));

/** Walkers with points left from last year, which the expiry job donates in two batches. Returns their ids in its order. */
async function insertStandingDonors(server) {
  // The server processes run on the system clock.
  const now = new Date();
  const lastYearStart = getDayStart(
    getFiscalYearFirstDate(getFiscalYearAt(now) - 1),
  );
  server.clock.setTime(lastYearStart);
  const ids = await insertWalkers(server, Array(STANDING_DONOR_COUNT).fill({}));
  await Promise.all(ids.map(id => grantPoints(server, id, STANDING_POINTS)));
  await server.db
    .insertInto('standingDonations')
    .values(ids.map(walkerId => ({walkerId, createdAt: lastYearStart})))
    .execute();
  server.clock.setTime(now);
  return ids.sort();
}

/** Two server processes under load. Row locks suspend the first inside a donation and inside the expiry job's second batch. */
async function startBusyServers() {
  const server = await startTestServer();
  const donorIds = await insertStandingDonors(server);
  const walkers = await Promise.all(
    startRequests(ACTIVE_WALKER_COUNT, () => server.createWalker()),
  );
  await Promise.all(
    walkers.map(({id}) => grantPoints(server, id, STARTING_BALANCE)),
  );
  const jobLock = await lockRows(
    server.databaseUrl,
    `point_balances where walker_id = '${donorIds.at(-1)}'`,
  );
  const requestLock = await lockRows(
    server.databaseUrl,
    `point_balances where walker_id = '${walkers[0].id}'`,
  );

  const smtpServer = await startSmtpServer();
  const startProcess = () =>
    startServerProcess(build.directory, server.databaseUrl, smtpServer.port);
  await enqueueJob(server.db, expirePointsJob);
  const first = await startProcess();
  await jobLock.waitForBlockedQuery();
  const second = await startProcess();
  const load = startWalkerLoad(
    [first.url, second.url],
    walkers,
    toJapanDate(server.clock.now()),
  );
  await requestLock.waitForBlockedQuery();
  await load.waitForProgress(first.url);

  return {
    ...load,
    pool: server.context.pool,
    databaseName: new URL(server.databaseUrl).pathname.slice(1),
    first,
    second,
    releaseLocks: () => Promise.all([jobLock.release(), requestLock.release()]),
  };
}

function waitForRecordedFailure(pool) {
  return vi.waitUntil(async () => {
    const {rowCount} = await pool.query(
      'select from graphile_worker.jobs where last_error is not null',
    );
    return rowCount > 0;
  }, POLL_OPTIONS);
}

async function expectRequestsAppliedOnce(pool, acknowledgements) {
  for (const {walkerId, receipts, steps} of acknowledgements) {
    const {rows} = await pool.query(
      `select
        (select balance from point_balances where walker_id = $1),
        (select sum(amount) from ledger_entries where walker_id = $1) as "ledgerSum",
        (select steps from daily_steps where walker_id = $1),
        (select json_object_agg(id, balance_after) from donations where walker_id = $1) as donations`,
      [walkerId],
    );
    const balance =
      STARTING_BALANCE + DAILY_STEP_POINTS - receipts.length * DONATION_POINTS;
    expect(rows[0]).toEqual({
      balance,
      ledgerSum: balance,
      steps,
      donations: Object.fromEntries(
        receipts.map(receipt => [receipt.id, receipt.balance]),
      ),
    });
  }
}

async function expectJobAppliedOnce(pool) {
  const findQueuedJobs = () =>
    pool.query('select from graphile_worker.jobs where task_identifier = $1', [
      expirePointsJob.name,
    ]);
  await expect.poll(findQueuedJobs, POLL_OPTIONS).toMatchObject({rowCount: 0});
  const {rows} = await pool.query(`
    select
      count(*) filter (where is_standing) as "donationCount",
      sum(points) filter (where is_standing) as points,
      sum(points) - (select sum(points) from donation_totals) as "schoolTotalDifference"
    from donations`);
  expect(rows[0]).toEqual({
    donationCount: STANDING_DONOR_COUNT,
    points: STANDING_DONOR_COUNT * STANDING_POINTS,
    schoolTotalDifference: 0,
  });
}

test("the surviving server completes a killed server's requests and job exactly once", async () => {
  const {pool, first, second, releaseLocks, waitForProgress, stopLoad} =
    await startBusyServers();

  first.child.kill('SIGKILL');
  await first.result;
  await releaseLocks();

  await waitForProgress(second.url);
  await expectRequestsAppliedOnce(pool, await stopLoad());
  await expectJobAppliedOnce(pool);
});

test('after a database outage both servers resume, and complete their requests and job exactly once', async () => {
  const {
    pool,
    databaseName,
    first,
    second,
    releaseLocks,
    waitForProgress,
    stopLoad,
  } = await startBusyServers();

  await runMaintenanceQuery(
    `alter database ${databaseName} allow_connections false`,
  );
  await runMaintenanceQuery(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name like 'michikusa%'",
    [databaseName],
  );
  await first.waitForOutput(/Failed task \d+ \(expire_points/);
  // The runner stops, unless a connection lived just long enough to record the failure.
  await Promise.any([
    first.waitForOutput(/Runner stopping/),
    waitForRecordedFailure(pool),
  ]);
  await second.waitForOutput(/Database unavailable/);
  await releaseLocks();
  await runMaintenanceQuery(
    `alter database ${databaseName} allow_connections true`,
  );

  await waitForProgress(first.url);
  await waitForProgress(second.url);
  await expectRequestsAppliedOnce(pool, await stopLoad());
  await expectJobAppliedOnce(pool);
});
