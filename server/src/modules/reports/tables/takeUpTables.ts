import type {ReportTable} from '@michikusa/core/contract/staff/reports';
import {suppressCount} from '@michikusa/core/rules/suppression';
import type {TakeUp} from '../figures/yearFigures';
import {rankRows} from './rankRows';
import type {ReportSource} from './reportSource';
import type {ReportTexts} from './texts';

/** No report shows a total of these rows, so hiding the small cells is enough. */
function buildTakeUpTable(
  texts: ReportTexts,
  labelHeader: string,
  items: TakeUp[],
): ReportTable {
  const rows = items.map(({title, startedCount, completedCount}) => {
    const started = suppressCount(startedCount);
    return {
      label: title,
      values: [
        started,
        started === null ? null : suppressCount(completedCount),
      ],
    };
  });
  return {
    labelHeader,
    valueHeaders: [texts.started, texts.completed],
    rows: rankRows(rows),
  };
}

export function buildCourseTable({
  texts,
  selectedYear,
}: ReportSource): ReportTable {
  return buildTakeUpTable(texts, texts.course, selectedYear.figures.courses);
}

export function buildEventTable({
  texts,
  selectedYear,
}: ReportSource): ReportTable {
  return buildTakeUpTable(texts, texts.event, selectedYear.figures.events);
}
