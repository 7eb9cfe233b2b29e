import {runMigrations} from 'graphile-worker';
import {Migrator, sql, type Migration} from 'kysely';
import type {ServerContext} from '../context';
import {MIGRATION_SCRIPTS} from './migrations';

function createMigration(script: string): Migration {
  return {
    async up(db) {
      await sql.raw(script).execute(db.withoutPlugins());
    },
  };
}

/** Applies the job queue's pending migrations, then ours. Several servers may call this at once. */
export async function migrateDatabase({
  db,
  pool,
}: Pick<ServerContext, 'db' | 'pool'>): Promise<void> {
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
