import {calculateWalkedDistanceM} from '@michikusa/core/rules/body';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database, DatabaseTransaction} from '../../db/database';
import {buildJapanDateSql} from '../../db/japanDate';
import {lockWalker, type PostingResult} from '../../ledger/postings';
import {completeRun, insertRun} from './runs';

export async function listActiveVirtualRuns(
  db: Database,
  walkerId: string,
  now: Date,
) {
  // Days up to steps_earn_after have already earned for a deleted account.
  const stepsSinceJoining = sql<number>`(
    select coalesce(sum(steps), 0) from daily_steps
    where daily_steps.walker_id = walkers.id
      and date >= ${buildJapanDateSql('started_at')}
      and date > coalesce(walkers.steps_earn_after, '-infinity')
      and date <= ${toJapanDate(now)}
  )`;
  const rows = await db
    .selectFrom('courseRuns')
    .innerJoin('walkers', 'walkers.id', 'courseRuns.walkerId')
    .innerJoin('profiles', 'profiles.walkerId', 'walkers.id')
    .selectAll('courseRuns')
    .select(['heightCm', stepsSinceJoining.as('steps')])
    .where('courseRuns.walkerId', '=', walkerId)
    .where('courseType', '=', 'virtual')
    .where('state', '=', 'active')
    .execute();
  return rows.map(({steps, heightCm, ...run}) => ({
    ...run,
    progressM: calculateWalkedDistanceM(steps, heightCm),
  }));
}

async function listDueRuns(db: Database, walkerId: string, now: Date) {
  const runs = await listActiveVirtualRuns(db, walkerId, now);
  return runs.filter(run => run.progressM >= run.lengthM);
}

async function completeRunsOfLockedWalker(
  trx: DatabaseTransaction,
  walkerId: string,
  now: Date,
): Promise<PostingResult | undefined> {
  let total: PostingResult | undefined;
  for (const run of await listDueRuns(trx, walkerId, now)) {
    const {postedAmount, balance} = await completeRun(
      trx,
      run.id,
      now,
      run.progressM,
    );
    total = {postedAmount: postedAmount + (total?.postedAmount ?? 0), balance};
  }
  return total;
}

/** Returns the sum of the awards, or undefined when no run has reached its length, which costs one read. */
export async function completeDueVirtualRuns(
  db: Database,
  walkerId: string,
  now: Date,
): Promise<PostingResult | undefined> {
  if ((await listDueRuns(db, walkerId, now)).length === 0) {
    return undefined;
  }
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    return completeRunsOfLockedWalker(trx, walkerId, now);
  });
}

export function joinVirtualCourse(
  {db, clock}: ServerContext,
  walkerId: string,
  courseId: string,
): Promise<void> {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const now = clock.now();
    const activeRuns = await listActiveVirtualRuns(trx, walkerId, now);
    if (!activeRuns.some(run => run.courseId === courseId)) {
      await insertRun(trx, {walkerId, courseId, courseType: 'virtual'}, now);
    }
    // The whole join date counts, and its steps may already cover the length.
    await completeRunsOfLockedWalker(trx, walkerId, now);
  });
}
