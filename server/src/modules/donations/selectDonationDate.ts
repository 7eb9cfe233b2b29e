import {
  getFiscalYearLastDate,
  JAPAN_OFFSET_MS,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';

/** The day in Japan to which a donation is booked. Standing donations are made after `fiscalYear` ends. */
export function selectDonationDate(fiscalYear: number) {
  return sql<IsoDate>`least(
    (donations.created_at at time zone 'UTC' + ${JAPAN_OFFSET_MS} * interval '1 millisecond')::date,
    ${getFiscalYearLastDate(fiscalYear)}
  )`.as('date');
}
