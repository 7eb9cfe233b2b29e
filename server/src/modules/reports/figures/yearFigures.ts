import {
  getDayStart,
  getFiscalYearEnd,
  getFiscalYearFirstDate,
  getFiscalYearLastDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';
import {buildJapanDateSql} from '../../../db/japanDate';
import {
  selectWalkerTotals,
  sumWalkerTotals,
  type PointTotal,
} from './monthFigures';

export interface TakeUp {
  title: string;
  startedCount: number;
  completedCount: number;
}

export interface YearFigures {
  donated: PointTotal;
  expired: PointTotal;
  donationsByMonth: (PointTotal & {month: IsoDate})[];
  donationsBySchool: (PointTotal & {schoolName: string | null})[];
  courses: TakeUp[];
  events: TakeUp[];
}

/** All deleted accounts together count as one person, because they cannot be told apart. */
function selectDonationTotal(db: Database, fiscalYear: number) {
  return db
    .selectFrom('donations')
    .select([
      sql<number>`coalesce(sum(points), 0)`.as('points'),
      sql<number>`count(distinct walker_id) + least(count(*) - count(walker_id), 1)`.as(
        'personCount',
      ),
    ])
    .where('fiscalYear', '=', fiscalYear);
}

/** A run that spans two fiscal years is taken up in both, and completed in the second. */
async function listCourseTakeUp(
  db: Database,
  yearStart: Date,
  periodEnd: Date,
): Promise<TakeUp[]> {
  const {rows} = await sql<TakeUp>`
    select
      title,
      count(distinct walker_id) as started_count,
      count(distinct walker_id) filter (where state = 'completed' and ended_at <= ${periodEnd}) as completed_count
    from courses
    left join course_runs on course_id = courses.id
      and started_at <= ${periodEnd} and coalesce(ended_at, 'infinity') >= ${yearStart}
    where walker_id is not null or publish_at <= ${periodEnd}
    group by courses.id
    order by type, title`.execute(db);
  return rows;
}

/** A rally is taken up with its first stamp, and completed with its last. */
async function listEventTakeUp(
  db: Database,
  yearStart: Date,
  periodEnd: Date,
): Promise<TakeUp[]> {
  const {rows} = await sql<TakeUp>`
    with visits as (
      select event_id, walker_id, created_at, true as is_completion from event_participations
      union all
      select event_id, walker_id, created_at, false from stamps join rally_spots on rally_spots.id = spot_id
    )
    select
      title,
      count(distinct walker_id) as started_count,
      count(*) filter (where is_completion) as completed_count
    from events
    left join visits on event_id = events.id and created_at between ${yearStart} and ${periodEnd}
    where walker_id is not null
      or (publish_at <= ${periodEnd} and starts_at <= ${periodEnd} and ends_at >= ${yearStart})
    group by events.id
    order by starts_at, title`.execute(db);
  return rows;
}

export async function computeYearFigures(
  db: Database,
  fiscalYear: number,
  now: Date,
): Promise<YearFigures> {
  const yearStart = getDayStart(getFiscalYearFirstDate(fiscalYear));
  const nextYearStart = getFiscalYearEnd(fiscalYear);
  const periodEnd = new Date(
    Math.min(now.getTime(), nextYearStart.getTime() - 1),
  );
  // A standing donation is made after the year's end, and booked to its last day.
  const bookedMonth = sql<IsoDate>`date_trunc(
    'month', least(${buildJapanDateSql('createdAt')}, ${getFiscalYearLastDate(fiscalYear)})::timestamp
  )::date`;
  const donations = selectDonationTotal(db, fiscalYear);
  const expiry = await sumWalkerTotals(
    db,
    selectWalkerTotals(db, nextYearStart)
      .where('fiscalYear', '=', fiscalYear)
      .where('kind', '=', 'expiry'),
  );
  return {
    donated: await donations.executeTakeFirstOrThrow(),
    expired: {...expiry, points: Math.abs(expiry.points)},
    donationsByMonth: await donations
      .select(bookedMonth.as('month'))
      .groupBy('month')
      .orderBy('month')
      .execute(),
    donationsBySchool: await donations
      .leftJoin('schools', 'schools.id', 'schoolId')
      .select('name as schoolName')
      .groupBy('schools.id')
      .orderBy(sql`coalesce(name_kana, name)`)
      .execute(),
    courses: await listCourseTakeUp(db, yearStart, periodEnd),
    events: await listEventTakeUp(db, yearStart, periodEnd),
  };
}
