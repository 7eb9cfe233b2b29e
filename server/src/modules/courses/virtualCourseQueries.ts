import {milestonesSchema} from '@michikusa/core/contract/courseContent';
import type {
  VirtualCourse,
  VirtualCourseSummary,
} from '@michikusa/core/contract/courses';
import {getImageUrl} from '@michikusa/core/contract/images';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import {sql, type InferResult} from 'kysely';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';
import {selectCourses} from './courseQueries';
import {listActiveVirtualRuns} from './virtualRuns';

function selectVirtualCourses(db: Database, walkerId: string, now: Date) {
  return selectCourses(db, 'virtual', walkerId, now).select(
    sql<boolean>`coalesce(publish_at <= ${now}, false)`.as('isJoinable'),
  );
}

/** Active runs, then the last completed run of each course. */
async function listLatestRuns(db: Database, walkerId: string, now: Date) {
  const activeRuns = await listActiveVirtualRuns(db, walkerId, now);
  const completedRuns = await db
    .selectFrom('courseRuns')
    .distinctOn('courseId')
    .selectAll()
    .select(eb => eb.fn.coalesce('finalProgressM', 'lengthM').as('progressM'))
    .where('walkerId', '=', walkerId)
    .where('courseType', '=', 'virtual')
    .where('state', '=', 'completed')
    .orderBy('courseId')
    .orderBy('endedAt', 'desc')
    .execute();
  return [...activeRuns, ...completedRuns];
}

function toSummary(
  course: InferResult<ReturnType<typeof selectVirtualCourses>>[number],
  latestRuns: Awaited<ReturnType<typeof listLatestRuns>>,
) {
  const run = latestRuns.find(({courseId}) => courseId === course.id);
  const isActive = run?.state === 'active';
  return {
    ...course,
    imageUrl: getImageUrl(course.imageId),
    lengthM: run?.lengthM ?? course.lengthM,
    points: isActive ? run.points : course.points,
    run: run
      ? {
          id: run.id,
          state: isActive ? 'active' : 'completed',
          joinedOn: toJapanDate(run.startedAt),
          progressM: run.progressM,
          pointsAwarded: run.pointsAwarded,
        }
      : null,
  } satisfies VirtualCourseSummary;
}

/** A withdrawn course stays listed for a walker who is on it. */
export async function listVirtualCourses(
  db: Database,
  walkerId: string,
  now: Date,
): Promise<VirtualCourseSummary[]> {
  const latestRuns = await listLatestRuns(db, walkerId, now);
  const rows = await selectVirtualCourses(db, walkerId, now).execute();
  const courses = rows.map(row => toSummary(row, latestRuns));
  return [
    ...courses.filter(({run}) => run?.state === 'active'),
    ...courses.filter(
      ({run, isJoinable}) => run?.state !== 'active' && isJoinable,
    ),
  ];
}

export async function getVirtualCourse(
  db: Database,
  walkerId: string,
  courseId: string,
  now: Date,
): Promise<VirtualCourse> {
  const latestRuns = await listLatestRuns(db, walkerId, now);
  const hasRun = latestRuns.some(run => run.courseId === courseId);
  const row = requireFound(
    await selectVirtualCourses(db, walkerId, now)
      .select(['description', 'milestones'])
      .where('id', '=', courseId)
      .$if(!hasRun, query => query.where('publishAt', '<=', now))
      .executeTakeFirst(),
    `Course ${courseId}`,
  );
  const summary = toSummary(row, latestRuns);
  const {run, lengthM} = summary;
  const milestones = milestonesSchema.parse(row.milestones).map(milestone => {
    // The course may have been lengthened since the run began.
    const atM = Math.min(milestone.atM, lengthM);
    const isReached = run !== null && run.progressM >= atM;
    return {
      atM,
      title: milestone.title,
      isReached,
      description: isReached ? milestone.description : '',
      imageUrl: isReached ? getImageUrl(milestone.imageId) : null,
    };
  });
  return {...summary, description: row.description, milestones};
}
