import {
  DONATION_PAGE_SIZE,
  MAX_LISTED_REPORT_COUNT,
  type DonationPage,
  type GivingYear,
} from '@michikusa/core/contract/impact';
import {
  calculateDonationYen,
  DEFAULT_POINTS_PER_YEN,
} from '@michikusa/core/rules/settlement';
import {sql, type SqlBool} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {selectDonationDate} from '../donations/selectDonationDate';
import {selectPublishedReports, toReportFields} from './reports';

interface YearRow {
  fiscalYear: number;
  points: number;
  tickets: number;
  cityPoints: number;
  pointsPerYen: number;
  budgetYen: number | null;
  isSettled: boolean;
}

/** The years in which the walker donated, with what is needed to value a donation. */
function selectYears(db: Database, walkerId: string) {
  const years = sql<YearRow>`(
    select
      own.*,
      (select sum(points) from donation_totals where fiscal_year = own.fiscal_year) as city_points,
      coalesce(points_per_yen, ${DEFAULT_POINTS_PER_YEN}) as points_per_yen,
      budget_yen,
      approved_at is not null as is_settled
    from (
      select fiscal_year, sum(points) as points, sum(tickets_issued) as tickets
      from donations where walker_id = ${walkerId} group by fiscal_year
    ) as own
    left join settlement_plans using (fiscal_year)
    left join settlements using (fiscal_year)
  )`;
  return db.selectFrom(years.as('years')).selectAll();
}

function listRecipients(db: Database, walkerId: string) {
  return db
    .selectFrom('donations')
    .leftJoin('schools', 'schools.id', 'donations.schoolId')
    .leftJoin('settlementLines as lines', join =>
      join
        .onRef('lines.schoolId', '=', 'donations.schoolId')
        .onRef('lines.fiscalYear', '=', 'donations.fiscalYear'),
    )
    .select(({fn}) => [
      'donations.fiscalYear',
      'schools.id as schoolId',
      'schools.name as schoolName',
      'lines.yen as settledYen',
      fn.sum<number>('donations.points').as('points'),
    ])
    .where('walkerId', '=', walkerId)
    .groupBy(['donations.fiscalYear', 'schools.id', 'lines.yen'])
    .orderBy('points', 'desc')
    .orderBy('schools.id')
    .execute();
}

export async function listGivingYears(
  context: ServerContext,
  walkerId: string,
): Promise<GivingYear[]> {
  const years = await selectYears(context.db, walkerId)
    .orderBy('fiscalYear', 'desc')
    .execute();
  const recipients = await listRecipients(context.db, walkerId);
  const reports = await selectPublishedReports(context)
    .where(
      sql<SqlBool>`(school_id, fiscal_year) in (select school_id, fiscal_year from donations where walker_id = ${walkerId})`,
    )
    .execute();

  return years.map(year => ({
    ...year,
    yen: calculateDonationYen(year.points, year.cityPoints, year),
    recipients: recipients.filter(row => row.fiscalYear === year.fiscalYear),
    reports: reports
      .filter(report => report.fiscalYear === year.fiscalYear)
      .slice(0, MAX_LISTED_REPORT_COUNT)
      .map(toReportFields),
  }));
}

export async function listDonations(
  db: Database,
  walkerId: string,
  fiscalYear: number,
  beforeId?: string,
): Promise<DonationPage> {
  const year = await selectYears(db, walkerId)
    .where('fiscalYear', '=', fiscalYear)
    .executeTakeFirst();
  if (!year) {
    return {donations: [], nextCursor: null};
  }
  const isBeforeCursor = beforeId
    ? sql<SqlBool>`(created_at, donations.id) < (
        select created_at, id from donations where id = ${beforeId} and walker_id = ${walkerId}
      )`
    : sql<SqlBool>`true`;
  const rows = await db
    .selectFrom('donations')
    .leftJoin('schools', 'schools.id', 'donations.schoolId')
    .select(['donations.id', 'name as schoolName', 'points', 'isStanding'])
    .select(['ticketsIssued as tickets', selectDonationDate(fiscalYear)])
    .where(eb => eb.and({walkerId, fiscalYear}))
    .where(isBeforeCursor)
    .orderBy('createdAt', 'desc')
    .orderBy('donations.id', 'desc')
    .limit(DONATION_PAGE_SIZE + 1)
    .execute();

  const donations = rows.slice(0, DONATION_PAGE_SIZE).map(row => ({
    ...row,
    yen: calculateDonationYen(row.points, year.cityPoints, year),
  }));
  const lastId = donations.at(-1)?.id ?? null;
  return {
    donations,
    nextCursor: rows.length > DONATION_PAGE_SIZE ? lastId : null,
  };
}
