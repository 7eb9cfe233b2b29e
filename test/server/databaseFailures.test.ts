import {createServer} from 'node:net';
import {pino} from 'pino';
import {expect, onTestFinished} from 'vitest';
import {openWorkloadDatabases} from '../../server/src/db/workloads';
import {TEST_TODAY} from '../fakes/manualClock';
import {countOutcomes, lockRows} from '../support/concurrency';
import {connectDatabase} from '../support/connectDatabase';
import {donatePoints} from '../support/givingRecords';
import {listenOnLoopback} from '../support/listenOnLoopback';
import {grantPoints} from '../support/records';
import {startTestServer, test} from '../support/serverTest';

const logger = pino({level: 'silent'});

const OPERATIONS = [
  {name: 'donation', sendRequest: walker => donatePoints(walker, 100)},
  {
    name: 'sync',
    sendRequest: walker =>
      walker.api.steps.syncSteps({
        body: {days: [{date: TEST_TODAY, steps: 8000}]},
      }),
  },
];

test.for(OPERATIONS)(
  'a $name that loses its connection is unavailable and has no effect',
  async ({sendRequest}, {server, walker}) => {
    await grantPoints(server, walker.id, 100);
    const lock = await lockRows(server.databaseUrl, 'walkers');
    const outcomes = countOutcomes([sendRequest(walker)]);
    await lock.waitForBlockedQuery();
    await lock.terminateBlockedConnections();

    expect(await outcomes).toEqual({unavailable: 1});
    expect(await walker.api.points.getSummary()).toMatchObject({balance: 100});
  },
);

test('a statement timeout is answered as unavailable', async () => {
  const server = await startTestServer({
    poolConfig: {max: 1, idleTimeoutMillis: 0},
  });
  const walker = await server.createWalker();
  await lockRows(server.databaseUrl, 'walkers');
  await server.context.pool.query('set statement_timeout = 50');
  await expect(donatePoints(walker, 1)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a timeout waiting for a connection is answered as unavailable', async () => {
  const {anonymous, context} = await startTestServer({poolConfig: {max: 1}});
  const onlyClient = await context.pool.connect();
  onTestFinished(() => onlyClient.release());
  context.pool.options.connectionTimeoutMillis = 50;
  await expect(anonymous.api.city.getCity()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a server that reaches its database is ready', async ({server}) => {
  expect((await server.app.inject('/readyz')).statusCode).toBe(200);
});

test('a server that cannot reach its database is healthy but not ready', async () => {
  const port = await listenOnLoopback(
    createServer(socket => socket.resetAndDestroy()),
  );
  const {app} = await startTestServer(
    connectDatabase(`postgres://city@127.0.0.1:${port}/michikusa`),
  );
  expect((await app.inject('/healthz')).statusCode).toBe(200);
  expect((await app.inject('/readyz')).statusCode).toBe(503);
});

test.for([
  ['walkers', '10s'],
  ['staff', '5min'],
  ['jobs', '1h'],
])(
  'statements of the %s pool time out after %s',
  async ([workload, expectedTimeout], {server}) => {
    const {pool} = openWorkloadDatabases(server.databaseUrl, logger, 1)[
      workload
    ];
    onTestFinished(() => pool.end());
    expect((await pool.query('show statement_timeout')).rows).toEqual([
      {statement_timeout: expectedTimeout},
    ]);
  },
);
