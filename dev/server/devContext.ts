import path from 'node:path';
import {pino} from 'pino';
import {createDatabase, createPool} from '../../server/src/db/database';
import {migrateDatabase} from '../../server/src/db/migrate';
import {getDatabaseUrl} from '../database/databases';
import {markDemoLoaded, prepareDevDatabase} from '../database/devDatabase';
import {loadDemoCity} from '../demo/loadDemoCity';
import {loadDevClock} from './devClock';
import type {DevContext} from './devRoutes';
import {runDueJobs} from './dueJobs';
import {createOutbox} from './outbox';

export const LOOPBACK_HOST = '127.0.0.1';
export const SERVER_PORT = Number(process.env.PORT || 3000);
export const SERVER_URL = `http://${LOOPBACK_HOST}:${SERVER_PORT}`;
export const BACKOFFICE_DIRECTORY = path.resolve('.cache/dev-backoffice');

/** Creates, migrates and fills the dev database as needed, and hands the stand-ins in. */
export async function createDevContext(): Promise<DevContext> {
  const {isDemoLoaded} = await prepareDevDatabase();
  const logger = pino({level: 'warn'});
  const pool = createPool(getDatabaseUrl(), logger);
  const outbox = createOutbox();
  const context: DevContext = {
    db: createDatabase(pool),
    pool,
    logger,
    clock: await loadDevClock(pool),
    mailer: outbox,
    smsSender: outbox,
    settings: {
      secretKey: 'dev-secret-key',
      publicUrl: SERVER_URL,
      backofficeDirectory: BACKOFFICE_DIRECTORY,
    },
  };
  await migrateDatabase(context);

  if (!isDemoLoaded) {
    console.log('Loading the demo city…');
    await loadDemoCity(context);
    await pool.query('analyze');
    await runDueJobs(context, new Date(0));
    outbox.messages.length = 0;
    await markDemoLoaded(pool);
  }
  return context;
}
