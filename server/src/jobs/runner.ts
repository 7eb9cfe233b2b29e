import {DAY_MS} from '@michikusa/core/rules/calendar';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type {ServerContext} from '../context';
import {JOBS} from '.';

const JOB_CONCURRENCY = 2;
const BACKFILL_PERIOD_MS = 30 * DAY_MS;

function buildCronItems(): CronItem[] {
  return JOBS.flatMap(({name, schedule}) =>
    // The job key folds several missed ticks into one run.
    schedule
      ? [
          {
            task: name,
            match: schedule,
            options: {backfillPeriod: BACKFILL_PERIOD_MS, jobKey: name},
          },
        ]
      : [],
  );
}

export function buildRunnerOptions(context: ServerContext) {
  const taskList: TaskList = Object.fromEntries(
    JOBS.map(job => [job.name, payload => job.run(context, payload)]),
  );
  const logger = new Logger(
    () => (level, message) =>
      context.logger[level === 'warning' ? 'warn' : level](message),
  );
  return {pgPool: context.pool, taskList, logger, noHandleSignals: true};
}

export function startJobRunner(context: ServerContext): Promise<Runner> {
  return run({
    ...buildRunnerOptions(context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(buildCronItems()),
  });
}
