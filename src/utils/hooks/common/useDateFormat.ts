import {
  getDateParts,
  toJapanDate,
  toJapanTime,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {useTranslation} from 'react-i18next';

/** Gregorian dates in Japan time, whatever the phone's zone or calendar. */
export function useDateFormat() {
  const {t} = useTranslation();

  function getNamedParts(date: IsoDate) {
    const {year, month, day, weekday} = getDateParts(date);
    return {
      year,
      day,
      month: t('common.dates.monthNames').split(' ')[month - 1],
      weekday: t('common.dates.weekdayNames').split(' ')[weekday],
    };
  }

  function formatWithTemplate(
    template: 'date' | 'day' | 'month',
    date: IsoDate,
  ): string {
    return t(`common.dates.${template}`, getNamedParts(date));
  }

  return {
    getNamedParts,
    /** 2026年10月14日 */
    formatDate: (date: IsoDate) => formatWithTemplate('date', date),
    /** 10月14日(水) */
    formatDay: (date: IsoDate) => formatWithTemplate('day', date),
    /** 2026年10月 */
    formatMonth: (date: IsoDate) => formatWithTemplate('month', date),
    /** 2026年10月14日 12:00 */
    formatDateTime(timestamp: string | number): string {
      const instant = new Date(timestamp);
      return `${formatWithTemplate('date', toJapanDate(instant))} ${toJapanTime(instant)}`;
    },
  };
}
