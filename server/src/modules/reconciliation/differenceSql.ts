import type {Difference} from '@michikusa/core/contract/staff/reconciliation';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';

const STREAM_CHUNK_SIZE = 1000;

/** Yields the rows of `figures` whose two values differ. Its columns are in the order of the alias below. */
export function streamDifferences(
  db: Database,
  figures: RawBuilder<unknown>,
): AsyncIterable<Difference> {
  const differences = sql<Difference>`(
    select * from (${figures}) as figures (kind, walker_id, fiscal_year, reference, expected, actual)
    where expected <> actual
  )`;
  return db
    .selectFrom(differences.as('differences'))
    .selectAll()
    .orderBy('walkerId')
    .orderBy('fiscalYear')
    .orderBy('kind')
    .orderBy('reference')
    .stream(STREAM_CHUNK_SIZE);
}
