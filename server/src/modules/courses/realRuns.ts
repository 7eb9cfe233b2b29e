import {
  checkpointsSchema,
  type Checkpoint,
} from '@michikusa/core/contract/courseContent';
import type {
  CheckpointPass,
  PassReply,
  PassStatus,
  RunReply,
} from '@michikusa/core/contract/courses';
import {findFixProblem, isWithinRadius} from '@michikusa/core/rules/arrival';
import {isRunExpired, isTimedWithinRun} from '@michikusa/core/rules/courseRuns';
import type {Selectable} from 'kysely';
import type {ServerContext} from '../../context';
import type {DB} from '../../db/schema';
import {lockWalker} from '../../ledger/postings';
import {completeRun, getRun, insertRun, markRunAbandoned} from './runs';

type RunRow = Selectable<DB['courseRuns']>;

function toRunReply(row: RunRow, now: Date): RunReply {
  return {
    run: {
      ...row,
      startedAt: row.startedAt.toISOString(),
      checkpoints: checkpointsSchema.parse(row.checkpoints),
    },
    serverTime: now.toISOString(),
  };
}

export function startRun(
  {db, clock}: ServerContext,
  walkerId: string,
  courseId: string,
): Promise<RunReply> {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const now = clock.now();
    const activeRun = await trx
      .selectFrom('courseRuns')
      .selectAll()
      .where('walkerId', '=', walkerId)
      .where('courseType', '=', 'real')
      .where('state', '=', 'active')
      .executeTakeFirst();
    if (
      activeRun?.courseId === courseId &&
      !isRunExpired(activeRun.startedAt, now)
    ) {
      return toRunReply(activeRun, now);
    }
    // A phone that was signed out or replaced no longer knows its run, so refusing would lock the walker out.
    if (activeRun) {
      await markRunAbandoned(trx, activeRun.id, now);
    }
    return toRunReply(
      await insertRun(trx, {walkerId, courseId, courseType: 'real'}, now),
      now,
    );
  });
}

function getPassStatus(
  pass: CheckpointPass,
  checkpoint: Checkpoint | undefined,
  run: RunRow,
  now: Date,
): PassStatus {
  if (!checkpoint) {
    return 'unknownCheckpoint';
  }
  if (run.passedIndexes.includes(pass.checkpointIndex)) {
    return 'accepted';
  }
  if (!isTimedWithinRun(new Date(pass.passedAt), run, now)) {
    return 'outsideRun';
  }
  if (findFixProblem(pass)) {
    return 'unusableFix';
  }
  return isWithinRadius(pass, checkpoint) ? 'accepted' : 'tooFar';
}

/** Each pass gets its own status, so that a refused one does not block the others. */
export function recordPasses(
  {db, clock}: ServerContext,
  walkerId: string,
  runId: string,
  passes: CheckpointPass[],
): Promise<PassReply> {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const now = clock.now();
    const run = await getRun(trx, walkerId, runId);
    const checkpoints = checkpointsSchema.parse(run.checkpoints);
    const statuses = passes.map(pass =>
      getPassStatus(pass, checkpoints[pass.checkpointIndex], run, now),
    );
    const acceptedIndexes = passes
      .filter((_pass, index) => statuses[index] === 'accepted')
      .map(pass => pass.checkpointIndex);
    const passedIndexes = [
      ...new Set([...run.passedIndexes, ...acceptedIndexes]),
    ];

    if (passedIndexes.length > run.passedIndexes.length) {
      await trx
        .updateTable('courseRuns')
        .set({passedIndexes})
        .where('id', '=', runId)
        .execute();
      if (passedIndexes.length === checkpoints.length) {
        await completeRun(trx, runId, now);
      }
    }
    return {...toRunReply(await getRun(trx, walkerId, runId), now), statuses};
  });
}
