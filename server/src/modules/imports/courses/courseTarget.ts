import {
  checkpointsSchema,
  polylinesSchema,
} from '@michikusa/core/contract/courseContent';
import type {ImportedCourse} from '@michikusa/core/contract/staff/imports';
import {MIN_COURSE_POINTS} from '@michikusa/core/rules/awards';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';
import type {ImportTarget} from '../runImport';
import {COURSE_RULES, type StoredCourse} from './courseRules';

function selectRealCourses(db: Database) {
  return db
    .selectFrom('courses')
    .select('id')
    .where('type', '=', 'real')
    .orderBy('id');
}

export const COURSE_TARGET: ImportTarget<ImportedCourse, StoredCourse> = {
  kind: 'courses',
  rules: COURSE_RULES,

  // Loading every route would block the event loop, and a match has the same title or the same first point.
  async listStored(db, rows) {
    const titles = rows.map(({record}) => record.name);
    const firstPoints = rows.map(({record}) =>
      JSON.stringify(record.polylines[0]?.[0]),
    );
    const courses = await selectRealCourses(db)
      .select([
        'title as name',
        'description',
        'lengthM',
        'polylines',
        'checkpoints',
        'publishAt',
      ])
      .where(
        sql<boolean>`(title = any(${titles}::text[]) or polylines #> '{0,0}' = any(${firstPoints}::jsonb[]))`,
      )
      .execute();
    return courses.map(course => ({
      ...course,
      polylines: polylinesSchema.parse(course.polylines),
      checkpoints: checkpointsSchema.parse(course.checkpoints),
    }));
  },

  lockStored: trx => selectRealCourses(trx).forNoKeyUpdate().execute(),

  async writeRecords(trx, writes) {
    await trx
      .insertInto('courses')
      .values(
        writes.map(course => ({
          id: course.id,
          type: 'real',
          title: course.name,
          description: course.description,
          lengthM: course.lengthM,
          points: MIN_COURSE_POINTS,
          polylines: JSON.stringify(course.polylines),
          checkpoints: JSON.stringify(course.checkpoints),
        })),
      )
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(eb => ({
          lengthM: eb.ref('excluded.lengthM'),
          polylines: eb.ref('excluded.polylines'),
          checkpoints: eb.ref('excluded.checkpoints'),
          version: eb('courses.version', '+', 1),
        })),
      )
      .execute();
  },
};
