import type {
  GroupDetail,
  GroupMember,
  GroupSummary,
} from '@michikusa/core/contract/groups';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import {MAX_GROUP_MEMBERS} from '@michikusa/core/rules/groups';
import {
  getPeriodDates,
  RANKING_LIST_LENGTH,
  type RankingPeriod,
} from '@michikusa/core/rules/rankings';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {readSnapshot} from '../../db/readSnapshot';
import {HIGHER_TOTALS_SQL, IS_RANKABLE_SQL} from '../rankings/rankingSql';
import {createNotMemberError, selectOwnGroups} from './queries';

/** Suspended and excluded members are listed unnamed and unranked, so that the owner can still remove them. */
async function listMembers(
  db: Database,
  walkerId: string,
  group: GroupSummary & {ownerId: string | null},
  snapshotId: string | null,
): Promise<GroupMember[]> {
  const isRankable = sql.raw(IS_RANKABLE_SQL);
  const maxRows =
    group.kind === 'group' ? MAX_GROUP_MEMBERS : RANKING_LIST_LENGTH;
  const {rows} = await sql<GroupMember>`
    with members as (
      select
        memberships.id as membership_id, walkers.id as walker_id, joined_at, nickname,
        ${isRankable} and not is_name_hidden as is_named,
        coalesce(ranks.steps, 0) as steps
      from memberships
      join walkers on walkers.id = memberships.walker_id
      join profiles on profiles.walker_id = walkers.id
      left join ranking_snapshots as snapshot on snapshot.id = ${snapshotId}
      left join walker_ranks as ranks
        on (ranks.walker_id, ranks.period, ranks.slot, ranks.snapshot_id)
          = (walkers.id, snapshot.period, snapshot.slot, snapshot.id)
        and joined_at <= snapshot.computed_at and ${isRankable}
      where group_id = ${group.id}
    ),
    ranked_members as (
      select
        *,
        rank() over higher_totals as rank,
        last_value(steps) over higher_totals - steps as gap,
        row_number() over (order by steps desc, joined_at, membership_id) as row_index
      from members
      window higher_totals as (${sql.raw(HIGHER_TOTALS_SQL)})
    )
    select
      membership_id,
      case when is_named then walker_id end as id,
      case when is_named then nickname end as name,
      case when steps > 0 then rank end as rank,
      case when steps > 0 then gap end as steps_to_next_rank,
      steps,
      walker_id = ${walkerId} as is_own,
      walker_id is not distinct from ${group.ownerId} as is_owner
    from ranked_members
    where row_index <= ${maxRows} or walker_id = ${walkerId}
    order by row_index`.execute(db);
  return rows;
}

function findStanding(db: Database, groupId: string, snapshotId: string) {
  return db
    .selectFrom('groupRanks')
    .select([
      'rank',
      'rankedCount',
      'averageSteps',
      'totalSteps',
      'walkerCount',
    ])
    .where('groupId', '=', groupId)
    .where('snapshotId', '=', snapshotId)
    .executeTakeFirst();
}

export function getGroup(
  {db, clock}: ServerContext,
  walkerId: string,
  groupId: string,
  period: RankingPeriod,
): Promise<GroupDetail> {
  const dates = getPeriodDates(period, toJapanDate(clock.now()));
  // Repeatable read keeps every query on one snapshot while the job publishes the next.
  return readSnapshot(db, async trx => {
    const group = await selectOwnGroups(trx, walkerId)
      .select(['joinCode', 'ownerId'])
      .where('groups.id', '=', groupId)
      .executeTakeFirstOrThrow(() => createNotMemberError(groupId));
    const snapshot = await trx
      .selectFrom('rankingSnapshots')
      .select(['id', 'computedAt'])
      .where('period', '=', period)
      .where('firstDate', '=', dates.firstDate)
      .where('isPublished', '=', true)
      .executeTakeFirst();
    const standing =
      snapshot && (await findStanding(trx, groupId, snapshot.id));
    const {ownerId, ...visibleFields} = group;
    return {
      ...visibleFields,
      ...dates,
      computedAt: snapshot?.computedAt.toISOString() ?? null,
      isOwner: ownerId === walkerId,
      standing: standing ?? null,
      members: await listMembers(trx, walkerId, group, snapshot?.id ?? null),
    };
  });
}
