import type {Difference} from '@michikusa/core/contract/staff/reconciliation';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';

/** Both ends are included. */
export interface WalkerRange {
  firstId: string;
  lastId: string;
}

export function buildRangeSql(
  {firstId, lastId}: WalkerRange,
  column = 'walker_id',
) {
  return sql<boolean>`${sql.ref(column)} between ${firstId} and ${lastId}`;
}

/** Returns the rows of `figures` whose two values differ. Its columns are in the order of the alias below. */
export async function selectDifferences(
  db: Database,
  figures: RawBuilder<unknown>,
): Promise<Difference[]> {
  const {rows} = await sql<Difference>`
    select * from (${figures}) as figures (kind, walker_id, fiscal_year, reference, expected, actual)
    where expected <> actual
    order by walker_id, fiscal_year, kind, reference`.execute(db);
  return rows;
}
