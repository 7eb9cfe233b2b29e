import {EventEmitter} from 'node:events';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type {ServerContext} from '../context';
import {superviseService} from '../superviseService';
import {JOBS} from '.';
import type {JobDefinition} from './job';
import {registerJobRecovery} from './recovery';

// Expiry and the rankings start on the same tick; a third worker keeps short jobs from waiting for them.
const JOB_CONCURRENCY = 3;
const BACKFILL_PERIOD_MS = 30 * DAY_MS;

function buildCronItems(jobs: JobDefinition[]): CronItem[] {
  return jobs.flatMap(({name, schedule}) =>
    // The job key keeps at most one run waiting, however many ticks were missed.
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

export function buildRunnerOptions(context: ServerContext, jobs = JOBS) {
  const taskList: TaskList = Object.fromEntries(
    jobs.map(job => [job.name, payload => job.run(context, payload)]),
  );
  const logger = new Logger(
    () => (level, message) =>
      context.logger[level === 'warning' ? 'warn' : level](message),
  );
  return {pgPool: context.pool, taskList, logger, noHandleSignals: true};
}

export function startJobRunner(
  context: ServerContext,
  jobs = JOBS,
): Promise<Runner> {
  const events: WorkerEvents = new EventEmitter();
  registerJobRecovery(events, context);
  return run({
    ...buildRunnerOptions(context, jobs),
    events,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(buildCronItems(jobs)),
    // Without batching, a job that ends during a database outage crashes the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
  });
}

/** graphile-worker stops for good when it cannot record a job's result during a database outage. */
export function superviseJobRunner(
  context: ServerContext,
  stopSignal: Promise<void>,
): Promise<void> {
  return superviseService({
    name: 'Job runner',
    startService: () => startJobRunner(context),
    stopSignal,
    logger: context.logger,
  });
}
