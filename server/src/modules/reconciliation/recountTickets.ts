import type {Difference} from '@michikusa/core/contract/staff/reconciliation';
import {POINTS_PER_TICKET} from '@michikusa/core/rules/tickets';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {streamDifferences} from './differenceSql';
import {buildRangeSql, type WalkerRange} from './walkerRanges';

/** The expected ticket balance is at least 0, so entering more than was issued is a difference too. */
export function recountTickets(
  db: Database,
  range: WalkerRange,
): AsyncIterable<Difference> {
  const isInRange = buildRangeSql(range);
  return streamDifferences(
    db,
    sql`
      with issued as (
        select id, walker_id, fiscal_year, points / ${POINTS_PER_TICKET} as expected, tickets_issued as actual
        from donations where ${isInRange}
      ),
      entered as (
        select walker_id, reward_id, tickets as expected, 0 as actual
        from reward_entries join rewards on rewards.id = reward_id
        where ${isInRange} and cancelled_at is null
        union all
        select walker_id, reward_id, 0, tickets from reward_entrants where ${isInRange} and result <> 'refunded'
      )
      select 'donationTickets', walker_id, fiscal_year, id::text, expected, actual from issued
      union all
      select 'entryTickets', walker_id, null, reward_id::text, sum(expected), sum(actual)
      from entered group by walker_id, reward_id
      union all
      select 'ticketBalance', walker_id, null, null, greatest(sum(expected), 0), sum(actual)
      from (
        select walker_id, expected, actual from issued
        union all
        select walker_id, -expected, -actual from entered
      ) as changes
      group by walker_id`,
  );
}

/** Covers the entrants of deleted accounts as well. */
export function recountDraws(db: Database): AsyncIterable<Difference> {
  return streamDifferences(
    db,
    sql`
      select kind, null::uuid, null::integer, title, coalesce(expected, 0), coalesce(actual, 0)
      from rewards
      left join draws on draws.reward_id = rewards.id
      left join (
        select reward_id, count(*) as entrant_count,
          sum(tickets) filter (where draw_position is not null) as ticket_count
        from reward_entrants group by reward_id
      ) as recounted on recounted.reward_id = rewards.id,
      lateral (values
        ('entrantCount', recounted.entrant_count, rewards.entrant_count),
        ('drawTickets', recounted.ticket_count, draws.ticket_count)
      ) as counts (kind, expected, actual)`,
  );
}
