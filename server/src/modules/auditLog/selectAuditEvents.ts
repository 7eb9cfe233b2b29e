import type {AuditFilter} from '@michikusa/core/contract/staff/auditLog';
import {addDays, getDayStart} from '@michikusa/core/rules/calendar';
import type {Database} from '../../db/database';
import {matchSearchText} from '../../db/paging';

const SEARCH_COLUMNS = [
  'name',
  'email',
  'action',
  'targetId',
  'targetLabel',
  'walkerId',
  'details',
];

export function selectAuditEvents(db: Database, filter: AuditFilter) {
  let query = db
    .selectFrom('auditEvents as event')
    .leftJoin('staffMembers', 'staffMembers.id', 'event.staffId')
    .select(eb => [
      'event.id',
      'event.createdAt',
      'name as staffName',
      'email as staffEmail',
      'action',
      'targetId',
      'targetLabel',
      'walkerId',
      eb.ref('details').$castTo<Record<string, unknown>>().as('details'),
    ])
    .where(matchSearchText(SEARCH_COLUMNS, filter.q));
  if (filter.action) {
    query = query.where('action', '=', filter.action);
  }
  if (filter.walkerId) {
    query = query.where('walkerId', '=', filter.walkerId);
  }
  if (filter.firstDate) {
    query = query.where('event.createdAt', '>=', getDayStart(filter.firstDate));
  }
  if (filter.lastDate) {
    const periodEnd = getDayStart(addDays(filter.lastDate, 1));
    query = query.where('event.createdAt', '<', periodEnd);
  }
  return query;
}
