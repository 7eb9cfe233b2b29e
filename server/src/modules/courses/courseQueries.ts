import {
  checkpointsSchema,
  polylinesSchema,
} from '@michikusa/core/contract/courseContent';
import type {Course, CourseSummary} from '@michikusa/core/contract/courses';
import {getImageUrl} from '@michikusa/core/contract/images';
import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import type {Coordinate} from '@michikusa/core/rules/geo';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import type {CourseType} from '../../db/schema';
import {requireFound} from '../../http/requireFound';
import {downsamplePolylines} from '../imports/courses/geometry';
import {COURSE_LEDGER_KINDS} from './runs';

// Phones cache each reply, so a dense recording is thinned.
const MAX_ROUTE_POINT_COUNT = 1000;

/** Courses of `type` in listing order, unpublished ones included. */
export function selectCourses(
  db: Database,
  type: CourseType,
  walkerId: string,
  now: Date,
) {
  const earnedCourseIds = db
    .selectFrom('ledgerEntries')
    .select('refId')
    .where('walkerId', '=', walkerId)
    .where('fiscalYear', '=', getFiscalYearAt(now))
    .where('kind', '=', COURSE_LEDGER_KINDS[type]);
  return db
    .selectFrom('courses')
    .select(['id', 'title', 'imageId', 'lengthM', 'points', 'isRecommended'])
    .select(sql<boolean>`id::text in ${earnedCourseIds}`.as('hasEarned'))
    .where('type', '=', type)
    .orderBy('isRecommended', 'desc')
    .orderBy('lengthM')
    .orderBy('id');
}

function selectRealCourses(db: Database, walkerId: string, now: Date) {
  return selectCourses(db, 'real', walkerId, now)
    .select(['areaId', 'isStepFree'])
    .select(sql<Coordinate | null>`checkpoints -> 0`.as('start'))
    .where('publishAt', '<=', now);
}

export async function listCourses(
  db: Database,
  walkerId: string,
  now: Date,
): Promise<CourseSummary[]> {
  const rows = await selectRealCourses(db, walkerId, now).execute();
  return rows.map(row => ({...row, imageUrl: getImageUrl(row.imageId)}));
}

export async function getCourse(
  db: Database,
  walkerId: string,
  courseId: string,
  now: Date,
): Promise<Course> {
  const row = requireFound(
    await selectRealCourses(db, walkerId, now)
      .select(['description', 'polylines', 'checkpoints'])
      .where('id', '=', courseId)
      .executeTakeFirst(),
    `Course ${courseId}`,
  );
  return {
    ...row,
    imageUrl: getImageUrl(row.imageId),
    polylines: downsamplePolylines(
      polylinesSchema.parse(row.polylines),
      MAX_ROUTE_POINT_COUNT,
    ),
    checkpoints: checkpointsSchema.parse(row.checkpoints),
  };
}
