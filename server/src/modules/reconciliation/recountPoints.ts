import type {Difference} from '@michikusa/core/contract/staff/reconciliation';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {streamDifferences} from './differenceSql';
import {buildRangeSql, type WalkerRange} from './walkerRanges';
import {buildExpectedEntriesSql, buildFiscalYearAtSql} from './expectedEntries';

/**
 * Compares ledger entries, expiry and balances with the source records. A walker's year counts as
 * cleared once the expiry job has completed it, or has reached that walker after the year's end.
 */
export function recountPoints(
  db: Database,
  range: WalkerRange,
): AsyncIterable<Difference> {
  const isInRange = buildRangeSql(range);
  return streamDifferences(
    db,
    sql`
      with amounts (kind, walker_id, fiscal_year, reference, expected, actual, is_expired) as (
        select *, 0, false from (${buildExpectedEntriesSql(range)}) as expected_entries
        union all
        select kind::text, walker_id, fiscal_year,
          case when kind = 'steps' then date::text else ref_id end, 0, amount,
          kind = 'expiry' and ${buildFiscalYearAtSql('created_at')} > fiscal_year
        from ledger_entries where ${isInRange}
        union all
        select 'balance', walker_id, fiscal_year, null, 0, balance, false from point_balances where ${isInRange}
      ),
      entries as (
        select kind, walker_id, fiscal_year, reference,
          sum(expected)::bigint as expected, sum(actual) as actual, bool_or(is_expired) as is_expired
        from amounts group by walker_id, fiscal_year, reference, kind
      ),
      years as (
        select walker_id, fiscal_year,
          sum(expected) as unspent_points,
          case when bool_or(is_expired or expiry_completed_at is not null)
            then -greatest(sum(expected), 0) else 0 end as expected_expiry,
          coalesce(sum(actual) filter (where kind = 'expiry'), 0) as actual_expiry,
          coalesce(sum(actual) filter (where kind = 'balance'), 0) as actual_balance
        from entries left join closed_fiscal_years using (fiscal_year)
        group by walker_id, fiscal_year
      )
      select kind, walker_id, fiscal_year, reference, expected, actual
      from entries where kind not in ('expiry', 'balance')
      union all
      select 'expiry', walker_id, fiscal_year, null, expected_expiry, actual_expiry from years
      union all
      select 'balance', walker_id, fiscal_year, null, unspent_points + expected_expiry, actual_balance from years`,
  );
}
