import type {Forecast} from '@michikusa/core/contract/staff/settlement';
import {
  getFiscalYearFirstDate,
  getMonthFirstDate,
  getMonthLastDate,
  toJapanDate,
} from '@michikusa/core/rules/calendar';
import {
  convertPointsToYen,
  projectYearEndPoints,
} from '@michikusa/core/rules/settlement';
import type {ServerContext} from '../../context';
import {readSnapshot} from '../../db/readSnapshot';
import {selectDonationDate} from '../donations/selectDonationDate';
import {getPlanTerms} from './plans';
import {sumPoints, sumRemainingBalances} from './yearPoints';

const MONTHS_PER_YEAR = 12;

export function getForecast(
  {db, clock}: ServerContext,
  fiscalYear: number,
): Promise<Forecast> {
  const today = toJapanDate(clock.now());
  const elapsedMonths = Array.from({length: MONTHS_PER_YEAR}, (_value, index) =>
    getMonthFirstDate(getFiscalYearFirstDate(fiscalYear), index),
  ).filter(month => month <= today);

  return readSnapshot(db, async trx => {
    const {pointsPerYen, budgetYen} = await getPlanTerms(trx, fiscalYear);
    const {pendingDonations, pendingExpiryPoints} = await sumRemainingBalances(
      trx,
      fiscalYear,
    );
    const days = await trx
      .selectFrom('donations')
      .select(selectDonationDate(fiscalYear))
      .select(({fn}) => fn.sum<number>('points').as('points'))
      .where('fiscalYear', '=', fiscalYear)
      .groupBy('date')
      .execute();

    const toYen = (points: number) => convertPointsToYen(points, pointsPerYen);
    const donatedPoints = sumPoints(days);
    const committedPoints = donatedPoints + sumPoints(pendingDonations);
    return {
      pointsPerYen,
      budgetYen,
      donatedPoints,
      donatedYen: toYen(donatedPoints),
      committedYen: toYen(committedPoints),
      potentialYen: toYen(committedPoints + pendingExpiryPoints),
      projectedYen: toYen(
        projectYearEndPoints(committedPoints, fiscalYear, today),
      ),
      months: elapsedMonths.map(month => {
        const lastDate = getMonthLastDate(month);
        return {
          month,
          yen: toYen(sumPoints(days.filter(day => day.date <= lastDate))),
        };
      }),
    };
  });
}
