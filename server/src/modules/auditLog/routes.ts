import {
  auditLogRoutes,
  type AuditFilter,
} from '@michikusa/core/contract/staff/auditLog';
import {toJapanDate, toJapanTime} from '@michikusa/core/rules/calendar';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {selectPage} from '../../db/paging';
import {addRoute} from '../../http/router';
import {CSV_BATCH_SIZE, sendCsv} from '../../http/sendCsv';
import {recordAuditEvent} from './recordAuditEvent';
import {selectAuditEvents} from './selectAuditEvents';

const CSV_HEADERS = {
  ja: [
    '日時（日本時間）',
    '職員',
    'メールアドレス',
    '操作',
    '対象',
    '対象ID',
    '利用者ID',
    '詳細',
  ],
  en: [
    'Time (Japan)',
    'Staff member',
    'Email',
    'Action',
    'Target',
    'Target ID',
    'Walker ID',
    'Details',
  ],
};

async function* generateCsvRows(db: Database, filter: AuditFilter) {
  const events = selectAuditEvents(db, filter)
    .orderBy('event.id')
    .stream(CSV_BATCH_SIZE);
  for await (const event of events) {
    yield [
      `${toJapanDate(event.createdAt)} ${toJapanTime(event.createdAt)}`,
      event.staffName,
      event.staffEmail,
      event.action,
      event.targetLabel,
      event.targetId,
      event.walkerId,
      Object.entries(event.details)
        .map(([key, value]) => `${key}: ${value}`)
        .join('; '),
    ];
  }
}

export function registerAuditLogRoutes(
  app: FastifyInstance,
  {db, clock}: ServerContext,
): void {
  addRoute(app, auditLogRoutes.list, async ({query}) => {
    const page = await selectPage(db, selectAuditEvents(db, query), query);
    return {
      ...page,
      items: page.items.map(event => ({
        ...event,
        createdAt: event.createdAt.toISOString(),
      })),
    };
  });

  addRoute(app, auditLogRoutes.listActions, async () => {
    const rows = await db
      .selectFrom('auditEvents')
      .select('action')
      .distinct()
      .orderBy('action')
      .execute();
    return {actions: rows.map(row => row.action)};
  });

  addRoute(app, auditLogRoutes.exportCsv, async ({query, staff, reply}) => {
    await recordAuditEvent(
      db,
      {staffId: staff.id, action: 'auditLog.export'},
      clock.now(),
    );
    return sendCsv(reply, {
      fileName: `audit-log-${toJapanDate(clock.now())}.csv`,
      header: CSV_HEADERS[query.language],
      rows: generateCsvRows(db, query),
    });
  });
}
