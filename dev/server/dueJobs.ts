import {CronExpressionParser} from 'cron-parser';
import {runOnce} from 'graphile-worker';
import type {ServerContext} from '../../server/src/context';
import {JOBS} from '../../server/src/jobs';
import {buildRunnerOptions} from '../../server/src/jobs/runner';

export function runQueuedJobs(context: ServerContext): Promise<void> {
  return runOnce(buildRunnerOptions(context));
}

/** Runs, once, each scheduled job with a tick since `previousTime`, and then whatever is queued. */
export async function runDueJobs(
  context: ServerContext,
  previousTime: Date,
): Promise<void> {
  for (const job of JOBS) {
    const nextTick =
      job.schedule &&
      CronExpressionParser.parse(job.schedule, {
        currentDate: previousTime,
        tz: 'UTC',
      })
        .next()
        .toDate();
    if (nextTick && nextTick <= context.clock.now()) {
      await job.run(context, {});
    }
  }
  await runQueuedJobs(context);
}
