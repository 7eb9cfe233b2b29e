import {LEDGER_KINDS_BY_FILTER} from '@michikusa/core/contract/points';
import {
  getDayStart,
  getMonthFirstDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {IMPLAUSIBLE_DAILY_STEPS} from '@michikusa/core/rules/review';
import type {Cell} from '@michikusa/core/rules/suppression';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';
import {buildJapanDateSql} from '../../../db/japanDate';

/** `personCount` counts the walkers who have a day with steps. */
export interface Activity extends Cell {
  registeredCount: number;
  steps: number;
  dayCount: number;
}

/** Exactly one of the three keys is set. */
export interface ActivityGroup extends Activity {
  birthYear: number | null;
  areaId: string | null;
  signUpMonth: IsoDate | null;
}

export interface PointTotal extends Cell {
  points: number;
}

export interface MonthFigures {
  activityGroups: ActivityGroup[];
  earned: PointTotal;
}

/** Leaves out implausible days, and the days before sign-up that a first sync brings along. */
async function listActivityGroups(
  db: Database,
  month: IsoDate,
  today: IsoDate,
): Promise<ActivityGroup[]> {
  const nextMonth = getMonthFirstDate(month, 1);
  const {rows} = await sql<ActivityGroup>`
    with members as (
      select walker_id, birth_year, area_id, ${buildJapanDateSql('createdAt')} as sign_up_date
      from walkers join profiles on walker_id = walkers.id
      where created_at < ${getDayStart(nextMonth)}
    ),
    totals as (
      select walker_id, sum(steps) as steps, count(*) as day_count
      from daily_steps
      where date >= ${month} and date < ${nextMonth} and date < ${today}
        and steps > 0 and steps < ${IMPLAUSIBLE_DAILY_STEPS}
        -- The lower bound keeps the hash table to the recent sign-ups.
        and not exists (
          select from walkers
          where id = walker_id and created_at >= ${getDayStart(month)} and date < ${buildJapanDateSql('createdAt')}
        )
      group by walker_id
    )
    select
      birth_year, area_id, date_trunc('month', sign_up_date::timestamp)::date as sign_up_month,
      count(*) as registered_count, count(steps) as person_count,
      coalesce(sum(steps), 0) as steps, coalesce(sum(day_count), 0) as day_count
    from members left join totals using (walker_id)
    group by grouping sets (birth_year, area_id, sign_up_month)
    order by sign_up_month`.execute(db);
  return rows;
}

/** Each walker's net amount of the ledger entries written from `periodStart` on. */
export function selectWalkerTotals(db: Database, periodStart: Date) {
  return db
    .selectFrom('ledgerEntries')
    .select(sql<number>`sum(amount)`.as('points'))
    .where('createdAt', '>=', periodStart)
    .groupBy('walkerId');
}

/** Grouping by walker first avoids the sort of every entry that `count(distinct)` needs. */
export function sumWalkerTotals(
  db: Database,
  walkerTotals: ReturnType<typeof selectWalkerTotals>,
): Promise<PointTotal> {
  return db
    .selectFrom(walkerTotals.as('walkerTotals'))
    .select([
      sql<number>`coalesce(sum(points), 0)`.as('points'),
      sql<number>`count(*)`.as('personCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Points count in the month of their posting, so a late sync cannot change a past month. */
export async function computeMonthFigures(
  db: Database,
  month: IsoDate,
  today: IsoDate,
): Promise<MonthFigures> {
  return {
    activityGroups: await listActivityGroups(db, month, today),
    earned: await sumWalkerTotals(
      db,
      selectWalkerTotals(db, getDayStart(month))
        .where('createdAt', '<', getDayStart(getMonthFirstDate(month, 1)))
        .where('kind', 'in', LEDGER_KINDS_BY_FILTER.earned),
    ),
  };
}
