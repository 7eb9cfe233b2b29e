import {
  differenceSchema,
  type Difference,
  type LatestResult,
  type ReconciliationResult,
} from '@michikusa/core/contract/staff/reconciliation';
import {addMilliseconds, HOUR_MS} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {Database} from '../../db/database';

const MAX_RESULT_AGE_MS = 36 * HOUR_MS;

/** Replaces the previous result. Differences of accounts that were deleted during the run are not stored. */
export function saveResult(
  db: Database,
  result: ReconciliationResult,
  differences: Difference[],
): Promise<void> {
  return db.transaction().execute(async trx => {
    const walkers = await trx
      .selectFrom('walkers')
      .select('id')
      .where(
        sql<boolean>`id = any (${differences.map(({walkerId}) => walkerId)})`,
      )
      .orderBy('id')
      .forKeyShare()
      .execute();
    const existingIds = new Set(walkers.map(walker => walker.id));
    const rows = differences
      .filter(({walkerId}) => walkerId === null || existingIds.has(walkerId))
      .map((difference, sortOrder) => ({...difference, sortOrder}));

    // The lock on this row serialises concurrent runs.
    await trx
      .insertInto('reconciliationResults')
      .values(result)
      .onConflict(conflict =>
        conflict.column('isSingleton').doUpdateSet(result),
      )
      .execute();
    await trx.deleteFrom('reconciliationDifferences').execute();
    if (rows.length > 0) {
      await trx.insertInto('reconciliationDifferences').values(rows).execute();
    }
  });
}

export async function findLatestResult(
  db: Database,
  now: Date,
): Promise<LatestResult | null> {
  const result = await db
    .selectFrom('reconciliationResults')
    .select(['finishedAt', 'walkerCount', 'differenceCount'])
    .executeTakeFirst();
  if (!result) {
    return null;
  }
  return {
    ...result,
    finishedAt: result.finishedAt.toISOString(),
    isOverdue: now > addMilliseconds(result.finishedAt, MAX_RESULT_AGE_MS),
  };
}

export async function listStoredDifferences(
  db: Database,
): Promise<Difference[]> {
  const rows = await db
    .selectFrom('reconciliationDifferences')
    .selectAll()
    .orderBy('sortOrder')
    .execute();
  return rows.map(row => differenceSchema.parse(row));
}
