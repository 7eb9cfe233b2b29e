import {execFileSync} from 'node:child_process';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {version} from '../../package.json';
import {runCommand} from '../../server/src/setupError';
import {populateCity} from '../../test/support/populatedCity/populateCity';
import {
  countRowsByTable,
  FORMATS_DIRECTORY,
  getMigrationHashes,
  getStorageFormats,
  readAccountView,
} from '../../test/support/storedFormats';
import {createTestServer} from '../../test/support/testServer';
import {createMigratedScratchDatabase} from '../database/databases';
import {buildPhoneStorage} from './buildPhoneStorage';

type TestServer = Awaited<ReturnType<typeof createTestServer>>;

// Comments, psql's own commands, and a setting that PostgreSQL 15 and 16 lack.
const UNPORTABLE_LINES =
  /^(--|\\(un)?restrict |SET transaction_timeout).*\n+/gm;

/** Plain SQL that any client can run as one query. */
function dumpDatabase(databaseUrl: string): string {
  const options = ['--rows-per-insert=100', '--no-owner', '--no-privileges'];
  return execFileSync('pg_dump', [...options, databaseUrl], {
    encoding: 'utf8',
  }).replace(UNPORTABLE_LINES, '');
}

function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

async function writeFixtures(server: TestServer): Promise<void> {
  const city = await populateCity(server);
  const textByFileName = {
    'phoneStorage.json': formatJson(await buildPhoneStorage(city)),
    'storageFormats.json': formatJson(getStorageFormats()),
    'migrationHashes.json': formatJson(getMigrationHashes()),
    'contents.json': formatJson({
      time: server.clock.now(),
      walkerHeaders: city.walker.headers,
      accountView: await readAccountView(server, city.walker),
      rowCounts: await countRowsByTable(server.context.pool),
    }),
    'database.sql': dumpDatabase(server.databaseUrl),
  };
  const directory = path.join(FORMATS_DIRECTORY, version);
  await mkdir(directory, {recursive: true});
  for (const [fileName, text] of Object.entries(textByFileName)) {
    await writeFile(path.join(directory, fileName), text);
  }
  console.log(`Wrote ${directory}`);
}

runCommand(async () => {
  const template = await createMigratedScratchDatabase('template');
  const server = await createTestServer(template.name).finally(template.drop);
  await writeFixtures(server).finally(server.close);
});
