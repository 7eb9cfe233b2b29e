import type {DateRange} from '@michikusa/core/contract/stepHistory';
import {getDateParts, type IsoDate} from '@michikusa/core/rules/calendar';
import {useTranslation} from 'react-i18next';
import type {BarUnit} from '../../helpers/historyPages';
import {useDateFormat} from '../common/useDateFormat';

// Seven three-letter names overlap on a narrow phone.
const AXIS_WEEKDAY_LENGTH = 2;

export function usePeriodLabels(unit: BarUnit) {
  const {t} = useTranslation();
  const {formatDay, formatMonth, getNamedParts} = useDateFormat();

  const formatShortDate = (date: IsoDate) =>
    t('records.shortDate', getNamedParts(date));
  const formatMonthName = (date: IsoDate) =>
    t('records.steps.axis.month', getNamedParts(date));
  const formatYear = (date: IsoDate) => t('records.year', getDateParts(date));

  function formatRange(range: DateRange, format: (date: IsoDate) => string) {
    const first = format(range.firstDate);
    const last = format(range.lastDate);
    return first === last ? first : t('records.range', {first, last});
  }

  function formatAxisLabel({firstDate}: DateRange) {
    const parts = getNamedParts(firstDate);
    return t(`records.steps.axis.${unit}`, {
      ...parts,
      weekday: parts.weekday?.slice(0, AXIS_WEEKDAY_LENGTH),
    });
  }

  return {
    formatShortDate,
    formatAxisLabel,
    formatPeriod: (range: DateRange) =>
      formatRange(
        range,
        {day: formatDay, week: formatShortDate, month: formatMonth}[unit],
      ),
    formatYears: (range: DateRange) => formatRange(range, formatYear),
    formatPage: (range: DateRange) =>
      formatRange(range, unit === 'month' ? formatMonthName : formatShortDate),
  };
}
