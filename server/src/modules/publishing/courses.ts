import {
  checkpointsSchema,
  milestonesSchema,
  polylinesSchema,
} from '@michikusa/core/contract/courseContent';
import type {Publication} from '@michikusa/core/contract/staff/content';
import {
  staffRealCourseRoutes,
  staffVirtualCourseRoutes,
  type RealCourseInput,
  type VirtualCourseInput,
} from '@michikusa/core/contract/staff/courses';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import type {CourseType} from '../../db/schema';
import {assertImagesExist} from '../images/assertImagesExist';
import {addContentRoutes} from './addContentRoutes';
import {
  createPublicationList,
  resolvePublishAt,
  withPublication,
} from './publication';
import {selectUsageCount} from './selectUsageCount';

// Fits the longest route that the contract allows.
const COURSE_BODY_LIMIT_BYTES = 32 * 1024 * 1024;

type CourseInput = RealCourseInput | VirtualCourseInput;

async function toColumns(
  db: Database,
  input: CourseInput,
  now: Date,
  previous?: Publication,
) {
  const publishAt = resolvePublishAt({input, previous}, now);
  if ('milestones' in input) {
    const {status, milestones, ...columns} = input;
    await assertImagesExist(db, 'milestones', milestones);
    const sortedMilestones = milestones.toSorted(
      (first, second) => first.atM - second.atM,
    );
    return {
      ...columns,
      publishAt,
      milestones: JSON.stringify(sortedMilestones),
    };
  }
  const {status, polylines, checkpoints, ...columns} = input;
  return {
    ...columns,
    publishAt,
    polylines: JSON.stringify(polylines),
    checkpoints: JSON.stringify(checkpoints),
  };
}

function createCourseStore(type: CourseType, resource: string) {
  const selectCourses = (db: Database) =>
    db
      .selectFrom('courses')
      .select(['id', 'title', 'lengthM', 'points', 'publishAt', 'version'])
      .select(selectUsageCount('courses', 'courseRuns', 'courseId'))
      .where('type', '=', type);

  return {
    resource,
    table: 'courses' as const,
    bodyLimit: COURSE_BODY_LIMIT_BYTES,
    list: createPublicationList(selectCourses, withPublication),

    async find(db: Database, id: string, now: Date) {
      const row = await selectCourses(db)
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      return (
        row && {
          ...withPublication(row, now),
          polylines: polylinesSchema.parse(row.polylines),
          checkpoints: checkpointsSchema.parse(row.checkpoints),
          milestones: milestonesSchema.parse(row.milestones),
        }
      );
    },

    async insert(trx: Database, id: string, input: CourseInput, now: Date) {
      const columns = await toColumns(trx, input, now);
      await trx
        .insertInto('courses')
        .values({...columns, id, type})
        .execute();
    },

    // A run holds its own copy of the length, points and checkpoints, so no edit reaches it.
    async update(
      trx: Database,
      previous: Publication & {id: string},
      input: CourseInput,
      now: Date,
    ) {
      const columns = await toColumns(trx, input, now, previous);
      await trx
        .updateTable('courses')
        .set(columns)
        .where('id', '=', previous.id)
        .execute();
    },
  };
}

export function addCourseRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addContentRoutes(
    app,
    context,
    staffRealCourseRoutes,
    createCourseStore('real', 'courses'),
  );
  addContentRoutes(
    app,
    context,
    staffVirtualCourseRoutes,
    createCourseStore('virtual', 'virtualCourses'),
  );
}
