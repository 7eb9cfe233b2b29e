import type {DateRange} from '@michikusa/core/contract/stepHistory';
import {
  addDays,
  getMonthFirstDate,
  getMonthLastDate,
  getWeekFirstDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';

export const BAR_UNITS = ['day', 'week', 'month'] as const;
export type BarUnit = (typeof BAR_UNITS)[number];

const DAYS_PER_WEEK = 7;
const BAR_COUNTS: Record<BarUnit, number> = {
  day: DAYS_PER_WEEK,
  week: 6,
  month: 6,
};

export interface HistoryPage extends DateRange {
  unit: BarUnit;
  /** One per bar, oldest first. */
  periods: DateRange[];
  /** The last date of the following page. */
  nextPageDate: IsoDate;
}

/** The period that lies `offset` bars from the last bar of the page of `date`. */
function getPeriod(unit: BarUnit, date: IsoDate, offset: number): DateRange {
  if (unit === 'month') {
    const firstDate = getMonthFirstDate(date, offset);
    return {firstDate, lastDate: getMonthLastDate(firstDate)};
  }
  const dayCount = unit === 'week' ? DAYS_PER_WEEK : 1;
  const sunday = addDays(getWeekFirstDate(date), DAYS_PER_WEEK - 1);
  const lastDate = addDays(sunday, offset * dayCount);
  return {firstDate: addDays(lastDate, 1 - dayCount), lastDate};
}

/** The page that ends with the week of `date`, or with its month for month bars. */
export function getHistoryPage(unit: BarUnit, date: IsoDate): HistoryPage {
  const firstOffset = 1 - BAR_COUNTS[unit];
  return {
    unit,
    firstDate: getPeriod(unit, date, firstOffset).firstDate,
    lastDate: getPeriod(unit, date, 0).lastDate,
    nextPageDate: getPeriod(unit, date, BAR_COUNTS[unit]).lastDate,
    periods: Array.from({length: BAR_COUNTS[unit]}, (_value, index) =>
      getPeriod(unit, date, firstOffset + index),
    ),
  };
}
