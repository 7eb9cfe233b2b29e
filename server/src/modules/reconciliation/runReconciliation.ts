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
import {WALKER_RANGES} from './walkerRanges';

type Recount = (snapshot: Database) => AsyncIterable<Difference>;

const CITY_RECOUNTS = [recountSettlements, recountSchools, recountDraws];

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
  const {walkerCount} = await db
    .selectFrom('walkers')
    .select(eb => eb.fn.countAll<number>().as('walkerCount'))
    .executeTakeFirstOrThrow();

  function runRecount(recount: Recount): Promise<void> {
    return runBackgroundScan(db, async snapshot => {
      for await (const difference of recount(snapshot)) {
        differenceCount += 1;
        if (differenceCount <= MAX_STORED_DIFFERENCES) {
          storedDifferences.push(difference);
        }
        onDifference?.(difference);
      }
    });
  }

  for (const recount of CITY_RECOUNTS) {
    await runRecount(recount);
  }
  for (const range of WALKER_RANGES) {
    await runRecount(snapshot => recountPoints(snapshot, range));
    await runRecount(snapshot => recountTickets(snapshot, range));
  }

  const result = {
    finishedAt: clock.now().toISOString(),
    walkerCount,
    differenceCount,
  };
  await saveResult(db, result, storedDifferences);
  return result;
}
