import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction,
} from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type {Logger} from 'pino';
import type {DB} from './schema';

export type Database = Kysely<DB>;
export type DatabaseTransaction = Transaction<DB>;

const {builtins} = pg.types;

// Dates stay strings, because pg would otherwise read them in the server's time zone.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, String);
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);

export function createPool(
  databaseUrl: string,
  logger: Logger,
  config: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: typeParsers,
    ...config,
  });
  // An `error` event without a listener ends the process. The pool replaces the connection itself.
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({reason: error.message}, 'Database connection lost'),
    ),
  );
  // The pool re-emits the errors of idle connections, which are logged above.
  pool.on('error', () => undefined);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({pool, cursor: Cursor}),
    plugins: [new CamelCasePlugin()],
  });
}

/** Connects on first use. The caller ends `pool`. */
export function openDatabase(
  databaseUrl: string,
  logger: Logger,
  config: pg.PoolConfig = {},
) {
  const pool = createPool(databaseUrl, logger, config);
  return {db: createDatabase(pool), pool};
}

export function countConnections(pool: pg.Pool) {
  return {
    busy: pool.totalCount - pool.idleCount,
    idle: pool.idleCount,
    waiting: pool.waitingCount,
  };
}

export type ConnectionCounts = ReturnType<typeof countConnections>;
