import {getImageUrl} from '@michikusa/core/contract/images';
import type {SchoolReport} from '@michikusa/core/contract/impact';
import {sql, type NotNull} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';

export const PHOTOS_COLUMN = sql<SchoolReport['photos']>`photos`.as('photos');

export function selectReports(db: Database) {
  return db
    .selectFrom('notices')
    .innerJoin('schools', 'schools.id', 'notices.schoolId')
    .select(['notices.id', 'schools.id as schoolId', 'name as schoolName'])
    .select(['fiscalYear', 'title', 'imageId', 'publishAt'])
    .$narrowType<{fiscalYear: NotNull}>();
}

/** Newest first. */
export function selectPublishedReports({db, clock}: ServerContext) {
  return selectReports(db)
    .where('publishAt', '<=', clock.now())
    .orderBy('publishAt', 'desc')
    .orderBy('notices.id')
    .$narrowType<{publishAt: NotNull}>();
}

export function toReportFields<
  Row extends {imageId: string | null; publishAt: Date},
>(row: Row) {
  return {
    ...row,
    imageUrl: getImageUrl(row.imageId),
    publishedAt: row.publishAt.toISOString(),
  };
}

export async function getSchoolReport(
  context: ServerContext,
  reportId: string,
): Promise<SchoolReport> {
  const row = await selectPublishedReports(context)
    .select(['body', PHOTOS_COLUMN])
    .where('notices.id', '=', reportId)
    .executeTakeFirst();
  return toReportFields(requireFound(row, `School report ${reportId}`));
}
