import {getFiscalYearEnd} from '@michikusa/core/rules/calendar';
import {sumBy} from '@michikusa/core/rules/settlement';
import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../../db/database';

/** The expiry job turns balances into donations, so the two must be read in one snapshot. */
export function readSnapshot<Result>(
  db: Database,
  read: (trx: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}

/** What the expiry job would do with the balances that remain in `fiscalYear`. */
export async function sumRemainingBalances(db: Database, fiscalYear: number) {
  const yearEndsAt = getFiscalYearEnd(fiscalYear);
  const {rows} = await sql<{
    isStanding: boolean;
    schoolId: string | null;
    points: number;
  }>`
    select standing.walker_id is not null as is_standing, schools.id as school_id, sum(balance) as points
    from point_balances
    left join standing_donations as standing
      on standing.walker_id = point_balances.walker_id and standing.created_at < ${yearEndsAt}
    left join schools on schools.id = standing.school_id and schools.is_active
    where fiscal_year = ${fiscalYear} and balance > 0
    group by 1, 2`.execute(db);
  return {
    pendingDonations: rows.filter(row => row.isStanding),
    pendingExpiryPoints: sumPoints(rows.filter(row => !row.isStanding)),
  };
}

export function sumPoints(rows: {points: number}[]): number {
  return sumBy(rows, row => row.points);
}
