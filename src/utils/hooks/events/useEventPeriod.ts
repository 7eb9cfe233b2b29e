import type {EventSummary} from '@michikusa/core/contract/events';
import {
  getDateParts,
  toJapanDate,
  toJapanTime,
} from '@michikusa/core/rules/calendar';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../common/useDateFormat';
import {useToday} from '../common/useToday';

/** `shortPeriod` omits the times of an event that lasts several days. */
export function useEventPeriod(event: EventSummary) {
  const {t} = useTranslation();
  const {formatDate, formatDay} = useDateFormat();
  const currentYear = getDateParts(useToday()).year;

  function formatParts(timestamp: string) {
    const instant = new Date(timestamp);
    const date = toJapanDate(instant);
    const day =
      getDateParts(date).year === currentYear
        ? formatDay(date)
        : formatDate(date);
    const time = toJapanTime(instant);
    return {day, time, dayAndTime: `${day} ${time}`};
  }

  const start = formatParts(event.startsAt);
  const end = formatParts(event.endsAt);
  if (start.day === end.day) {
    const period = t('walk.events.period', {
      start: start.dayAndTime,
      end: end.time,
    });
    return {shortPeriod: period, fullPeriod: period};
  }
  return {
    shortPeriod: t('walk.events.period', {start: start.day, end: end.day}),
    fullPeriod: t('walk.events.fullPeriod', {
      start: start.dayAndTime,
      end: end.dayAndTime,
    }),
  };
}
