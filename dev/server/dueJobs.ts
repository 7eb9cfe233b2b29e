import {CronExpressionParser} from 'cron-parser';
import {runOnce} from 'graphile-worker';
import type {ServerContext} from '../../server/src/context';
import {JOBS} from '../../server/src/jobs';
import {buildRunnerOptions} from '../../server/src/jobs/runner';

export function runQueuedJobs(
  context: ServerContext,
  jobs = JOBS,
): Promise<void> {
  return runOnce(buildRunnerOptions(context, jobs));
}

function hasTickBetween(
  schedule: string,
  firstTime: Date,
  secondTime: Date,
): boolean {
  const times = [firstTime.getTime(), secondTime.getTime()];
  const ticks = CronExpressionParser.parse(schedule, {
    currentDate: new Date(Math.min(...times)),
    tz: 'UTC',
  });
  return ticks.next().getTime() <= Math.max(...times);
}

/**
 * Runs, once, each scheduled job with a tick between `previousTime` and now, and then whatever
 * is queued. A move backwards counts too, so that the rankings match the new date.
 */
export async function runDueJobs(
  context: ServerContext,
  previousTime: Date,
  jobs = JOBS,
): Promise<void> {
  for (const job of jobs) {
    if (
      job.schedule &&
      hasTickBetween(job.schedule, previousTime, context.clock.now())
    ) {
      await job.run(context, {});
    }
  }
  await runQueuedJobs(context, jobs);
}
