import {DAY_MS, HOUR_MS} from '@michikusa/core/rules/calendar';
import {expect, onTestFinished, vi} from 'vitest';
import {runQueuedJobs} from '../../dev/server/dueJobs';
import {openDatabase} from '../../server/src/db/database';
import {JOBS} from '../../server/src/jobs';
import {enqueueJob} from '../../server/src/jobs/enqueueJob';
import {purgeExpiredJob} from '../../server/src/jobs/purgeExpired';
import {unlockAbandonedJobs} from '../../server/src/jobs/recovery';
import {startJobRunner} from '../../server/src/jobs/runner';
import {startRequests} from '../support/concurrency';
import {test} from '../support/serverTest';

const SERVER_COUNT = 3;
const POLL_OPTIONS = {timeout: 30_000};

function createRecordingJob(overrides = {}) {
  return {name: 'record_run', run: vi.fn(async () => undefined), ...overrides};
}

/** Starts one runner per server, each with its own pool. Returns a function that stops them. */
async function startRunners(server, jobs) {
  const databases = startRequests(SERVER_COUNT, () =>
    openDatabase(server.databaseUrl, server.context.logger, {max: 4}),
  );
  const runners = await Promise.all(
    databases.map(database =>
      startJobRunner({...server.context, ...database}, jobs),
    ),
  );
  onTestFinished(() => Promise.all(databases.map(({pool}) => pool.end())));
  return () => Promise.all(runners.map(runner => runner.stop()));
}

async function countRows({context}, table) {
  const {rows} = await context.pool.query(`select count(*) from ${table}`);
  return rows[0].count;
}

test('several servers run each queued job once', async ({server}) => {
  const job = createRecordingJob();
  const stopRunners = await startRunners(server, [job]);
  const indexes = [...Array(20).keys()];
  await Promise.all(indexes.map(index => enqueueJob(server.db, job, {index})));
  await expect
    .poll(() => countRows(server, 'graphile_worker.jobs'), POLL_OPTIONS)
    .toBe(0);
  await stopRunners();

  const runIndexes = job.run.mock.calls.map(([, payload]) => payload.index);
  expect(runIndexes.toSorted((first, second) => first - second)).toEqual(
    indexes,
  );
});

test('several servers make up a tick missed during downtime once', async ({
  server,
}) => {
  // graphile-worker schedules by the system clock. The next tick is 12 hours away, whenever the test runs.
  const missedTick = new Date(Date.now() - 12 * HOUR_MS);
  const job = createRecordingJob({
    schedule: `${missedTick.getUTCMinutes()} ${missedTick.getUTCHours()} * * *`,
  });
  await server.context.pool.query(
    'insert into graphile_worker._private_known_crontabs (identifier, known_since) values ($1, $2)',
    [job.name, new Date(Date.now() - DAY_MS)],
  );

  const stopRunners = await startRunners(server, [job]);
  await expect.poll(() => job.run, POLL_OPTIONS).toHaveBeenCalled();
  await stopRunners();
  await runQueuedJobs(server.context, [job]);

  expect(job.run).toHaveBeenCalledOnce();
});

test('the runner registers the schedule of every scheduled job', async ({
  server,
}) => {
  const stopRunners = await startRunners(
    server,
    JOBS.map(({name, schedule}) => createRecordingJob({name, schedule})),
  );
  await expect
    .poll(
      () => countRows(server, 'graphile_worker._private_known_crontabs'),
      POLL_OPTIONS,
    )
    .toBe(JOBS.filter(job => job.schedule).length);
  await stopRunners();
});

test('a job enqueued in a transaction that rolls back never runs', async ({
  server,
}) => {
  const job = createRecordingJob();
  const trx = await server.db.startTransaction().execute();
  await enqueueJob(trx, job);
  await trx.rollback().execute();
  await runQueuedJobs(server.context, [job]);
  expect(job.run).not.toHaveBeenCalled();
});

test('a job that throws stays queued for a retry', async ({server}) => {
  server.context.logger.level = 'silent';
  const job = createRecordingJob({
    run: () => Promise.reject(new Error('Test failure')),
  });
  await enqueueJob(server.db, job);
  await runQueuedJobs(server.context, [job]);
  await expect
    .poll(
      () =>
        countRows(
          server,
          "graphile_worker.jobs where last_error = 'Test failure' and attempts < max_attempts",
        ),
      POLL_OPTIONS,
    )
    .toBe(1);
});

test('a long job stays locked while its server sends heartbeats', async ({
  server,
}) => {
  let finishJob;
  const job = createRecordingJob({
    run: () => new Promise(resolve => (finishJob = resolve)),
  });
  const stopRunners = await startRunners(server, [job]);
  await enqueueJob(server.db, job);
  await expect
    .poll(() => countRows(server, 'job_heartbeats'), POLL_OPTIONS)
    .toBe(1);
  await server.context.pool.query(
    "update graphile_worker._private_jobs set locked_at = now() - interval '1 hour'",
  );

  await unlockAbandonedJobs(server.db);
  const lockedCount = await countRows(
    server,
    'graphile_worker.jobs where locked_by is not null and attempts = 1',
  );
  finishJob();
  await stopRunners();

  expect(lockedCount).toBe(1);
});

test('the purge deletes an expired code and keeps a valid session', async ({
  server,
  walker,
}) => {
  await server.anonymous.api.signIn.requestCode({
    body: {contact: 'other@example.com'},
  });
  server.clock.advanceTime(HOUR_MS);
  await purgeExpiredJob.run(server.context);
  expect(await countRows(server, 'sign_in_codes')).toBe(0);
  expect(await walker.api.profile.getAccount()).toMatchObject({id: walker.id});
});

test('the purge deletes expired sessions and rate limits', async ({server}) => {
  await server.createWalker();
  await server.createStaff();
  server.clock.advanceTime(3650 * DAY_MS);
  await purgeExpiredJob.run(server.context);
  for (const table of ['sessions', 'staff_sessions', 'rate_limits']) {
    expect(await countRows(server, table), table).toBe(0);
  }
});
