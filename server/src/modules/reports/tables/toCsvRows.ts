import type {ReportTable} from '@michikusa/core/contract/staff/reports';
import type {CsvRow} from '../../../http/sendCsv';
import type {ReportTexts} from './texts';

export function toCsvRows(table: ReportTable, texts: ReportTexts): CsvRow[] {
  return table.rows.map(({label, values}) => [
    label,
    ...values.map(value => value ?? texts.hidden),
  ]);
}
