import pg from 'pg';
import {connectClient} from '../../server/src/db/connectClient';
import {SetupError} from '../../server/src/setupError';
import {
  createNamedDatabase,
  dropDatabase,
  getDatabaseUrl,
  runMaintenanceQuery,
} from './databases';

type DatabaseStatus = 'missing' | 'empty' | 'interrupted' | 'ready';

// The table marks a database as the dev entry's own, and holds the dev clock.
const CREATE_DEV_STATE_SQL = `
  create schema michikusa_dev;
  create table michikusa_dev.state as select false as is_demo_loaded, 0::bigint as clock_offset_ms`;

const LIST_DATA_TABLES_SQL = `
  select schemaname, tablename from pg_tables
  where schemaname not in ('pg_catalog', 'information_schema', 'graphile_worker')
    and tablename not like 'kysely_migration%'`;

function getDatabaseName(): string {
  return decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
}

async function assertNoData(client: pg.Client): Promise<void> {
  const {rows: tables} = await client.query(LIST_DATA_TABLES_SQL);
  for (const {schemaname, tablename} of tables) {
    const {rowCount} = await client.query(
      `select from ${pg.escapeIdentifier(schemaname)}.${pg.escapeIdentifier(tablename)} limit 1`,
    );
    if (rowCount) {
      throw new SetupError(
        `Database "${getDatabaseName()}" holds real data (table ${tablename}), so it was left untouched. Set DATABASE_URL to another database.`,
      );
    }
  }
}

/** Throws for a database with data that the dev entry did not create. */
async function inspectDatabase(): Promise<DatabaseStatus> {
  const {rowCount} = await runMaintenanceQuery(
    'select from pg_database where datname = $1',
    [getDatabaseName()],
  );
  if (!rowCount) {
    return 'missing';
  }
  const client = await connectClient(getDatabaseUrl());
  try {
    const marker = await client.query(
      "select to_regclass('michikusa_dev.state') as name",
    );
    if (!marker.rows[0].name) {
      await assertNoData(client);
      return 'empty';
    }
    const state = await client.query(
      'select is_demo_loaded from michikusa_dev.state',
    );
    return state.rows[0].is_demo_loaded ? 'ready' : 'interrupted';
  } finally {
    await client.end();
  }
}

export async function dropDevDatabase(): Promise<void> {
  await inspectDatabase();
  await dropDatabase(getDatabaseName());
}

/** Creates the dev database if needed, and says whether it holds the demo city. */
export async function prepareDevDatabase(): Promise<{isDemoLoaded: boolean}> {
  const status = await inspectDatabase();
  if (status === 'ready') {
    return {isDemoLoaded: true};
  }
  if (status !== 'empty') {
    await dropDatabase(getDatabaseName());
    await createNamedDatabase(getDatabaseName());
  }
  const client = await connectClient(getDatabaseUrl());
  await client.query(CREATE_DEV_STATE_SQL);
  await client.end();
  return {isDemoLoaded: false};
}

export async function markDemoLoaded(pool: pg.Pool): Promise<void> {
  await pool.query('update michikusa_dev.state set is_demo_loaded = true');
}
