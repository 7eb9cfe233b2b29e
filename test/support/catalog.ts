/** The application's tables and the job queue's. */
export async function listTables(pool) {
  const {rows} = await pool.query(`
    select oid::regclass::text as name from pg_class
    where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'graphile_worker')`);
  return rows.map(row => row.name).sort();
}

/** `name` is `table.column`. `referencedTable` is null for a column without a foreign key of its own. */
export async function listColumns(pool) {
  const {rows} = await pool.query(`
    select
      relname || '.' || attname as name,
      relname as "table",
      attname as "column",
      format_type(atttypid, atttypmod) as type,
      attnotnull as "isRequired",
      confrelid::regclass::text as "referencedTable",
      exists (select from pg_index where indrelid = attrelid and indkey[0] = attnum) as "isIndexed"
    from pg_attribute
    join pg_class on pg_class.oid = attrelid
    left join pg_constraint on conrelid = attrelid and contype = 'f' and conkey = array[attnum]
    where relkind = 'r' and relnamespace = 'public'::regnamespace and attnum > 0 and not attisdropped
    order by 1`);
  return rows;
}

export async function listReferringColumns(pool, referencedTable) {
  const columns = await listColumns(pool);
  return columns.filter(column => column.referencedTable === referencedTable);
}

/** Every row of every table, by table name and in a stable order. */
export async function readAllRows(pool) {
  const queries = (await listTables(pool)).map(
    table => `
      select '${table}', coalesce(jsonb_agg(item order by to_jsonb(item)), '[]') from ${table} as item`,
  );
  const {rows} = await pool.query({
    text: queries.join(' union all '),
    rowMode: 'array',
  });
  return Object.fromEntries(rows);
}

/** The rows in which any column contains one of `values`, as `{table, row}`. */
export async function findRowsContaining(pool, values) {
  return Object.entries(await readAllRows(pool))
    .flatMap(([table, rows]) => rows.map(row => ({table, row})))
    .filter(({row}) =>
      values.some(value => JSON.stringify(row).includes(value)),
    );
}
