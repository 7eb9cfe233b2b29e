import type {PointSummary} from '@michikusa/core/contract/points';
import {
  getFiscalYearAt,
  getFiscalYearLastDate,
} from '@michikusa/core/rules/calendar';
import {CompiledQuery} from 'kysely';
import type {Database} from '../db/database';
import {requireFound} from '../http/requireFound';

/**
 * Parameters: $1 walker id, $2 fiscal year. Tickets are derived, never stored:
 * those issued by donations, less those entered and not refunded.
 */
export const POINT_SUMMARY_SQL = `
  select
    coalesce((select balance from point_balances where walker_id = $1 and fiscal_year = $2), 0) as balance,
    (select coalesce(sum(tickets_issued), 0) from donations where walker_id = $1)
      - (select coalesce(sum(tickets), 0) from reward_entrants where walker_id = $1 and result <> 'refunded')
      as tickets`;

export async function getPointSummary(
  db: Database,
  walkerId: string,
  now: Date,
): Promise<PointSummary> {
  const fiscalYear = getFiscalYearAt(now);
  const {rows} = await db.executeQuery<{balance: number; tickets: number}>(
    CompiledQuery.raw(POINT_SUMMARY_SQL, [walkerId, fiscalYear]),
  );
  return {
    ...requireFound(rows[0], `Point summary of walker ${walkerId}`),
    expiresOn: getFiscalYearLastDate(fiscalYear),
  };
}
