import type {ReportTable} from '@michikusa/core/contract/staff/reports';
import {getDayStart} from '@michikusa/core/rules/calendar';
import {calculateAge} from '@michikusa/core/rules/eligibility';
import {
  getAgeBand,
  OLDEST_AGE_BAND,
  YOUNGEST_AGE_BAND,
} from '@michikusa/core/rules/rankings';
import {findHiddenCells, isSmallCell} from '@michikusa/core/rules/suppression';
import type {Activity} from '../figures/monthFigures';
import {
  getMonthActivity,
  listTrendMonths,
  sumActivity,
  type ReportSource,
} from './reportSource';
import type {ReportTexts} from './texts';

const AGE_BANDS = [
  ...new Set(
    Array.from({length: OLDEST_AGE_BAND + 1}, (_value, age) => getAgeBand(age)),
  ),
];

export function getAverageSteps(activity: Activity): number | null {
  if (isSmallCell(activity)) {
    return null;
  }
  return activity.dayCount === 0
    ? 0
    : Math.round(activity.steps / activity.dayCount);
}

export function buildMonthlyStepTable(source: ReportSource): ReportTable {
  const {texts} = source;
  return {
    labelHeader: texts.month,
    valueHeaders: [texts.averageSteps],
    rows: listTrendMonths(source).map(month => ({
      label: texts.formatMonth(month.key),
      values: [getAverageSteps(getMonthActivity(month))],
    })),
  };
}

/** `cells` divide the selected month's active walkers among them. */
function buildBreakdownTable(
  texts: ReportTexts,
  labelHeader: string,
  cells: (Activity & {label: string})[],
): ReportTable {
  const hiddenCells = findHiddenCells(cells, isSmallCell(sumActivity(cells)));
  return {
    labelHeader,
    valueHeaders: [texts.averageSteps, texts.activeWalkers],
    rows: cells.map(cell => ({
      label: cell.label,
      values: hiddenCells.has(cell)
        ? [null, null]
        : [getAverageSteps(cell), cell.personCount],
    })),
  };
}

function formatAgeBand(texts: ReportTexts, ageBand: number): string {
  if (ageBand === YOUNGEST_AGE_BAND) {
    return texts.youngestAgeBand;
  }
  return ageBand === OLDEST_AGE_BAND
    ? texts.oldestAgeBand
    : texts.formatAgeBand(ageBand);
}

export function buildAgeBandTable({
  texts,
  selectedMonth,
}: ReportSource): ReportTable {
  const monthStart = getDayStart(selectedMonth.key);
  const cells = AGE_BANDS.map(ageBand => {
    const groups = selectedMonth.figures.activityGroups.filter(
      ({birthYear}) =>
        birthYear !== null &&
        getAgeBand(calculateAge(birthYear, monthStart)) === ageBand,
    );
    return {label: formatAgeBand(texts, ageBand), ...sumActivity(groups)};
  });
  return buildBreakdownTable(texts, texts.ageBand, cells);
}

export function buildAreaTable({
  texts,
  areas,
  selectedMonth,
}: ReportSource): ReportTable {
  const groups = selectedMonth.figures.activityGroups.filter(
    group => group.areaId !== null,
  );
  const cells = areas.map(area => ({
    label: texts.formatArea(area),
    ...sumActivity(groups.filter(group => group.areaId === area.id)),
  }));
  const removedGroups = groups.filter(
    group => !areas.some(area => area.id === group.areaId),
  );
  if (removedGroups.length > 0) {
    cells.push({label: texts.removedArea, ...sumActivity(removedGroups)});
  }
  return buildBreakdownTable(texts, texts.area, cells);
}
