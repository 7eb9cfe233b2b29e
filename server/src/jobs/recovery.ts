import type {WorkerEvents} from 'graphile-worker';
import {sql} from 'kysely';
import type {ServerContext} from '../context';
import type {Database} from '../db/database';
import {describeError} from '../http/requestLog';

const HEARTBEAT_INTERVAL_MS = 4000;
// By the database's clock, which also sets a job's locked_at.
const HEARTBEAT_CUTOFF = sql<Date>`now() - interval '20 seconds'`;

async function sendHeartbeat(db: Database, runnerId: string): Promise<void> {
  const sentAt = sql<Date>`now()`;
  await db
    .insertInto('jobHeartbeats')
    .values({runnerId, sentAt})
    .onConflict(conflict => conflict.column('runnerId').doUpdateSet({sentAt}))
    .execute();
}

/** Requeues the jobs of every runner that has neither sent a heartbeat nor taken a job since the cutoff. */
export async function unlockAbandonedJobs(db: Database): Promise<void> {
  await db
    .deleteFrom('jobHeartbeats')
    .where('sentAt', '<', HEARTBEAT_CUTOFF)
    .execute();
  await sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null and locked_by not in (select runner_id from job_heartbeats)
    group by locked_by
    having max(locked_at) < ${HEARTBEAT_CUTOFF}
  `.execute(db);
}

/** Resumes a crashed server's jobs within half a minute. graphile-worker alone keeps them locked for 4 hours. */
export function registerJobRecovery(
  events: WorkerEvents,
  {db, logger}: ServerContext,
): void {
  let runningJobCount = 0;
  events.on('job:start', () => runningJobCount++);
  events.on('job:complete', () => runningJobCount--);

  async function maintainLocks(runnerId: string): Promise<void> {
    // An idle runner sends none, which frees a job that it locked just as its connection was lost.
    if (runningJobCount > 0) {
      await sendHeartbeat(db, runnerId);
    }
    await unlockAbandonedJobs(db);
  }

  events.once('pool:create', ({workerPool}) => {
    const timer = setInterval(() => {
      maintainLocks(workerPool.id).catch((error: Error) =>
        logger.warn(describeError(error), 'Job heartbeat failed'),
      );
    }, HEARTBEAT_INTERVAL_MS);
    const stopTimer = () => clearInterval(timer);
    workerPool.then(stopTimer, stopTimer);
  });
}
