import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {pino} from 'pino';
import {beforeAll, describe, expect, onTestFinished} from 'vitest';
import {createScratchDatabase} from '../../dev/database/databases';
import {runDueJobs} from '../../dev/server/dueJobs';
import {connectClient} from '../../server/src/db/connectClient';
import {prepareDatabase} from '../../server/src/db/migrate';
import {submitSpendingRequest} from '../../src/services/spendingRequests';
import {loadAppStores} from '../../src/store/appStores';
import {STORAGE_REGISTRY} from '../../src/store/storageRegistry';
import {createFakeStorage} from '../fakes/ports/storage';
import {listColumns} from '../support/catalog';
import {createInjectClient} from '../support/injectClient';
import {listDifferences} from '../support/reconciliationRecords';
import {test} from '../support/serverTest';
import {
  countRowsByTable,
  FORMATS_DIRECTORY,
  getMigrationHashes,
  getStorageFormats,
  readAccountView,
} from '../support/storedFormats';
import {startSyncPhone} from '../support/syncPhone';
import {createTestServer} from '../support/testServer';

describe.for(readdirSync(FORMATS_DIRECTORY))(
  'data stored by release %s',
  release => {
    const readFixture = fileName =>
      readFileSync(path.join(FORMATS_DIRECTORY, release, fileName), 'utf8');
    const contents = JSON.parse(readFixture('contents.json'));
    const storageFormats = JSON.parse(readFixture('storageFormats.json'));
    const storedItems = JSON.parse(readFixture('phoneStorage.json'));
    let upgradedDatabase;

    beforeAll(async () => {
      upgradedDatabase = await createScratchDatabase('template');
      const client = await connectClient(upgradedDatabase.url);
      await client
        .query(readFixture('database.sql'))
        .finally(() => client.end());
      await prepareDatabase(upgradedDatabase.url, pino({level: 'error'}));
      return upgradedDatabase.drop;
    });

    async function startUpgradedServer() {
      const server = await createTestServer(upgradedDatabase.name, {
        hasCity: false,
      });
      onTestFinished(server.close);
      server.clock.setTime(contents.time);
      return {
        ...server,
        walker: createInjectClient(server.app, contents.walkerHeaders),
      };
    }

    function restorePhoneStorage() {
      const storage = createFakeStorage();
      for (const [key, text] of Object.entries(storedItems)) {
        storage.items.set(key, text);
      }
      return storage;
    }

    test('its migrations are unedited', () => {
      expect(
        getMigrationHashes(),
        'Add a migration, or run `npm run fixtures` if this version is unreleased',
      ).toMatchObject(JSON.parse(readFixture('migrationHashes.json')));
    });

    test('the upgraded database has the columns of a new one', async ({
      server,
    }) => {
      const {context} = await startUpgradedServer();
      expect(await listColumns(context.pool)).toEqual(
        await listColumns(server.context.pool),
      );
    });

    test('the upgrade loses no row', async () => {
      const {context} = await startUpgradedServer();
      const rowCounts = await countRowsByTable(context.pool);
      for (const [table, storedCount] of Object.entries(contents.rowCounts)) {
        expect(rowCounts[table], table).toBeGreaterThanOrEqual(storedCount);
      }
    });

    test('the walker is still signed in and sees the same account', async () => {
      const server = await startUpgradedServer();
      expect(await readAccountView(server, server.walker)).toMatchObject(
        contents.accountView,
      );
    });

    test('the recount finds no difference', async () => {
      expect(await listDifferences(await startUpgradedServer())).toEqual([]);
    });

    test('the scheduled and the queued jobs run to completion', async () => {
      const {context} = await startUpgradedServer();
      await runDueJobs(context, new Date(0));
      await expect
        .poll(() => context.pool.query('select from graphile_worker.jobs'), {
          timeout: 30_000,
        })
        .toMatchObject({rowCount: 0});
    });

    test.for(Object.keys(storageFormats))(
      "the phone's %s has the same schema, or a migration",
      name => {
        const {version, schema} = getStorageFormats()[name];
        expect(version).toBeGreaterThanOrEqual(storageFormats[name].version);
        if (version === storageFormats[name].version) {
          expect(schema, 'Add a migration to STORAGE_REGISTRY').toEqual(
            storageFormats[name].schema,
          );
        }
      },
    );

    test.for(Object.keys(storageFormats))(
      "the phone's %s loads whole",
      async name => {
        const stores = await loadAppStores(restorePhoneStorage());
        const {state, version} = JSON.parse(
          storedItems[storageFormats[name].key],
        );
        const expectedState = STORAGE_REGISTRY[name].migrations
          .slice(version - 1)
          .reduce((current, migrate) => migrate(current), state);
        expect(stores[name].getState()).toEqual(expectedState);
      },
    );

    test("the phone's unsent steps, weight and donation reach the server", async () => {
      const server = await startUpgradedServer();
      const phone = await startSyncPhone({
        api: server.walker.api,
        walkerId: contents.accountView.export.account.id,
        storage: restorePhoneStorage(),
      });
      await phone.synchronize();
      const [{request}] = phone.stores.pendingRequests.getState().records;
      await submitSpendingRequest(phone, request);

      const {export: data} = await readAccountView(server, server.walker);
      expect(data.dailySteps.at(-1)).toMatchObject({steps: 12_000});
      expect(data.weightEntries.at(-1)).toMatchObject({weightKg: 64.5});
      expect(data.donations.at(-1)).toMatchObject({points: 120});
    });
  },
);
