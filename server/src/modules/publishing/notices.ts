import {staffNoticeRoutes} from '@michikusa/core/contract/staff/notices';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {addContentRoutes} from './addContentRoutes';
import {
  createPublicationList,
  resolvePublishAt,
  withPublication,
} from './publication';
import {selectUsageCount} from './selectUsageCount';

function selectNotices(db: Database) {
  return db
    .selectFrom('notices')
    .selectAll()
    .where('schoolId', 'is', null)
    .select(selectUsageCount('notices', 'noticeReads', 'noticeId'));
}

export function addNoticeRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addContentRoutes(app, context, staffNoticeRoutes, {
    resource: 'notices',
    table: 'notices',
    list: createPublicationList(selectNotices, withPublication),

    async find(db, id, now) {
      const row = await selectNotices(db)
        .where('id', '=', id)
        .executeTakeFirst();
      return row && withPublication(row, now);
    },

    async insert(trx, id, input, now) {
      const {status, ...columns} = input;
      const publishAt = resolvePublishAt({input}, now);
      await trx
        .insertInto('notices')
        .values({...columns, id, publishAt})
        .execute();
    },

    async update(trx, previous, input, now) {
      const {status, ...columns} = input;
      const publishAt = resolvePublishAt({input, previous}, now);
      await trx
        .updateTable('notices')
        .set({...columns, publishAt})
        .where('id', '=', previous.id)
        .execute();
    },
  });
}
