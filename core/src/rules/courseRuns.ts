import {HOUR_MS, MINUTE_MS} from './calendar';

export const MAX_RUN_HOURS = 12;
export const MAX_RUN_DURATION_MS = MAX_RUN_HOURS * HOUR_MS;

/** The phone converts its times to the server's clock, with an error of up to one request's duration. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

const WALKING_METERS_PER_MINUTE = 60;
const DURATION_STEP_MINUTES = 5;

/** At an unhurried pace, rounded up to five minutes. */
export function estimateWalkingMinutes(lengthM: number): number {
  const minutes = lengthM / WALKING_METERS_PER_MINUTE;
  return Math.ceil(minutes / DURATION_STEP_MINUTES) * DURATION_STEP_MINUTES;
}

export function isRunExpired(startedAt: Date, now: Date): boolean {
  return now.getTime() - startedAt.getTime() >= MAX_RUN_DURATION_MS;
}

/** True when a checkpoint passed at `passedAt` belongs to the run, however much later `now` is. */
export function isTimedWithinRun(
  passedAt: Date,
  run: {startedAt: Date; endedAt: Date | null},
  now: Date,
): boolean {
  const startMs = run.startedAt.getTime();
  const latestMs = Math.min(startMs + MAX_RUN_DURATION_MS, now.getTime());
  return (
    passedAt.getTime() >= startMs - CLOCK_TOLERANCE_MS &&
    passedAt.getTime() <= latestMs + CLOCK_TOLERANCE_MS &&
    (run.endedAt === null || passedAt < run.endedAt)
  );
}
