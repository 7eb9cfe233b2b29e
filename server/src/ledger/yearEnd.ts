import {getFiscalYearLastDate} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../db/database';
import type {Posting} from './postings';

/** Waits for the year's postings in progress; afterwards only `postYearEndEntries` can move its points. */
export async function closeFiscalYear(
  db: Database,
  fiscalYear: number,
  now: Date,
): Promise<void> {
  await sql`select close_fiscal_year(${fiscalYear}, ${now})`.execute(db);
}

/** `lockWalker` for a batch. The fixed order rules out deadlocks between batches. */
export async function lockWalkers(
  trx: DatabaseTransaction,
  walkerIds: string[],
): Promise<void> {
  await trx
    .selectFrom('walkers')
    .select('id')
    .where('id', 'in', walkerIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function selectRemainingBalances(db: Database) {
  return db.selectFrom('pointBalances').where('balance', '>', 0);
}

/** Books `postings` to the last day of `fiscalYear`, even if the year is closed. */
export async function postYearEndEntries(
  trx: DatabaseTransaction,
  fiscalYear: number,
  postings: Omit<Posting, 'date'>[],
  now: Date,
): Promise<void> {
  const date = getFiscalYearLastDate(fiscalYear);
  await sql`
    select
    from json_to_recordset(${JSON.stringify(postings)})
      as posting ("walkerId" uuid, kind ledger_kind, "refId" text, amount integer, label text),
    post_ledger_entries(
      "walkerId", ${fiscalYear}, array[row(kind, "refId", amount, ${date}, label)::ledger_posting], ${now}, true
    )`.execute(trx);
}
