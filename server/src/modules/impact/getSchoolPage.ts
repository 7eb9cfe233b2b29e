import {
  MAX_LISTED_REPORT_COUNT,
  type SchoolPage,
} from '@michikusa/core/contract/impact';
import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import {requireFound} from '../../http/requireFound';
import {estimateShares} from '../settlement/schoolTotals';
import {selectPublishedReports, toReportFields} from './reports';

export async function getSchoolPage(
  context: ServerContext,
  walkerId: string,
  schoolId: string,
): Promise<SchoolPage> {
  const {db, clock} = context;
  const fiscalYear = getFiscalYearAt(clock.now());
  const {schools, ...terms} = await estimateShares(db, fiscalYear);
  const school = requireFound(
    schools.find(({id}) => id === schoolId),
    `School ${schoolId}`,
  );
  const {ownPoints} = await db
    .selectFrom('donations')
    .select(sql<number>`coalesce(sum(points), 0)`.as('ownPoints'))
    .where(eb => eb.and({walkerId, schoolId, fiscalYear}))
    .executeTakeFirstOrThrow();
  const settledYears = await db
    .selectFrom('settlementLines')
    .select(['fiscalYear', 'yen'])
    .where('schoolId', '=', schoolId)
    .orderBy('fiscalYear', 'desc')
    .execute();
  const reports = await selectPublishedReports(context)
    .where('schools.id', '=', schoolId)
    .limit(MAX_LISTED_REPORT_COUNT)
    .execute();

  return {
    ...school,
    ...terms,
    fiscalYear,
    ownPoints,
    settledYears,
    reports: reports.map(toReportFields),
  };
}
