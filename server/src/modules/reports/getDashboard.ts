import type {
  Dashboard,
  DashboardQuery,
} from '@michikusa/core/contract/staff/reports';
import {
  addDays,
  getFiscalYear,
  getMonthFirstDate,
  toJapanDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {suppressCount} from '@michikusa/core/rules/suppression';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';
import {listAreas} from '../city/queries';
import {selectSnapshots} from './figures/snapshots';
import {
  buildMonthlyPointTable,
  buildSchoolTable,
  buildYearlyPointTable,
  getYearTotals,
} from './tables/pointTables';
import {getMonthActivity, type ReportSource} from './tables/reportSource';
import {
  buildAgeBandTable,
  buildAreaTable,
  buildMonthlyStepTable,
  getAverageSteps,
} from './tables/stepTables';
import {buildCourseTable, buildEventTable} from './tables/takeUpTables';
import {REPORT_TEXTS} from './tables/texts';
import {
  buildActiveWalkerTable,
  buildRetentionTable,
  buildSignUpTable,
  getRegisteredCount,
} from './tables/walkerTables';

async function loadSource(
  db: Database,
  query: DashboardQuery,
  now: Date,
): Promise<ReportSource | null> {
  const months = await selectSnapshots(db, 'month')
    .where('key', '<=', toJapanDate(now))
    .execute();
  const latestMonth = months.at(-1);
  if (!latestMonth) {
    return null;
  }
  const findMonth = (date: IsoDate) =>
    months.find(({key}) => key === getMonthFirstDate(date));
  const lastWholeDate = addDays(toJapanDate(latestMonth.computedAt), -1);
  const selectedMonth = query.month
    ? requireFound(findMonth(query.month), `A report for month ${query.month}`)
    : (findMonth(lastWholeDate) ?? latestMonth);

  const years = await selectSnapshots(db, 'fiscalYear').execute();
  const yearKey = String(getFiscalYear(selectedMonth.key));
  return {
    texts: REPORT_TEXTS[query.language],
    areas: await listAreas(db),
    months,
    years,
    latestMonth,
    selectedMonth,
    selectedYear: requireFound(
      years.find(({key}) => key === yearKey),
      `A report for fiscal year ${yearKey}`,
    ),
  };
}

/** Reads only snapshots, so its cost does not grow with the walker count. Null before the first computation. */
export async function getDashboard(
  db: Database,
  query: DashboardQuery,
  now: Date,
): Promise<Dashboard | null> {
  const source = await loadSource(db, query, now);
  if (!source) {
    return null;
  }
  const activity = getMonthActivity(source.selectedMonth);
  return {
    computedAt: source.latestMonth.computedAt.toISOString(),
    month: source.selectedMonth.key,
    availableMonths: source.months.map(({key}) => key).toReversed(),
    totals: {
      registeredWalkers: getRegisteredCount(source),
      activeWalkers: suppressCount(activity.personCount),
      averageSteps: getAverageSteps(activity),
      donatedPoints: getYearTotals(source, source.selectedYear).donated,
    },
    reports: {
      signUps: buildSignUpTable(source),
      activeWalkers: buildActiveWalkerTable(source),
      retention: buildRetentionTable(source),
      stepsByMonth: buildMonthlyStepTable(source),
      stepsByAgeBand: buildAgeBandTable(source),
      stepsByArea: buildAreaTable(source),
      pointsByMonth: buildMonthlyPointTable(source),
      pointsByYear: buildYearlyPointTable(source),
      donationsBySchool: buildSchoolTable(source),
      courses: buildCourseTable(source),
      events: buildEventTable(source),
    },
  };
}
