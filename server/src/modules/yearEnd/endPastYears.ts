import {setTimeout} from 'node:timers/promises';
import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {
  closeFiscalYear,
  lockWalkers,
  selectRemainingBalances,
} from '../../ledger/yearEnd';
import {clearBalances} from './clearBalances';

type YearEndContext = Pick<ServerContext, 'db' | 'clock'>;

/** A sync waits for at most one batch: for its row locks, or for its WAL to reach the disk. */
export const EXPIRY_BATCH_SIZE = 50;

async function isExpiryCompleted(
  db: Database,
  fiscalYear: number,
): Promise<boolean> {
  const year = await db
    .selectFrom('closedFiscalYears')
    .select('expiryCompletedAt')
    .where('fiscalYear', '=', fiscalYear)
    .executeTakeFirst();
  return Boolean(year?.expiryCompletedAt);
}

/** The year of the city's first terms or of its first balance, and at most `lastYear`. */
async function getFirstFiscalYear(
  db: Database,
  lastYear: number,
): Promise<number> {
  const firstTerms = await db
    .selectFrom('legalTexts')
    .select('createdAt')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  const firstBalance = await db
    .selectFrom('pointBalances')
    .select('fiscalYear')
    .orderBy('fiscalYear')
    .limit(1)
    .executeTakeFirst();
  return Math.min(
    lastYear,
    firstTerms ? getFiscalYearAt(firstTerms.createdAt) : lastYear,
    firstBalance?.fiscalYear ?? lastYear,
  );
}

async function listNextBatch(
  db: Database,
  fiscalYear: number,
  lastWalkerId?: string,
): Promise<string[]> {
  const query = selectRemainingBalances(db)
    .select('walkerId')
    .where('fiscalYear', '=', fiscalYear)
    .orderBy('walkerId')
    .limit(EXPIRY_BATCH_SIZE);
  const rows = await (
    lastWalkerId ? query.where('walkerId', '>', lastWalkerId) : query
  ).execute();
  return rows.map(row => row.walkerId);
}

async function endFiscalYear(
  {db, clock}: YearEndContext,
  fiscalYear: number,
): Promise<void> {
  // Closing comes first, so that no balance behind the cursor can rise again.
  await closeFiscalYear(db, fiscalYear, clock.now());

  let walkerIds = await listNextBatch(db, fiscalYear);
  while (walkerIds.length > 0) {
    const startMs = performance.now();
    await db.transaction().execute(async trx => {
      await lockWalkers(trx, walkerIds);
      await clearBalances(trx, walkerIds, fiscalYear, clock.now());
    });
    // Pausing for as long as the batch took leaves the database to walkers half of the time.
    await setTimeout(performance.now() - startMs);
    walkerIds = await listNextBatch(db, fiscalYear, walkerIds.at(-1));
  }

  await db
    .updateTable('closedFiscalYears')
    .set({expiryCompletedAt: clock.now()})
    .where('fiscalYear', '=', fiscalYear)
    .where('expiryCompletedAt', 'is', null)
    .execute();
}

/** Ends every fiscal year before the current one, oldest first. */
export async function endPastYears(context: YearEndContext): Promise<void> {
  const lastYear = getFiscalYearAt(context.clock.now()) - 1;
  if (await isExpiryCompleted(context.db, lastYear)) {
    return;
  }
  const firstYear = await getFirstFiscalYear(context.db, lastYear);
  for (let fiscalYear = firstYear; fiscalYear <= lastYear; fiscalYear++) {
    if (!(await isExpiryCompleted(context.db, fiscalYear))) {
      await endFiscalYear(context, fiscalYear);
    }
  }
}
