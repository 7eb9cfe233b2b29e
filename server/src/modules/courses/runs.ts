import type {LedgerKind} from '@michikusa/core/contract/points';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import type {CourseType} from '../../db/schema';
import {requireFound} from '../../http/requireFound';
import {
  lockWalker,
  postLedgerEntry,
  type PostingResult,
} from '../../ledger/postings';

export const COURSE_LEDGER_KINDS: Record<CourseType, LedgerKind> = {
  real: 'realCourse',
  virtual: 'virtualCourse',
};

interface RunKey {
  walkerId: string;
  courseId: string;
  courseType: CourseType;
}

/** Starts a run of a published course, with its own copy of what decides the award. */
export async function insertRun(
  trx: DatabaseTransaction,
  key: RunKey,
  now: Date,
) {
  const course = requireFound(
    await trx
      .selectFrom('courses')
      .select(['lengthM', 'points', 'checkpoints'])
      .where('id', '=', key.courseId)
      .where('type', '=', key.courseType)
      .where('publishAt', '<=', now)
      .forKeyShare()
      .executeTakeFirst(),
    `Course ${key.courseId}`,
  );
  return trx
    .insertInto('courseRuns')
    .values({
      ...key,
      ...course,
      checkpoints: JSON.stringify(course.checkpoints),
      startedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function getRun(
  trx: DatabaseTransaction,
  walkerId: string,
  runId: string,
) {
  return requireFound(
    await trx
      .selectFrom('courseRuns')
      .selectAll()
      .where('id', '=', runId)
      .where('walkerId', '=', walkerId)
      .executeTakeFirst(),
    `Run ${runId}`,
  );
}

/** Requires the walker's lock. The ledger's unique key limits a course to one award per fiscal year. */
export async function completeRun(
  trx: DatabaseTransaction,
  runId: string,
  now: Date,
  finalProgressM: number | null = null,
): Promise<PostingResult> {
  const run = await trx
    .selectFrom('courseRuns')
    .innerJoin('courses', 'courses.id', 'courseId')
    .select([
      'walkerId',
      'courseId',
      'courseType',
      'courseRuns.points',
      'title',
    ])
    .where('courseRuns.id', '=', runId)
    .executeTakeFirstOrThrow();
  const result = await postLedgerEntry(
    trx,
    {
      walkerId: run.walkerId,
      kind: COURSE_LEDGER_KINDS[run.courseType],
      refId: run.courseId,
      amount: run.points,
      label: run.title,
    },
    now,
  );
  await trx
    .updateTable('courseRuns')
    .set({
      state: 'completed',
      endedAt: now,
      pointsAwarded: result.postedAmount,
      finalProgressM,
    })
    .where('id', '=', runId)
    .execute();
  return result;
}

export async function markRunAbandoned(
  trx: DatabaseTransaction,
  runId: string,
  now: Date,
): Promise<void> {
  await trx
    .updateTable('courseRuns')
    .set({state: 'abandoned', endedAt: now})
    .where('id', '=', runId)
    .where('state', '=', 'active')
    .execute();
}

export function abandonRun(
  {db, clock}: ServerContext,
  walkerId: string,
  runId: string,
): Promise<void> {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const run = await getRun(trx, walkerId, runId);
    await markRunAbandoned(trx, run.id, clock.now());
  });
}
