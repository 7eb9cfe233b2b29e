import {sql} from 'kysely';

/** Both ends are included. */
export interface WalkerRange {
  firstId: string;
  lastId: string;
}

/**
 * All ids, split by their first digit. Each range is one pass over the tables in page order.
 * Small batches would read a page per row, and a single pass would need large temporary files.
 */
export const WALKER_RANGES: WalkerRange[] = [...'0123456789abcdef'].map(
  digit => ({
    firstId: digit.padEnd(32, '0'),
    lastId: digit.padEnd(32, 'f'),
  }),
);

export function buildRangeSql(
  {firstId, lastId}: WalkerRange,
  column = 'walker_id',
) {
  return sql<boolean>`${sql.ref(column)} between ${firstId} and ${lastId}`;
}
