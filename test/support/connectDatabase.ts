import {pino} from 'pino';
import {onTestFinished} from 'vitest';
import {openDatabase} from '../../server/src/db/database';

/** A pool of the test's own, which ends with the test. */
export function connectDatabase(databaseUrl, poolConfig = {}) {
  const database = openDatabase(
    databaseUrl,
    pino({level: 'silent'}),
    poolConfig,
  );
  onTestFinished(() => database.pool.end());
  return database;
}
