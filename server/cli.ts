import {systemClock} from '@michikusa/core/clock';
import {pino} from 'pino';
import {buildProgram} from './src/cli/buildProgram';
import type {RunWithDatabase} from './src/cli/commandContext';
import {connectClient} from './src/db/connectClient';
import {createDatabase, createPool} from './src/db/database';
import {migrateDatabase} from './src/db/migrate';
import {runCommand, SetupError} from './src/setupError';

const runWithDatabase: RunWithDatabase = async action => {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new SetupError('DATABASE_URL is not set.');
  }
  const probe = await connectClient(databaseUrl);
  await probe.end();

  const logger = pino({level: 'warn'}, process.stderr);
  const pool = createPool(databaseUrl, logger);
  const context = {db: createDatabase(pool), pool, logger, clock: systemClock};
  try {
    await migrateDatabase(context);
    return await action(context);
  } finally {
    await pool.end();
  }
};

runCommand(async () => {
  await buildProgram(runWithDatabase).parseAsync();
});
