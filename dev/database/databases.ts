import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {pino} from 'pino';
import {connectClient} from '../../server/src/db/connectClient';
import {createDatabase, createPool} from '../../server/src/db/database';
import {migrateDatabase} from '../../server/src/db/migrate';
import {SetupError} from '../../server/src/setupError';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/michikusa_dev';

/** `DATABASE_URL`, or the same server with `databaseName` in place of its database. */
export function getDatabaseUrl(databaseName?: string): string {
  const configuredUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(configuredUrl)) {
    throw new SetupError(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
  const url = new URL(configuredUrl);
  if (databaseName) {
    url.pathname = databaseName;
  }
  return url.href;
}

/** Runs a statement in the `postgres` database, so the database that `DATABASE_URL` names need not exist. */
export async function runMaintenanceQuery(
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = await connectClient(getDatabaseUrl('postgres'));
  try {
    return await client.query(text, values);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new SetupError(
      `PostgreSQL refused "${text}" (${reason}). Set DATABASE_URL to a user who may create databases.`,
    );
  } finally {
    await client.end();
  }
}

export async function createNamedDatabase(
  name: string,
  templateName = 'template0',
): Promise<void> {
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}

/** Creates a uniquely named database, empty or cloned from `templateName`. The caller drops it. */
export async function createScratchDatabase(
  purpose: string,
  templateName?: string,
) {
  const name = `michikusa_${purpose}_${randomBytes(6).toString('hex')}`;
  await createNamedDatabase(name, templateName);
  return {name, url: getDatabaseUrl(name), drop: () => dropDatabase(name)};
}

export async function createMigratedScratchDatabase(purpose: string) {
  const database = await createScratchDatabase(purpose);
  const pool = createPool(database.url, pino({level: 'error'}));
  try {
    await migrateDatabase({db: createDatabase(pool), pool});
  } finally {
    await pool.end();
  }
  return database;
}
