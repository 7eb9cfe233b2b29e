import type {ReportTable} from '@michikusa/core/contract/staff/reports';
import {getFiscalYear, type IsoDate} from '@michikusa/core/rules/calendar';
import {findHiddenCells, isSmallCell} from '@michikusa/core/rules/suppression';
import type {PointTotal} from '../figures/monthFigures';
import type {Snapshot} from '../figures/snapshots';
import {rankRows} from './rankRows';
import {listTrendMonths, sumValues, type ReportSource} from './reportSource';

type MonthlyPoints = PointTotal & {month: IsoDate};

function listEarningsByMonth(
  {months}: ReportSource,
  year: Snapshot<'fiscalYear'>,
): MonthlyPoints[] {
  return months
    .filter(({key}) => String(getFiscalYear(key)) === year.key)
    .map(({key, figures}) => ({month: key, ...figures.earned}));
}

/** In a closed year, earned = donated + expired, so one hidden figure hides a second. */
export function getYearTotals(
  source: ReportSource,
  year: Snapshot<'fiscalYear'>,
) {
  const {donated, expired} = year.figures;
  const earnings = listEarningsByMonth(source, year);
  const earned = {
    points: sumValues(earnings.map(cell => cell.points)),
    // A lower bound, because the same walker earns in many months.
    personCount: Math.max(0, ...earnings.map(cell => cell.personCount)),
  };
  const isEarnedHidden = isSmallCell(earned) || isSmallCell(expired);
  const isExpiredHidden =
    isSmallCell(expired) || isSmallCell(donated) || isSmallCell(earned);
  return {
    earned: isEarnedHidden ? null : earned.points,
    donated: isSmallCell(donated) ? null : donated.points,
    expired: isExpiredHidden ? null : expired.points,
  };
}

export function buildYearlyPointTable(source: ReportSource): ReportTable {
  const {texts, years, selectedYear} = source;
  return {
    labelHeader: texts.fiscalYear,
    valueHeaders: [texts.earned, texts.donated, texts.expired],
    rows: years
      .filter(year => year.key <= selectedYear.key)
      .map(year => {
        const {earned, donated, expired} = getYearTotals(source, year);
        return {
          label: texts.formatFiscalYear(year.key),
          values: [earned, donated, expired],
        };
      }),
  };
}

/** `cells` are the months of one fiscal year, and add up to `yearTotal`. */
function getMonthPoints(
  cells: MonthlyPoints[],
  yearTotal: number | null,
  month: IsoDate,
): number | null {
  const cell = cells.find(candidate => candidate.month === month);
  if (!cell) {
    return yearTotal === null ? null : 0;
  }
  return findHiddenCells(cells, yearTotal === null).has(cell)
    ? null
    : cell.points;
}

export function buildMonthlyPointTable(source: ReportSource): ReportTable {
  const {texts, years} = source;
  const trendKeys = listTrendMonths(source).map(({key}) => key);
  const rows = years.flatMap(year => {
    const totals = getYearTotals(source, year);
    const earnings = listEarningsByMonth(source, year);
    return earnings
      .filter(({month}) => trendKeys.includes(month))
      .map(({month}) => ({
        label: texts.formatMonth(month),
        values: [
          getMonthPoints(earnings, totals.earned, month),
          getMonthPoints(year.figures.donationsByMonth, totals.donated, month),
        ],
      }));
  });
  return {
    labelHeader: texts.month,
    valueHeaders: [texts.earned, texts.donated],
    rows,
  };
}

export function buildSchoolTable({
  texts,
  selectedYear,
}: ReportSource): ReportTable {
  const {donationsBySchool, donated} = selectedYear.figures;
  const hiddenCells = findHiddenCells(donationsBySchool, isSmallCell(donated));
  const rows = donationsBySchool.map(cell => ({
    label: cell.schoolName ?? texts.noSchool,
    values: hiddenCells.has(cell)
      ? [null, null]
      : [cell.points, cell.personCount],
  }));
  return {
    labelHeader: texts.school,
    valueHeaders: [texts.donated, texts.donors],
    rows: rankRows(rows),
  };
}
