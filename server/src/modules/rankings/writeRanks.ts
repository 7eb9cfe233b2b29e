import type {WalkerScope} from '@michikusa/core/contract/rankings';
import {RANKING_LIST_LENGTH} from '@michikusa/core/rules/rankings';
import pg from 'pg';
import {FOREIGN_KEY_VIOLATION} from '../../db/constraintErrors';
import {HIGHER_TOTALS_SQL, SCOPE_SQL} from './rankingSql';

const RANK_COLUMNS = [
  'age_band',
  'area_id',
  'steps',
  'overall_rank',
  'age_band_rank',
  'area_rank',
  'overall_gap',
  'age_band_gap',
  'area_gap',
];

/** Parameters: $1 snapshot id, $2 batch index. */
const WRITE_WALKER_RANKS_SQL = `
  insert into walker_ranks (walker_id, period, slot, snapshot_id, ${RANK_COLUMNS.join()})
  select walker_id, period, slot, snapshot.id, ${RANK_COLUMNS.join()}
  from ranking_snapshots as snapshot, staged_ranks
  where snapshot.id = $1 and batch_index = $2
  on conflict (walker_id, period, slot) do update
  set snapshot_id = $1, ${RANK_COLUMNS.map(column => `${column} = excluded.${column}`).join()}`;

/** Parameters: $1 snapshot id. The lock skips groups deleted meanwhile, in the order of `leaveAllGroups`. */
const WRITE_GROUP_RANKS_SQL = `
  with totals as (
    select group_id, round(avg(steps))::integer as steps, sum(steps) as total_steps, count(*) as walker_count
    from memberships
    join staged_ranks using (walker_id)
    where joined_at <= (select computed_at from ranking_snapshots where id = $1)
    group by group_id
  ),
  locked_groups as (select id, kind from groups order by id for key share)
  insert into group_ranks (
    group_id, snapshot_id, kind, rank, gap, average_steps, total_steps, walker_count, ranked_count
  )
  select
    group_id, $1, kind, rank() over by_kind, last_value(steps) over by_kind - steps,
    steps, total_steps, walker_count, count(*) over (partition by kind)
  from totals
  join locked_groups on locked_groups.id = group_id
  window by_kind as (partition by kind ${HIGHER_TOTALS_SQL})`;

export async function writeWalkerRanks(
  client: pg.ClientBase,
  snapshotId: string,
  batchIndex: number,
): Promise<void> {
  try {
    await client.query(WRITE_WALKER_RANKS_SQL, [snapshotId, batchIndex]);
  } catch (error) {
    if (!(
      error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION
    )) {
      throw error;
    }
    // An account was deleted after staging. Retrying is far cheaper than locking every walker.
    await client.query(
      'delete from staged_ranks where batch_index = $1 and not exists (select from walkers where id = walker_id)',
      [batchIndex],
    );
    await writeWalkerRanks(client, snapshotId, batchIndex);
  }
}

export async function writeLeaders(
  client: pg.ClientBase,
  snapshotId: string,
  scope: WalkerScope,
): Promise<void> {
  const {prefix, segment} = SCOPE_SQL[scope];
  await client.query(
    `with counts as (
      select ${segment} as segment, count(*) as ranked_count from staged_ranks group by 1
    ),
    candidates as (
      select
        ${segment} as segment, walker_id, ${prefix}_rank as rank, steps,
        row_number() over (partition by ${segment} order by steps desc, walker_id) as row_index
      from staged_ranks
      where ${prefix}_rank <= $3
    )
    insert into ranking_leaders (snapshot_id, scope, segment, walker_id, rank, steps, ranked_count)
    select $1, $2, segment::text, walker_id, rank, steps, ranked_count
    from candidates
    join counts using (segment)
    where row_index <= $3 and exists (select from walkers where id = walker_id for key share)`,
    [snapshotId, scope, RANKING_LIST_LENGTH],
  );
}

export async function writeGroupRanks(
  client: pg.ClientBase,
  snapshotId: string,
): Promise<void> {
  await client.query(WRITE_GROUP_RANKS_SQL, [snapshotId]);
}
