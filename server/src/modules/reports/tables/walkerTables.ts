import type {ReportTable} from '@michikusa/core/contract/staff/reports';
import {getMonthFirstDate} from '@michikusa/core/rules/calendar';
import {
  findHiddenCells,
  isSmallCell,
  suppressCount,
} from '@michikusa/core/rules/suppression';
import type {Activity} from '../figures/monthFigures';
import {
  getMonthActivity,
  listCohorts,
  listTrendMonths,
  sumActivity,
  type ReportSource,
} from './reportSource';

const RETENTION_MONTH_COUNT = 12;

/** Always the latest count: the difference between two months' counts would reveal a hidden month. */
export function getRegisteredCount({latestMonth}: ReportSource): number | null {
  return suppressCount(getMonthActivity(latestMonth).registeredCount);
}

export function buildSignUpTable(source: ReportSource): ReportTable {
  const {texts, latestMonth} = source;
  const cells = listCohorts(latestMonth).map(cohort => ({
    month: cohort.signUpMonth,
    personCount: cohort.registeredCount,
  }));
  const hiddenCells = findHiddenCells(
    cells,
    getRegisteredCount(source) === null,
  );
  return {
    labelHeader: texts.month,
    valueHeaders: [texts.signUps],
    rows: listTrendMonths(source).map(({key}) => {
      const cell = cells.find(({month}) => month === key) ?? {
        month: key,
        personCount: 0,
      };
      return {
        label: texts.formatMonth(key),
        values: [hiddenCells.has(cell) ? null : cell.personCount],
      };
    }),
  };
}

export function buildActiveWalkerTable(source: ReportSource): ReportTable {
  const {texts} = source;
  return {
    labelHeader: texts.month,
    valueHeaders: [texts.activeWalkers],
    rows: listTrendMonths(source).map(month => ({
      label: texts.formatMonth(month.key),
      values: [suppressCount(getMonthActivity(month).personCount)],
    })),
  };
}

function getRetentionPercent(cohorts: Activity): number | null {
  const isHidden =
    isSmallCell(cohorts) || isSmallCell({personCount: cohorts.registeredCount});
  return isHidden
    ? null
    : Math.round((100 * cohorts.personCount) / cohorts.registeredCount);
}

/** Pools the cohorts of whole months. It gives no counts, whose differences would reveal a hidden cohort. */
export function buildRetentionTable(source: ReportSource): ReportTable {
  const {texts, latestMonth} = source;
  const wholeMonths = listTrendMonths(source).filter(
    month => month !== latestMonth,
  );
  const rows = [];
  for (
    let monthOffset = 1;
    monthOffset <= RETENTION_MONTH_COUNT;
    monthOffset++
  ) {
    const cohorts = wholeMonths.flatMap(month =>
      listCohorts(month).filter(
        cohort =>
          cohort.signUpMonth === getMonthFirstDate(month.key, -monthOffset),
      ),
    );
    if (cohorts.length > 0) {
      rows.push({
        label: texts.formatMonthOffset(monthOffset),
        values: [getRetentionPercent(sumActivity(cohorts))],
      });
    }
  }
  return {
    labelHeader: texts.timeSinceSignUp,
    valueHeaders: [texts.retentionRate],
    rows,
  };
}
