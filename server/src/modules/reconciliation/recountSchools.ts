import type {Difference} from '@michikusa/core/contract/staff/reconciliation';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {streamDifferences} from './differenceSql';

/**
 * Compares the running totals with the donations. Donations of deleted accounts no longer tell
 * how many people made them, so they may add anything from one supporter to one each.
 */
export function recountSchools(db: Database): AsyncIterable<Difference> {
  return streamDifferences(
    db,
    sql`
      with amounts as (
        select fiscal_year, school_id,
          sum(points) as donated_points,
          count(distinct walker_id) + bool_or(walker_id is null)::integer as min_supporters,
          count(distinct walker_id) + count(*) filter (where walker_id is null) as max_supporters,
          0 as stored_points,
          0 as stored_supporters
        from donations group by fiscal_year, school_id
        union all
        select fiscal_year, school_id, 0, 0, 0, points, supporter_count from donation_totals
      ),
      totals (kind, fiscal_year, school_id, expected, actual) as (
        select 'schoolPoints', fiscal_year, school_id, sum(donated_points), sum(stored_points)
        from amounts group by fiscal_year, school_id
        union all
        select 'schoolSupporters', fiscal_year, school_id,
          least(greatest(sum(stored_supporters), sum(min_supporters)), sum(max_supporters)),
          sum(stored_supporters)
        from amounts group by fiscal_year, school_id
      )
      select kind, null::uuid, fiscal_year, schools.name, expected, actual
      from totals left join schools on schools.id = school_id`,
  );
}
