import {systemClock} from '@michikusa/core/clock';
import {pino} from 'pino';
import {databaseVariablesSchema, parseEnvironment} from './environment';
import {buildProgram} from './src/cli/buildProgram';
import type {RunWithDatabase} from './src/cli/commandContext';
import {openDatabase} from './src/db/database';
import {prepareDatabase} from './src/db/migrate';
import {runCommand} from './src/setupError';

const runWithDatabase: RunWithDatabase = async action => {
  const {DATABASE_URL: databaseUrl} = parseEnvironment(
    databaseVariablesSchema,
    process.env,
  );
  const logger = pino({level: 'warn'}, process.stderr);
  await prepareDatabase(databaseUrl, logger);

  const database = openDatabase(databaseUrl, logger);
  try {
    return await action({...database, logger, clock: systemClock});
  } finally {
    await database.pool.end();
  }
};

runCommand(async () => {
  await buildProgram(runWithDatabase).parseAsync();
});
