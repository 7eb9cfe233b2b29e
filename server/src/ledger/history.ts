import {
  LEDGER_KINDS_BY_FILTER,
  type LedgerPage,
  type LedgerQuery,
} from '@michikusa/core/contract/points';
import type {Database} from '../db/database';

export async function listLedgerEntries(
  db: Database,
  walkerId: string,
  query: LedgerQuery,
): Promise<LedgerPage> {
  const {filter, cursor = Number.MAX_SAFE_INTEGER, limit} = query;
  const rows = await db
    .selectFrom('ledgerEntries')
    .select([
      'id',
      'kind',
      'amount',
      'date',
      'label',
      'fiscalYear',
      'createdAt',
    ])
    .where('walkerId', '=', walkerId)
    .where('id', '<', cursor)
    .where('kind', 'in', LEDGER_KINDS_BY_FILTER[filter])
    .orderBy('id', 'desc')
    // The extra row tells whether another page follows.
    .limit(limit + 1)
    .execute();

  const entries = rows
    .slice(0, limit)
    .map(row => ({...row, createdAt: row.createdAt.toISOString()}));
  const lastEntry = entries.at(-1);
  return {
    entries,
    nextCursor: lastEntry && rows.length > limit ? lastEntry.id : null,
  };
}
