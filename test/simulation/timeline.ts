import {
  addMilliseconds,
  DAY_MS,
  getDayStart,
  HOUR_MS,
  listDates,
} from '@michikusa/core/rules/calendar';

/** Two year ends, and the leap year between them. */
export const DATES = listDates('2027-03-15', '2028-04-20');

function listTimesOfDayMs(date, random) {
  if (date.endsWith('03-31')) {
    return [DAY_MS - 1];
  }
  const daytimeMs = (random.drawInteger(5, 22) + 0.5) * HOUR_MS;
  return date.endsWith('04-01') ? [0, daytimeMs] : [daytimeMs];
}

/** The clock stands still during a tick. The year's last and first milliseconds each have one. */
export function listTicks(random) {
  return DATES.flatMap((date, dayIndex) =>
    listTimesOfDayMs(date, random).map(timeOfDayMs => ({
      date,
      dayIndex,
      time: addMilliseconds(getDayStart(date), timeOfDayMs),
      isYearBoundary: timeOfDayMs === 0 || timeOfDayMs === DAY_MS - 1,
    })),
  );
}
