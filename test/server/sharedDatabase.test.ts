import {pino} from 'pino';
import {expect, onTestFinished} from 'vitest';
import {createScratchDatabase} from '../../dev/database/databases';
import {buildServer} from '../../server/src/buildServer';
import {prepareDatabase} from '../../server/src/db/migrate';
import {MIGRATION_SCRIPTS} from '../../server/src/db/migrations';
import {countOutcomes, startRequests} from '../support/concurrency';
import {connectDatabase} from '../support/connectDatabase';
import {createInjectClient} from '../support/injectClient';
import {startTestServer, test} from '../support/serverTest';

const logger = pino({level: 'silent'});

/** `requestCodes` alternates between two servers on one database. */
async function startServerPair(settings = {}) {
  const firstServer = await startTestServer({settings});
  const secondApp = await buildServer({
    ...firstServer.context,
    ...connectDatabase(firstServer.databaseUrl),
  });
  onTestFinished(() => secondApp.close());
  const clients = [firstServer.anonymous, createInjectClient(secondApp)];

  function requestCodes(contacts) {
    return countOutcomes(
      contacts.map((contact, index) =>
        clients[index % 2].api.signIn.requestCode({body: {contact}}),
      ),
    );
  }
  return {...firstServer, requestCodes};
}

test('servers that start together on an empty database apply each migration once', async () => {
  const {url, drop} = await createScratchDatabase('test');
  onTestFinished(drop);
  await Promise.all(startRequests(4, () => prepareDatabase(url, logger)));
  const {rows} = await connectDatabase(url).pool.query(
    'select name from kysely_migration order by name',
  );
  expect(rows.map(row => row.name)).toEqual(Object.keys(MIGRATION_SCRIPTS));
});

test("a contact's code limit holds across servers", async () => {
  const {requestCodes} = await startServerPair();
  expect(await requestCodes(Array(8).fill('walker@example.com'))).toEqual({
    ok: 5,
    rate_limited: 3,
  });
});

test('the daily SMS limit holds across servers', async () => {
  const {requestCodes, outbox} = await startServerPair({maxSmsPerDay: 3});
  const phoneNumbers = Array.from(
    {length: 8},
    (_value, index) => `0901234567${index}`,
  );
  expect(await requestCodes(phoneNumbers)).toEqual({ok: 3, rate_limited: 5});
  expect(outbox.messages).toHaveLength(3);
});

test('mail does not count against the SMS limit', async () => {
  const {requestCodes} = await startServerPair({maxSmsPerDay: 1});
  expect(await requestCodes(['09012345678', 'walker@example.com'])).toEqual({
    ok: 2,
  });
});

test('the SMS limit resets at midnight in Japan', async () => {
  const {requestCodes, clock} = await startServerPair({maxSmsPerDay: 1});
  await requestCodes(['09012345678']);
  clock.setTime('2026-10-14T23:59:59+09:00');
  expect(await requestCodes(['09012345678'])).toEqual({rate_limited: 1});
  clock.advanceTime(1000);
  expect(await requestCodes(['09012345678'])).toEqual({ok: 1});
});
