import {SHARE_POINTS} from '@michikusa/core/rules/awards';
import {FISCAL_YEAR_FIRST_MONTH} from '@michikusa/core/rules/calendar';
import {STEP_THRESHOLDS} from '@michikusa/core/rules/steps';
import {sql, type RawBuilder} from 'kysely';
import {buildJapanDateSql} from '../../db/japanDate';
import {buildRangeSql, type WalkerRange} from './walkerRanges';

function buildFiscalYearSql(date: RawBuilder<unknown>) {
  return sql<number>`(
    date_part('year', ${date})::integer - (date_part('month', ${date}) < ${FISCAL_YEAR_FIRST_MONTH})::integer
  )`;
}

export function buildFiscalYearAtSql(timestampColumn: string) {
  return buildFiscalYearSql(buildJapanDateSql(timestampColumn));
}

function buildStepPointsSql(stepsColumn: string) {
  const terms = STEP_THRESHOLDS.map(
    ({steps, points}) =>
      sql`case when ${sql.ref(stepsColumn)} >= ${steps} then ${points} else 0 end`,
  );
  return sql<number>`(${sql.join(terms, sql` + `)})`;
}

/** Each day with the points that its syncs earned. A corrected day counts the total from before its first correction. */
function buildDaysSql(range: WalkerRange) {
  return sql`
    select walker_id, date, fiscal_year, ${buildStepPointsSql('steps')} as points
    from (
      select walker_id, date, fiscal_year, case
        when ${buildFiscalYearAtSql('synced_at')} > fiscal_year then earning_steps
        when date <= steps_earn_after then
          coalesce(earning_steps, case when synced_at <= recovered_at then phone_steps end)
        else phone_steps
      end as steps
      from (
        select daily_steps.*, ${buildFiscalYearSql(sql`date`)} as fiscal_year,
          case when first_correction.id is null then steps else previous_steps end as phone_steps
        from daily_steps
        left join (
          select distinct on (walker_id, date) id, walker_id, date, previous_steps
          from step_corrections where ${buildRangeSql(range)}
          order by walker_id, date, sequence
        ) as first_correction using (walker_id, date)
        where ${buildRangeSql(range)}
      ) as synced_days
      join accounts using (walker_id)
      -- Without the offset, the planner repeats the case expression for each threshold.
      offset 0
    ) as earning_days`;
}

/** A recorded shortfall counts only if the correction left the balance at 0. */
function buildCorrectionsSql(range: WalkerRange) {
  return sql`
    select 'adjustment', walker_id, correction_year, 'correction:' || id, allowed_shortfall + case
      when correction_year > day_year then 0
      when date <= steps_earn_after and (recovered_at is null or amount <= 0) then least(due_amount, 0)
      else due_amount
    end
    from (
      select id, walker_id, date, amount,
        days.fiscal_year as day_year,
        ${buildFiscalYearAtSql('created_at')} as correction_year,
        case when balance_after = 0 then shortfall else 0 end as allowed_shortfall,
        ${buildStepPointsSql('steps')} - days.points
          - (sum(amount) over (partition by walker_id, date order by sequence) - amount) as due_amount
      from step_corrections join days using (walker_id, date)
      where ${buildRangeSql(range)}
    ) as corrections
    join accounts using (walker_id)`;
}

/** One award per course and fiscal year, among the runs that met their goal. */
function buildCourseAwardsSql(range: WalkerRange) {
  return sql`
    select distinct on (walker_id, course_id, fiscal_year)
      course_type || 'Course', walker_id, ${buildFiscalYearAtSql('ended_at')} as fiscal_year,
      course_id::text as reference, points
    from course_runs
    where ${buildRangeSql(range)} and state = 'completed' and case course_type
      when 'real' then cardinality(passed_indexes) = jsonb_array_length(checkpoints)
      else final_progress_m >= length_m
    end
    order by walker_id, course_id, fiscal_year, points_awarded desc, ended_at`;
}

/**
 * What the ledger should hold apart from expiry, computed without reading it.
 * Columns: kind, walker id, fiscal year, reference, amount.
 */
export function buildExpectedEntriesSql(range: WalkerRange) {
  const isInRange = buildRangeSql(range);
  // Recovery to the contact of a deleted account sets steps_earn_after, but what had earned by then stands.
  return sql`
    with accounts as (
      select id as walker_id, steps_earn_after, welcomed_at, welcome_points, shared_at, (
        select max(decided_at) from account_recoveries
        where walker_id = walkers.id and outcome = 'approved'
      ) as recovered_at
      from walkers where ${buildRangeSql(range, 'id')}
    ),
    days as (${buildDaysSql(range)})
    select 'steps', walker_id, fiscal_year, date::text, points from days where points > 0
    union all (${buildCorrectionsSql(range)})
    union all (${buildCourseAwardsSql(range)})
    union all
    select 'stamp', walker_id, fiscal_year, spot_id::text, points from stamps where ${isInRange}
    union all
    select 'event', walker_id, fiscal_year, event_id::text, points from event_participations where ${isInRange}
    union all
    select 'survey', walker_id, ${buildFiscalYearAtSql('created_at')}, survey_id::text, points_awarded
    from survey_answers where ${isInRange}
    union all
    select 'share', walker_id, ${buildFiscalYearAtSql('shared_at')}, 'share', ${SHARE_POINTS}
    from accounts where shared_at is not null
    union all
    select 'welcome', walker_id, ${buildFiscalYearAtSql('welcomed_at')}, 'welcome', welcome_points
    from accounts where welcomed_at is not null
    union all
    select 'adjustment', walker_id, fiscal_year, id::text, amount from point_adjustments where ${isInRange}
    union all
    select 'donation', walker_id, fiscal_year, id::text, -points from donations where ${isInRange}`;
}
