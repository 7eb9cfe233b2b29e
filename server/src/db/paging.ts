import type {SortOrder} from '@michikusa/core/contract/staff/lists';
import {sql, type SelectQueryBuilder, type SqlBool} from 'kysely';
import type {Database} from './database';

interface PageRequest<SortField> {
  page: number;
  perPage: number;
  sort: SortField;
  order: SortOrder;
}

/** Sorts `query` by one of its selected columns, then by `id`, and returns one page with the total row count. */
export async function selectPage<
  Tables,
  Table extends keyof Tables,
  Row extends {id: unknown},
>(
  db: Database,
  query: SelectQueryBuilder<Tables, Table, Row>,
  {page, perPage, sort, order}: PageRequest<NoInfer<keyof Row & string>>,
): Promise<{items: Row[]; total: number}> {
  const direction = order === 'asc' ? sql`asc` : sql`desc`;
  const {rows: items} = await sql<Row>`
    select * from ${query} as matches
    order by ${sql.ref(sort)} ${direction}, id ${direction}
    limit ${perPage} offset ${(page - 1) * perPage}
  `.execute(db);
  const {total} = await db
    .selectFrom(sql`${query}`.as('matches'))
    .select(eb => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return {items, total};
}

/** A condition that holds when every word of `searchText` occurs in one of `columns`, ignoring width and case. */
export function matchSearchText(columns: string[], searchText: string) {
  const columnList = sql.join(columns.map(column => sql.ref(column)));
  const conditions = searchText
    .split(/\s+/)
    .filter(word => word !== '')
    .map(
      word =>
        sql`strpos(lower(normalize(concat_ws(' ', ${columnList}), nfkc)), lower(normalize(${word}, nfkc))) > 0`,
    );
  return sql<SqlBool>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
