import {runMigrations} from 'graphile-worker';
import {Migrator, sql, type Migration} from 'kysely';
import type {Logger} from 'pino';
import type {ServerContext} from '../context';
import {connectClient} from './connectClient';
import {openDatabase} from './database';
import {MIGRATION_SCRIPTS} from './migrations';

type MigrationContext = Pick<ServerContext, 'db' | 'pool'>;

function createMigration(script: string): Migration {
  return {
    async up(db) {
      await sql.raw(script).execute(db.withoutPlugins());
    },
  };
}

async function applyMigrations({db, pool}: MigrationContext): Promise<void> {
  await runMigrations({pgPool: pool});
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SCRIPTS).map(([name, script]) => [
      name,
      createMigration(script),
    ]),
  );
  const migrator = new Migrator({
    db,
    provider: {getMigrations: async () => migrations},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}

/** Applies the job queue's pending migrations, then ours. Concurrent callers run one after another. */
export async function migrateDatabase(
  context: MigrationContext,
): Promise<void> {
  const lockClient = await context.pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('migrations'))");
    await applyMigrations(context);
  } finally {
    // Destroying the connection releases its lock.
    lockClient.release(true);
  }
}

/** Checks that PostgreSQL accepts connections, then migrates without a statement timeout. */
export async function prepareDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const probe = await connectClient(databaseUrl);
  await probe.end();

  const database = openDatabase(databaseUrl, logger);
  try {
    await migrateDatabase(database);
  } finally {
    await database.pool.end();
  }
}
