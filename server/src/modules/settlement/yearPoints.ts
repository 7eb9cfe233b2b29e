import {getFiscalYearEnd} from '@michikusa/core/rules/calendar';
import {sumBy} from '@michikusa/core/rules/settlement';
import {sql} from 'kysely';
import type {Database} from '../../db/database';

/**
 * What the expiry job would do with the balances that remain in `fiscalYear`. The job
 * turns balances into donations, so the two must be read in one snapshot.
 */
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
