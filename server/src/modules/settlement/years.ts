import {ApiError} from '@michikusa/core/contract/errors';
import type {SettlementStatus} from '@michikusa/core/contract/staff/settlement';
import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import {sql, type Expression} from 'kysely';
import type {Database, DatabaseTransaction} from '../../db/database';

function selectYears(
  db: Database,
  firstYear: Expression<number> | number,
  lastYear: number,
  now: Date,
) {
  const currentYear = getFiscalYearAt(now);
  const years = sql<{fiscalYear: number; status: SettlementStatus}>`(
    select fiscal_year, case
      when approved_at is not null then 'approved'
      when expiry_completed_at is not null then 'ready'
      when fiscal_year < ${currentYear} then 'closing'
      when fiscal_year = ${currentYear} then 'open'
      else 'upcoming'
    end as status
    from generate_series(${firstYear}::integer, ${lastYear}::integer) as fiscal_year
    left join closed_fiscal_years using (fiscal_year)
    left join settlements using (fiscal_year)
  )`;
  return db.selectFrom(years.as('years')).selectAll();
}

/** From the next fiscal year back to the first that has a donation or a plan. */
export function listYears(db: Database, now: Date) {
  const currentYear = getFiscalYearAt(now);
  const firstYear = sql<number>`least(
    ${currentYear},
    (select min(fiscal_year) from donation_totals),
    (select min(fiscal_year) from settlement_plans)
  )`;
  return selectYears(db, firstYear, currentYear + 1, now)
    .orderBy('fiscalYear', 'desc')
    .execute();
}

export async function getYearStatus(
  db: Database,
  fiscalYear: number,
  now: Date,
): Promise<SettlementStatus> {
  const year = await selectYears(
    db,
    fiscalYear,
    fiscalYear,
    now,
  ).executeTakeFirstOrThrow();
  return year.status;
}

/** Serialises plan changes and approvals of `fiscalYear`, and refuses both once it is approved. */
export async function lockUnapprovedYear(
  trx: DatabaseTransaction,
  fiscalYear: number,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('settlement'), ${fiscalYear})`.execute(
    trx,
  );
  const settlement = await trx
    .selectFrom('settlements')
    .select('fiscalYear')
    .where('fiscalYear', '=', fiscalYear)
    .executeTakeFirst();
  if (settlement) {
    throw new ApiError(
      'settlement_approved',
      `The settlement of fiscal year ${fiscalYear} is already approved`,
    );
  }
}
