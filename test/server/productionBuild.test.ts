import {rm} from 'node:fs/promises';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {createScratchDatabase} from '../../dev/database/databases';
import {findSignInCode} from '../../dev/server/outbox';
import {lockRows} from '../support/concurrency';
import {
  buildProductionServer,
  readJsonFile,
  startNodeProcess,
  startServerProcess,
} from '../support/productionServer';
import {startSmtpServer} from '../support/smtpServer';

const CONTACT = 'walker@example.com';

let build;

beforeAll(async () => {
  build = await buildProductionServer();
});
afterAll(() => rm(build.directory, {recursive: true}));

/** Starts main.js on an empty database, with real SMTP. */
async function startServer() {
  const database = await createScratchDatabase('test');
  onTestFinished(database.drop);
  const smtpServer = await startSmtpServer();
  const serverProcess = await startServerProcess(
    build.directory,
    database.url,
    smtpServer.port,
  );

  function postJson(path, body) {
    return fetch(serverProcess.url + path, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
    });
  }

  async function requestCode() {
    await postJson('/v1/sign-in/code', {contact: CONTACT});
    return findSignInCode(smtpServer.messages, CONTACT);
  }

  return {
    ...serverProcess,
    databaseUrl: database.url,
    requestCode,
    submitCode: code => postJson('/v1/sign-in', {contact: CONTACT, code}),
  };
}

test('the bundles hold source from server/ and core/ only', () => {
  const topDirectories = new Set(
    build.sourcePaths.map(sourcePath => sourcePath.split('/')[0]),
  );
  expect(topDirectories).toEqual(new Set(['core', 'server']));
});

test("the lockfile pins the server's packages and no others", async () => {
  const {packages} = await readJsonFile(build.directory, 'package-lock.json');
  expect(packages['node_modules/pg-protocol']).toHaveProperty('integrity');
  expect(
    Object.keys(packages).filter(
      location => packages[location].dev || /react|michikusa/.test(location),
    ),
  ).toEqual([]);
});

test('without settings the server exits and names them', async () => {
  expect(await startNodeProcess(build.directory, ['main.js']).result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^(\w+ is not set\..*\n){5}$/),
  });
});

test('the operator commands print their help without settings', async () => {
  expect(
    await startNodeProcess(build.directory, ['cli.js', '--help']).result,
  ).toEqual({exitCode: 0, output: expect.stringContaining('Usage: michikusa')});
});

test('a walker signs in with a code delivered by SMTP', async () => {
  const server = await startServer();
  const response = await server.submitCode(await server.requestCode());
  expect(await response.json()).toHaveProperty('token');
});

test('the public port has no /dev routes', async () => {
  const {url} = await startServer();
  expect((await fetch(`${url}/dev/outbox`)).status).toBe(404);
  expect((await fetch(`${url}/dev/clock`, {method: 'PUT'})).status).toBe(404);
});

test('metrics are served only on their own port', async () => {
  const server = await startServer();
  const [, metricsUrl] = await server.waitForOutput(
    /Metrics listening at ([^"]+)/,
  );
  expect(await (await fetch(`${metricsUrl}/metrics`)).text()).toContain(
    'michikusa_database_connections',
  );
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('SIGTERM lets a request in progress finish before the server exits', async () => {
  const server = await startServer();
  const code = await server.requestCode();
  const lock = await lockRows(server.databaseUrl, 'sign_in_codes');
  const pendingResponse = server.submitCode(code);
  await lock.waitForBlockedQuery();

  server.child.kill('SIGTERM');
  await server.waitForOutput(/Shutting down/);
  await lock.release();

  expect((await pendingResponse).status).toBe(200);
  expect(await server.result).toMatchObject({exitCode: 0});
});
