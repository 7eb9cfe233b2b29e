import {MIN_BIRTH_YEAR} from '@michikusa/core/contract/profile';
import {toJapanDate, type IsoDate} from '@michikusa/core/rules/calendar';
import {calculateAge} from '@michikusa/core/rules/eligibility';
import {getAgeBand, YOUNGEST_AGE_BAND} from '@michikusa/core/rules/rankings';
import type pg from 'pg';
import {HIGHER_TOTALS_SQL, IS_RANKABLE_SQL} from './rankingSql';

/** Deleting an account waits for at most one batch. */
export const RANK_BATCH_SIZE = 2000;

/** Parameters: $1 and $2 the dates, $3 age bands by birth year, $4 first birth year, $5 youngest band, $6 batch size. */
const STAGE_RANKS_SQL = `
  create temporary table staged_ranks as
  with totals as (
    select walker_id, sum(steps)::integer as steps from daily_steps
    where date between $1 and $2 and steps > 0
    group by walker_id
  ),
  participants as (
    select walker_id, steps, area_id, coalesce(($3::smallint[])[birth_year - $4 + 1], $5) as age_band
    from totals
    join profiles using (walker_id)
    join walkers on walkers.id = walker_id
    where ${IS_RANKABLE_SQL}
  ),
  ranks as (
    select
      *,
      rank() over overall as overall_rank,
      rank() over by_age_band as age_band_rank,
      rank() over by_area as area_rank,
      last_value(steps) over overall - steps as overall_gap,
      last_value(steps) over by_age_band - steps as age_band_gap,
      last_value(steps) over by_area - steps as area_gap
    from participants
    window
      overall as (${HIGHER_TOTALS_SQL}),
      by_age_band as (partition by age_band ${HIGHER_TOTALS_SQL}),
      by_area as (partition by area_id ${HIGHER_TOTALS_SQL})
  )
  select *, (row_number() over (order by walker_id) - 1) / $6 as batch_index from ranks`;

function listAgeBandsByBirthYear(now: Date): number[] {
  const maxAge = calculateAge(MIN_BIRTH_YEAR, now);
  return Array.from({length: maxAge + 1}, (_value, index) =>
    getAgeBand(maxAge - index),
  );
}

/** Ranks every walker into the temporary table `staged_ranks`, taking no row lock. Returns the batch count. */
export async function stageRanks(
  client: pg.ClientBase,
  firstDate: IsoDate,
  now: Date,
): Promise<number> {
  const {rowCount} = await client.query(STAGE_RANKS_SQL, [
    firstDate,
    toJapanDate(now),
    listAgeBandsByBirthYear(now),
    MIN_BIRTH_YEAR,
    YOUNGEST_AGE_BAND,
    RANK_BATCH_SIZE,
  ]);
  await client.query(
    'create index on staged_ranks (batch_index); analyze staged_ranks (batch_index, age_band, area_id, walker_id)',
  );
  return Math.ceil((rowCount ?? 0) / RANK_BATCH_SIZE);
}
