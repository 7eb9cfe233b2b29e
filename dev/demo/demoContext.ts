import {
  addDays,
  addMilliseconds,
  getDayStart,
  HOUR_MS,
  toJapanDate,
} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../server/src/context';

export interface DemoContext extends ServerContext {
  areaIds: string[];
  schoolIds: string[];
  /** The test logins come first, in the order of `WALKER_LOGINS`. */
  walkerIds: string[];
}

/** `hour` o'clock in Japan, `dayOffset` days from today. */
export function getRelativeTime(
  {clock}: ServerContext,
  dayOffset: number,
  hour = 10,
): Date {
  return addMilliseconds(
    getDayStart(addDays(toJapanDate(clock.now()), dayOffset)),
    hour * HOUR_MS,
  );
}

/** The same context with its clock fixed at `time`, for writing history through the server's own logic. */
export function fixClock<Context extends ServerContext>(
  context: Context,
  time: Date,
): Context {
  return {...context, clock: {now: () => time}};
}
