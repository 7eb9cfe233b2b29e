import {
  isGroupScope,
  type RankingQuery,
  type RankingScope,
} from '@michikusa/core/contract/rankings';
import type {IsoDate} from '@michikusa/core/rules/calendar';
import type pg from 'pg';
import {requireFound} from '../../http/requireFound';
import type {RankedRow} from './leaderLists';
import {SCOPE_SQL} from './rankingSql';

interface OwnRanks {
  birthYear: number;
  areaId: string;
  isExcluded: boolean;
  namesVersion: number;
  snapshotId: string | null;
  computedAt: Date | null;
  /** `ageBand` and `areaId` are those of the hourly run, which a later profile change does not alter. */
  rows: (RankedRow & {gap: number | null; ageBand?: number; areaId?: string})[];
}

function buildOwnRowsSql(scope: RankingScope): string {
  if (isGroupScope(scope)) {
    return `
      select
        groups.id, name, rank, gap, average_steps as steps,
        total_steps as "totalSteps", walker_count as "walkerCount"
      from memberships
      join groups on groups.id = memberships.group_id and groups.kind = '${scope}'
      cross join lateral (
        -- The limit forces a primary-key lookup; the planner has no statistics for a new snapshot id.
        select * from group_ranks where group_id = groups.id and snapshot_id = snapshot.id limit 1
      ) as ranks
      where walker_id = $1`;
  }
  const {prefix} = SCOPE_SQL[scope];
  return `
    select
      walker_id as id, profiles.nickname as name, profiles.is_name_hidden as "isNameHidden",
      ${prefix}_rank as rank, ${prefix}_gap as gap, steps, age_band as "ageBand", area_id as "areaId"
    from walker_ranks
    where walker_id = $1 and period = $2 and slot = snapshot.slot and snapshot_id = snapshot.id
      and not profiles.is_excluded_from_rankings`;
}

/** Parameters: $1 walker id, $2 period, $3 the period's first date. */
function buildOwnRanksSql(scope: RankingScope): string {
  return `
    select
      birth_year as "birthYear",
      area_id as "areaId",
      is_excluded_from_rankings as "isExcluded",
      (select version from ranking_names_version) as "namesVersion",
      snapshot.id as "snapshotId",
      snapshot.computed_at as "computedAt",
      (select coalesce(json_agg(own order by rank, id), '[]') from (${buildOwnRowsSql(scope)}) as own) as rows
    from profiles
    left join ranking_snapshots as snapshot on period = $2 and is_published and first_date = $3
    where walker_id = $1`;
}

/** One prepared statement: the published snapshot of the period that starts on `firstDate`, and the walker's rows in it. */
export async function getOwnRanks(
  pool: pg.Pool,
  walkerId: string,
  {scope, period}: RankingQuery,
  firstDate: IsoDate,
): Promise<OwnRanks> {
  const {rows} = await pool.query<OwnRanks>({
    name: `get_own_ranks_${scope}`,
    text: buildOwnRanksSql(scope),
    values: [walkerId, period, firstDate],
  });
  return requireFound(rows[0], `Walker ${walkerId}`);
}
