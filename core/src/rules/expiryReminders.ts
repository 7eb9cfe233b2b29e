import {
  addMilliseconds,
  getDayStart,
  getMonthFirstDate,
  addDays,
  HOUR_MS,
  type IsoDate,
} from './calendar';

const REMINDER_DAYS_OF_MARCH = [1, 24, 30];
const REMINDER_HOUR = 10;

/** The reminders still to come for points that expire after `expiresOn`, a 31 March. */
export function listExpiryReminderTimes(expiresOn: IsoDate, now: Date): Date[] {
  return REMINDER_DAYS_OF_MARCH.map(day =>
    addDays(getMonthFirstDate(expiresOn), day - 1),
  )
    .map(date => addMilliseconds(getDayStart(date), REMINDER_HOUR * HOUR_MS))
    .filter(time => time > now);
}
