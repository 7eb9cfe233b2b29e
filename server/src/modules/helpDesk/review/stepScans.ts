import type {IsoDate} from '@michikusa/core/rules/calendar';
import {
  IMPLAUSIBLE_DAILY_STEPS,
  MIN_IDENTICAL_DAYS,
} from '@michikusa/core/rules/review';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';
import {streamFindings, type Finding} from './findings';

export function findImplausibleSteps(
  db: Database,
  firstDate: IsoDate,
): AsyncIterable<Finding> {
  const findings = sql<Finding>`
    select
      walker_id,
      max(date) as date,
      json_build_object('kind', 'implausibleSteps', 'dayCount', count(*), 'maxSteps', max(steps)) as evidence
    from daily_steps
    where date >= ${firstDate} and steps >= ${IMPLAUSIBLE_DAILY_STEPS} and correction_reason is null
    group by walker_id`;
  return streamFindings(db, findings);
}

/** Compares one 64-bit hash of each walker's dates and totals, so the cost is linear in the walker count. */
export function findIdenticalHistories(
  db: Database,
  firstDate: IsoDate,
  lastDate: IsoDate,
): AsyncIterable<Finding> {
  const findings = sql<Finding>`
    with histories as (
      select
        walker_id, max(date) as date, count(*) as day_count,
        bit_xor(hashint4extended(steps, date - ${firstDate}::date)) as history_hash
      from daily_steps
      where date between ${firstDate} and ${lastDate} and steps > 0 and correction_reason is null
      group by walker_id
      having count(*) >= ${MIN_IDENTICAL_DAYS}
    ),
    matches as (
      select
        *,
        count(*) over (partition by history_hash) as account_count,
        coalesce(lag(walker_id) over peers, lead(walker_id) over peers) as related_walker_id
      from histories
      window peers as (partition by history_hash order by walker_id)
    )
    select
      walker_id, date, related_walker_id,
      json_build_object('kind', 'identicalHistory', 'dayCount', day_count, 'accountCount', account_count) as evidence
    from matches
    where account_count > 1`;
  return streamFindings(db, findings);
}
