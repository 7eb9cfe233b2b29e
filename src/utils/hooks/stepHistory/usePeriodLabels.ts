import type {DateRange} from '@michikusa/core/contract/stepHistory';
import {getDateParts, type IsoDate} from '@michikusa/core/rules/calendar';
import {useTranslation} from 'react-i18next';
import type {BarUnit} from '../../helpers/historyPages';
import {useDateFormat} from '../common/useDateFormat';

export function usePeriodLabels(unit: BarUnit) {
  const {t} = useTranslation();
  const {formatDate, formatDay, formatMonth} = useDateFormat();

  function getNamedParts(date: IsoDate) {
    const {month, day, weekday} = getDateParts(date);
    return {
      day,
      month: t('common.dates.monthNames').split(' ')[month - 1],
      weekday: t('common.dates.weekdayNames').split(' ')[weekday],
    };
  }

  const formatShortDate = (date: IsoDate) =>
    t('records.shortDate', getNamedParts(date));
  const formatRange = (first: string, last: string) =>
    t('records.range', {first, last});

  return {
    formatShortDate,
    formatAxisLabel: ({firstDate}: DateRange) =>
      t(`records.steps.axis.${unit}`, getNamedParts(firstDate)),
    formatPeriod({firstDate, lastDate}: DateRange): string {
      if (unit === 'week') {
        return formatRange(
          formatShortDate(firstDate),
          formatShortDate(lastDate),
        );
      }
      return unit === 'day' ? formatDay(firstDate) : formatMonth(firstDate);
    },
    formatPage: ({firstDate, lastDate}: DateRange) =>
      unit === 'month'
        ? formatRange(formatMonth(firstDate), formatMonth(lastDate))
        : formatRange(formatDate(firstDate), formatShortDate(lastDate)),
  };
}
