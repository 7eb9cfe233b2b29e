import {execFileSync} from 'node:child_process';
import {runCommand} from '../server/src/setupError';
import {createMigratedScratchDatabase} from './database/databases';

runCommand(async () => {
  const database = await createMigratedScratchDatabase('codegen');
  try {
    const options = {
      stdio: 'inherit',
      env: {...process.env, DATABASE_URL: database.url},
    } as const;
    execFileSync('kysely-codegen', [], options);
    execFileSync('prettier', ['--write', 'server/src/db/schema.ts'], options);
  } finally {
    await database.drop();
  }
});
