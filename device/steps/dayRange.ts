import {
  addDays,
  getDayStart,
  type IsoDate,
} from '@michikusa/core/rules/calendar';

/**
 * The instants that bound whole Japanese days. Today also ends at midnight: a
 * store prorates an all-day record when the range covers only part of it.
 */
export function getDayRange(firstDate: IsoDate, lastDate = firstDate) {
  return {
    start: getDayStart(firstDate),
    end: getDayStart(addDays(lastDate, 1)),
  };
}
