import {ApiError} from '@michikusa/core/contract/errors';
import type {LedgerKind} from '@michikusa/core/contract/points';
import {
  getFiscalYear,
  toJapanDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../db/database';

/** Raised by `post_ledger_entries` for a request that began before the year was closed. */
export const FISCAL_YEAR_CLOSED_SQLSTATE = 'MK001';

export interface Posting {
  walkerId: string;
  kind: LedgerKind;
  /** With `kind`, identifies the posting within a fiscal year. A repeat has no effect. */
  refId: string;
  amount: number;
  label?: string | null;
  /** The day the posting is about. Defaults to today. */
  date?: IsoDate;
}

export interface PostingResult {
  /** 0 when the posting had been made before. */
  postedAmount: number;
  balance: number;
}

/**
 * Serialises all changes to one walker. Take it before any other row lock.
 * `FOR UPDATE` would also block foreign-key checks, and so deadlock with batch jobs.
 */
export async function lockWalker(trx: DatabaseTransaction, walkerId: string) {
  const walker = await trx
    .selectFrom('walkers')
    .selectAll()
    .where('id', '=', walkerId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!walker) {
    throw new ApiError('not_found', `Walker ${walkerId} does not exist`);
  }
  return walker;
}

/** Moves points in the fiscal year that contains `now`. */
export async function postLedgerEntry(
  db: Database,
  posting: Posting,
  now: Date,
): Promise<PostingResult> {
  const today = toJapanDate(now);
  const {walkerId, kind, refId, amount, date = today, label = null} = posting;
  const postings = sql`array[row(${kind}, ${refId}, ${amount}, ${date}, ${label})::ledger_posting]`;
  const call = sql<{postedAmount: number; newBalance: number}>`
    post_ledger_entries(${walkerId}, ${getFiscalYear(today)}, ${postings}, ${now}, false)`;
  return db
    .selectFrom(call.as('result'))
    .select(['postedAmount', 'newBalance as balance'])
    .executeTakeFirstOrThrow();
}
