import {
  getFiscalYearLastDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import {buildJapanDateSql} from '../../db/japanDate';

/** The day in Japan to which a donation is booked. Standing donations are made after `fiscalYear` ends. */
export function selectDonationDate(fiscalYear: number) {
  return sql<IsoDate>`least(
    ${buildJapanDateSql('donations.created_at')},
    ${getFiscalYearLastDate(fiscalYear)}
  )`.as('date');
}
