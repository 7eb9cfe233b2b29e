/** A Gregorian date in Japan time, formatted YYYY-MM-DD. Sorts as a string. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Japan has no daylight saving, so a fixed offset avoids Intl, which Hermes implements only in part.
export const JAPAN_OFFSET_MS = 9 * HOUR_MS;

export const FISCAL_YEAR_FIRST_MONTH = 4;

export function toJapanDate(instant: Date): IsoDate {
  return new Date(instant.getTime() + JAPAN_OFFSET_MS)
    .toISOString()
    .slice(0, 10);
}

/** The time of day in Japan, formatted HH:mm. */
export function toJapanTime(instant: Date): string {
  return new Date(instant.getTime() + JAPAN_OFFSET_MS)
    .toISOString()
    .slice(11, 16);
}

export function getDayStart(date: IsoDate): Date {
  return new Date(Date.parse(date) - JAPAN_OFFSET_MS);
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toJapanDate(addMilliseconds(getDayStart(date), dayCount * DAY_MS));
}

export function countDaysBetween(
  firstDate: IsoDate,
  lastDate: IsoDate,
): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}

/** Every date from `firstDate` to `lastDate`, both inclusive. */
export function listDates(firstDate: IsoDate, lastDate: IsoDate): IsoDate[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({length}, (_value, index) => addDays(firstDate, index));
}

/** `month` is 1 to 12; `weekday` is 0 for Monday to 6 for Sunday. */
export function getDateParts(date: IsoDate) {
  const utcMidnight = new Date(Date.parse(date));
  return {
    year: utcMidnight.getUTCFullYear(),
    month: utcMidnight.getUTCMonth() + 1,
    day: utcMidnight.getUTCDate(),
    weekday: (utcMidnight.getUTCDay() + 6) % 7,
  };
}

export function getWeekFirstDate(date: IsoDate): IsoDate {
  return addDays(date, -getDateParts(date).weekday);
}

export function getMonthFirstDate(date: IsoDate, monthOffset = 0): IsoDate {
  const {year, month} = getDateParts(date);
  return toJapanDate(new Date(Date.UTC(year, month - 1 + monthOffset, 1)));
}

export function getMonthLastDate(date: IsoDate): IsoDate {
  return addDays(getMonthFirstDate(date, 1), -1);
}

/** A fiscal year is named after the calendar year of its 1 April. */
export function getFiscalYear(date: IsoDate): number {
  const {year, month} = getDateParts(date);
  return month >= FISCAL_YEAR_FIRST_MONTH ? year : year - 1;
}

export function getFiscalYearAt(instant: Date): number {
  return getFiscalYear(toJapanDate(instant));
}

export function getFiscalYearFirstDate(fiscalYear: number): IsoDate {
  return `${fiscalYear}-04-01`;
}

export function getFiscalYearLastDate(fiscalYear: number): IsoDate {
  return `${fiscalYear + 1}-03-31`;
}

/** 00:00 on the next 1 April, the first instant outside `fiscalYear`. */
export function getFiscalYearEnd(fiscalYear: number): Date {
  return getDayStart(getFiscalYearFirstDate(fiscalYear + 1));
}

/** True throughout March, when walkers are warned that their points expire. */
export function isExpiryWarningPeriod(date: IsoDate): boolean {
  return getDateParts(date).month === FISCAL_YEAR_FIRST_MONTH - 1;
}
