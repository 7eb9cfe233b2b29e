import type {
  ReportedName,
  ReportedNameQuery,
} from '@michikusa/core/contract/staff/moderation';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';
import {selectPage} from '../../../db/paging';

export async function listReportedNames(
  db: Database,
  query: ReportedNameQuery,
): Promise<{items: ReportedName[]; total: number}> {
  const subjects = db
    .selectFrom('nameReports as report')
    .leftJoin('profiles', 'profiles.walkerId', 'report.walkerId')
    .leftJoin('groups', 'groups.id', 'report.groupId')
    .select(eb => [
      'groups.id as groupId',
      sql<string>`coalesce(profiles.walker_id, groups.id)`.as('id'),
      sql<string>`coalesce(nickname, name)`.as('name'),
      sql<string[]>`array_agg(distinct reported_name)`.as('reportedNames'),
      eb.fn.count<number>('reporterId').distinct().as('reporterCount'),
      sql<Date>`max(report.created_at)`.as('lastReportedAt'),
    ])
    .where('resolvedAt', 'is', null)
    .groupBy(['profiles.walkerId', 'groups.id']);
  const {items, total} = await selectPage(db, subjects, query);
  return {
    total,
    items: items.map(({groupId, ...row}) => ({
      ...row,
      subject: groupId ? 'group' : 'walker',
      lastReportedAt: row.lastReportedAt.toISOString(),
    })),
  };
}
