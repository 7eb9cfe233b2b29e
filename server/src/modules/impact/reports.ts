import {getImageUrl} from '@michikusa/core/contract/images';
import type {SchoolReport} from '@michikusa/core/contract/impact';
import type {NotNull} from 'kysely';
import type {ServerContext} from '../../context';
import {requireFound} from '../../http/requireFound';

/** Newest first. */
export function selectPublishedReports({db, clock}: ServerContext) {
  return db
    .selectFrom('notices')
    .innerJoin('schools', 'schools.id', 'notices.schoolId')
    .select(['notices.id', 'schools.id as schoolId', 'name as schoolName'])
    .select(['fiscalYear', 'title', 'imageId', 'publishAt'])
    .where('publishAt', '<=', clock.now())
    .orderBy('publishAt', 'desc')
    .orderBy('notices.id')
    .$narrowType<{fiscalYear: NotNull; publishAt: NotNull}>();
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
    .select('body')
    .select(eb =>
      eb.ref('photos').$castTo<SchoolReport['photos']>().as('photos'),
    )
    .where('notices.id', '=', reportId)
    .executeTakeFirst();
  return toReportFields(requireFound(row, `School report ${reportId}`));
}
