import {getMonthFirstDate} from '@michikusa/core/rules/calendar';
import type {Activity} from '../figures/monthFigures';
import type {Snapshot} from '../figures/snapshots';
import type {ReportTexts} from './texts';

const TREND_MONTH_COUNT = 12;

/** Everything that the dashboard's tables are built from. Snapshots are in ascending order. */
export interface ReportSource {
  texts: ReportTexts;
  areas: {id: string; name: string; nameEn: string | null}[];
  months: Snapshot<'month'>[];
  years: Snapshot<'fiscalYear'>[];
  latestMonth: Snapshot<'month'>;
  selectedMonth: Snapshot<'month'>;
  selectedYear: Snapshot<'fiscalYear'>;
}

/** The twelve months that end with the selected one. */
export function listTrendMonths({months, selectedMonth}: ReportSource) {
  const firstMonth = getMonthFirstDate(
    selectedMonth.key,
    1 - TREND_MONTH_COUNT,
  );
  return months.filter(
    ({key}) => key >= firstMonth && key <= selectedMonth.key,
  );
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function sumActivity(groups: Activity[]): Activity {
  return {
    registeredCount: sumValues(groups.map(group => group.registeredCount)),
    personCount: sumValues(groups.map(group => group.personCount)),
    steps: sumValues(groups.map(group => group.steps)),
    dayCount: sumValues(groups.map(group => group.dayCount)),
  };
}

export function listCohorts({figures}: Snapshot<'month'>) {
  return figures.activityGroups.filter(group => group.signUpMonth !== null);
}

export function getMonthActivity(month: Snapshot<'month'>): Activity {
  return sumActivity(listCohorts(month));
}
