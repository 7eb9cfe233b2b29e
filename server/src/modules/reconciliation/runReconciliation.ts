import {
  MAX_STORED_DIFFERENCES,
  type Difference,
  type ReconciliationResult,
} from '@michikusa/core/contract/staff/reconciliation';
import type {ServerContext} from '../../context';
import {runBackgroundScan} from '../../db/backgroundScan';
import type {Database} from '../../db/database';
import {recountPoints} from './recountPoints';
import {recountSchools} from './recountSchools';
import {recountSettlements} from './recountSettlements';
import {recountDraws, recountTickets} from './recountTickets';
import {saveResult} from './results';

export const RECOUNT_BATCH_SIZE = 200;

const CITY_RECOUNTS = [recountSettlements, recountSchools, recountDraws];

async function findNextBatch(db: Database, previousId?: string) {
  const query = db
    .selectFrom('walkers')
    .select('id')
    .orderBy('id')
    .limit(RECOUNT_BATCH_SIZE);
  const walkers = await (
    previousId ? query.where('id', '>', previousId) : query
  ).execute();
  const firstId = walkers.at(0)?.id;
  const lastId = walkers.at(-1)?.id;
  return firstId && lastId
    ? {firstId, lastId, walkerCount: walkers.length}
    : undefined;
}

/**
 * Recounts everything, passes each difference to `onDifference` and saves the result. Both sides of
 * a comparison are read in one snapshot, so concurrent requests cause no difference.
 */
export async function runReconciliation(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  onDifference?: (difference: Difference) => void,
): Promise<ReconciliationResult> {
  const storedDifferences: Difference[] = [];
  let differenceCount = 0;
  let walkerCount = 0;

  async function runRecount(
    recount: (snapshot: Database) => Promise<Difference[]>,
  ): Promise<void> {
    for (const difference of await runBackgroundScan(db, recount)) {
      differenceCount += 1;
      if (differenceCount <= MAX_STORED_DIFFERENCES) {
        storedDifferences.push(difference);
      }
      onDifference?.(difference);
    }
  }

  for (const recount of CITY_RECOUNTS) {
    await runRecount(recount);
  }
  let nextBatch = await findNextBatch(db);
  while (nextBatch) {
    const batch = nextBatch;
    await runRecount(async snapshot => [
      ...(await recountPoints(snapshot, batch)),
      ...(await recountTickets(snapshot, batch)),
    ]);
    walkerCount += batch.walkerCount;
    nextBatch = await findNextBatch(db, batch.lastId);
  }

  const result = {
    finishedAt: clock.now().toISOString(),
    walkerCount,
    differenceCount,
  };
  await saveResult(db, result, storedDifferences);
  return result;
}
