import {listTables} from './catalog';

const CREATE_CHANGE_LOG_SQL = `
  create schema checkpoint;
  create unlogged table checkpoint.changes (table_name text not null);
  create function checkpoint.log_change() returns trigger language plpgsql as $$
  begin
    insert into checkpoint.changes values (tg_table_name);
    return null;
  end $$`;

/** Foreign keys are checked at the end of a statement, so the order of `statements` does not matter. */
function combineStatements(statements) {
  const clauses = statements.map(
    (statement, index) => `step_${index} as (${statement})`,
  );
  return `with ${clauses.join()} select`;
}

/** Maps each table to itself and to the tables that refer to it, directly or not. */
async function getDependentTables(pool) {
  const {rows} = await pool.query({
    rowMode: 'array',
    text: `
      with recursive dependents (parent, child) as (
        select oid, oid from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
        union
        select parent, conrelid from dependents join pg_constraint on confrelid = child
      )
      select parent::regclass::text, array_agg(child::regclass::text) from dependents group by parent`,
  });
  return Object.fromEntries(rows);
}

/** Saves the application's rows, and from then on logs every committed change. Far faster than a database per request. */
export async function createCheckpoint(pool) {
  const dependentTables = await getDependentTables(pool);
  const {rows: triggers} = await pool.query(
    'select tgrelid::regclass::text as "table", tgname as name from pg_trigger where not tgisinternal',
  );
  await pool.query(
    [
      CREATE_CHANGE_LOG_SQL,
      ...Object.keys(dependentTables).map(
        table => `create unlogged table checkpoint.${table} as table ${table}`,
      ),
      ...(await listTables(pool)).map(
        table => `
          create trigger log_change after insert or update or delete on ${table}
          for each row execute function checkpoint.log_change()`,
      ),
    ].join(';'),
  );

  function restoreTables(tables) {
    const alterTriggers = action =>
      triggers
        .filter(({table}) => tables.includes(table))
        .map(
          ({table, name}) => `alter table ${table} ${action} trigger ${name}`,
        );
    return pool.query(
      [
        'set constraints all immediate',
        ...alterTriggers('disable'),
        combineStatements(tables.map(table => `delete from ${table}`)),
        combineStatements(
          tables.map(
            table =>
              `insert into ${table} overriding system value table checkpoint.${table}`,
          ),
        ),
        ...alterTriggers('enable'),
        'delete from checkpoint.changes',
      ].join(';'),
    );
  }

  /** Restores the saved rows, and returns the names of the tables that had changed. */
  async function revertChanges() {
    const {rows} = await pool.query(
      'delete from checkpoint.changes returning table_name',
    );
    const changedTables = [...new Set(rows.map(row => row.table_name))];
    const staleTables = new Set(
      changedTables.flatMap(table => dependentTables[table] ?? []),
    );
    if (staleTables.size > 0) {
      await restoreTables([...staleTables]);
    }
    return changedTables;
  }

  return {revertChanges};
}
