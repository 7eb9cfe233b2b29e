import {
  addDays,
  getMonthFirstDate,
  getMonthLastDate,
  getWeekFirstDate,
  type IsoDate,
} from './calendar';

export const RANKING_PERIODS = ['week', 'month'] as const;
export type RankingPeriod = (typeof RANKING_PERIODS)[number];

export const RANKING_LIST_LENGTH = 100;

const YEARS_PER_AGE_BAND = 10;
/** A band is named by its decade. The youngest includes everyone under 20, and the oldest everyone from 80. */
export const YOUNGEST_AGE_BAND = 10;
export const OLDEST_AGE_BAND = 80;

export function getAgeBand(age: number): number {
  const decade = age - (age % YEARS_PER_AGE_BAND);
  return Math.min(Math.max(decade, YOUNGEST_AGE_BAND), OLDEST_AGE_BAND);
}

export function getPeriodDates(
  period: RankingPeriod,
  date: IsoDate,
): {firstDate: IsoDate; lastDate: IsoDate} {
  if (period === 'month') {
    return {
      firstDate: getMonthFirstDate(date),
      lastDate: getMonthLastDate(date),
    };
  }
  const firstDate = getWeekFirstDate(date);
  return {firstDate, lastDate: addDays(firstDate, 6)};
}
