import {sql} from 'kysely';
import type {DB} from '../../db/schema';

/** Counts the rows of `table` whose `column` refers to the current row of `contentTable`. */
export function selectUsageCount<Table extends keyof DB>(
  contentTable: keyof DB,
  table: Table,
  column: keyof DB[Table] & string,
) {
  return sql<number>`(
    select count(*) from ${sql.table(table)}
    where ${sql.ref(column)} = ${sql.ref(`${contentTable}.id`)}
  )`.as('usageCount');
}
