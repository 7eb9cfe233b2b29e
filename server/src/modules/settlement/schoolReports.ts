import type {Publication} from '@michikusa/core/contract/staff/content';
import {
  schoolChoiceRoutes,
  staffSchoolReportRoutes,
  type schoolReportInputSchema,
} from '@michikusa/core/contract/staff/schoolReports';
import type {FastifyInstance} from 'fastify';
import type {z} from 'zod';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {addRoute} from '../../http/router';
import {assertImagesExist} from '../images/assertImagesExist';
import {PHOTOS_COLUMN, selectReports} from '../impact/reports';
import {addContentRoutes} from '../publishing/addContentRoutes';
import {
  createPublicationList,
  resolvePublishAt,
  withPublication,
} from '../publishing/publication';
import {selectUsageCount} from '../publishing/selectUsageCount';

type ReportInput = z.infer<typeof schoolReportInputSchema>;

function selectReportRecords(db: Database) {
  return selectReports(db).select([
    'notices.version',
    selectUsageCount('notices', 'noticeReads', 'noticeId'),
  ]);
}

async function buildColumns(
  db: Database,
  input: ReportInput,
  now: Date,
  previous?: Publication,
) {
  const {status, photos, ...columns} = input;
  await assertImagesExist(db, 'photos', photos);
  return {
    ...columns,
    imageId: photos[0]?.imageId ?? null,
    photos: JSON.stringify(photos),
    publishAt: resolvePublishAt({input, previous}, now),
  };
}

export function addSchoolReportRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, schoolChoiceRoutes.listSchoolChoices, async () => ({
    schools: await context.db
      .selectFrom('schools')
      .select(['id', 'name', 'ward'])
      .orderBy(eb => eb.fn.coalesce('nameKana', 'name'))
      .execute(),
  }));

  addContentRoutes(app, context, staffSchoolReportRoutes, {
    resource: 'schoolReports',
    table: 'notices',
    list: createPublicationList(selectReportRecords, withPublication),

    async find(db, id, now) {
      const row = await selectReportRecords(db)
        .select(['body', PHOTOS_COLUMN])
        .where('notices.id', '=', id)
        .executeTakeFirst();
      return row && withPublication(row, now);
    },

    async insert(trx, id, input, now) {
      const columns = await buildColumns(trx, input, now);
      await trx
        .insertInto('notices')
        .values({...columns, id})
        .execute();
    },

    async update(trx, previous, input, now) {
      const columns = await buildColumns(trx, input, now, previous);
      await trx
        .updateTable('notices')
        .set(columns)
        .where('id', '=', previous.id)
        .execute();
    },
  });
}
