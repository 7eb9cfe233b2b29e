import type {
  DayStatus,
  StepSyncResult,
  SyncedDay,
} from '@michikusa/core/contract/steps';
import {
  getFiscalYearAt,
  getFiscalYearFirstDate,
  toJapanDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {MAX_DAILY_STEPS, STEP_THRESHOLDS} from '@michikusa/core/rules/steps';
import type {ServerContext} from '../../context';
import {requireFound} from '../../http/requireFound';
import {completeDueVirtualRuns} from '../courses/virtualRuns';

const THRESHOLD_STEPS = STEP_THRESHOLDS.map(threshold => threshold.steps);
const THRESHOLD_POINTS = STEP_THRESHOLDS.map(threshold => threshold.points);

/**
 * One statement for any number of days; `buildSyncParameters` lists its parameters.
 * The walker is locked before any day is written, which rules out deadlocks.
 */
export const SYNC_STEPS_SQL = `
  with walker as (
    select id, steps_earn_after from walkers where id = $1 for no key update
  ),
  raised_days as (
    insert into daily_steps as stored (walker_id, date, steps, source, synced_at, earning_steps)
    select walker.id, day.date, day.steps, day.source, $2,
      case when day.date < $8 or day.date <= walker.steps_earn_after then 0 end
    from walker, unnest($3::date[], $4::integer[], $5::step_source[]) as day (date, steps, source)
    on conflict (walker_id, date) do update
      set steps = excluded.steps, source = excluded.source, synced_at = excluded.synced_at,
        earning_steps = case when excluded.earning_steps = 0 then coalesce(stored.earning_steps, stored.steps) end
      where excluded.steps > stored.steps and stored.correction_reason is null
    returning date, steps
  ),
  awards as (
    select array_agg(
      row(
        'steps', to_char(day.date, 'YYYY-MM-DD') || ':' || threshold.steps,
        threshold.points, day.date, threshold.steps
      )::ledger_posting
      order by day.date, threshold.steps
    ) as postings
    from walker, raised_days as day
    join unnest($6::integer[], $7::integer[]) as threshold (steps, points) on day.steps >= threshold.steps
    where day.date >= $8 and day.date > coalesce(walker.steps_earn_after, '-infinity')
  )
  select
    result.posted_amount as "pointsAwarded",
    result.new_balance as balance,
    has_active_virtual_run(walker.id) as "hasVirtualRun"
  from walker, awards, post_ledger_entries(walker.id, $9, awards.postings, $2, false) as result`;

export function buildSyncParameters(
  walkerId: string,
  days: SyncedDay[],
  now: Date,
) {
  const fiscalYear = getFiscalYearAt(now);
  return [
    walkerId,
    now.toISOString(),
    days.map(day => day.date),
    days.map(day => day.steps),
    days.map(day => day.source),
    THRESHOLD_STEPS,
    THRESHOLD_POINTS,
    getFiscalYearFirstDate(fiscalYear),
    fiscalYear,
  ];
}

function getDayStatus(day: SyncedDay, today: IsoDate): DayStatus {
  if (day.date > today) {
    return 'futureDate';
  }
  return day.steps > MAX_DAILY_STEPS ? 'tooManySteps' : 'accepted';
}

/** An upsert cannot touch a row twice, and totals for one date are never added. */
function keepLargestPerDate(days: SyncedDay[]): SyncedDay[] {
  const ascendingDays = days.toSorted(
    (first, second) => first.steps - second.steps,
  );
  return [...new Map(ascendingDays.map(day => [day.date, day])).values()];
}

export async function syncSteps(
  context: ServerContext,
  walkerId: string,
  days: SyncedDay[],
): Promise<StepSyncResult> {
  const now = context.clock.now();
  const today = toJapanDate(now);
  const acceptedDays = days.filter(
    day => getDayStatus(day, today) === 'accepted',
  );
  const {rows} = await context.pool.query<{
    pointsAwarded: number;
    balance: number;
    hasVirtualRun: boolean;
  }>({
    name: 'sync_steps',
    text: SYNC_STEPS_SQL,
    values: buildSyncParameters(
      walkerId,
      keepLargestPerDate(acceptedDays),
      now,
    ),
  });
  const stepAward = requireFound(rows[0], `Walker ${walkerId}`);
  // If this fails, the phone repeats the sync, and the repeat finds the run still due.
  const courseAward = stepAward.hasVirtualRun
    ? await completeDueVirtualRuns(context.db, walkerId, now)
    : undefined;
  return {
    balance: (courseAward ?? stepAward).balance,
    pointsAwarded: stepAward.pointsAwarded + (courseAward?.postedAmount ?? 0),
    days: days.map(day => ({date: day.date, status: getDayStatus(day, today)})),
  };
}
