import {connect} from 'node:net';
import {pino} from 'pino';
import {Registry} from 'prom-client';
import {expect} from 'vitest';
import {buildMetricsServer} from '../../server/src/http/metrics';
import {enqueueJob} from '../../server/src/jobs/enqueueJob';
import {purgeExpiredJob} from '../../server/src/jobs/purgeExpired';
import {startTestServer, test} from '../support/serverTest';

const CONTACT = 'private@example.com';

async function startLoggedServer(options = {}) {
  const logLines = [];
  const logger = pino(
    {base: null, timestamp: false},
    {write: line => logLines.push(JSON.parse(line))},
  );
  return {...(await startTestServer({logger, ...options})), logLines};
}

async function startMeasuredServer() {
  const metricsRegistry = new Registry();
  const readMetrics = async () =>
    (await buildMetricsServer(metricsRegistry).inject('/metrics')).body;
  return {...(await startTestServer({metricsRegistry})), readMetrics};
}

test.for([
  [`/v1/city/legal?contact=${CONTACT}`, '/v1/city/legal', 200],
  [`/v1/rewards/${CONTACT}`, '/v1/rewards/:id', 401],
  [`/${CONTACT}`, 'unmatched', 404],
])(
  'GET %s logs one line that holds only its route',
  async ([url, route, status]) => {
    const {app, logLines} = await startLoggedServer();
    await app.inject({url, headers: {authorization: 'Bearer secret'}});
    expect(logLines).toEqual([
      {
        level: 30,
        reqId: expect.any(String),
        method: 'GET',
        route,
        status,
        durationMs: expect.any(Number),
        msg: 'Request completed',
      },
    ]);
  },
);

test.for([
  ['select $1::integer', '22P02'],
  ['insert into walkers (contact) values ($1)', '23502'],
])(
  'the failure of "%s" is logged without its value',
  async ([statement, errorCode]) => {
    const {app, context, logLines} = await startLoggedServer();
    app.get('/failure', {config: {access: 'public'}}, () =>
      context.pool.query(statement, [CONTACT]),
    );
    const response = await app.inject('/failure');
    expect(logLines[0]).toMatchObject({msg: 'Request failed', errorCode});
    expect(JSON.stringify(logLines) + response.body).not.toContain(CONTACT);
  },
);

test('a delivery failure is logged without its recipient', async () => {
  const {signIn, logLines} = await startLoggedServer({
    mailer: {
      sendMail: ({to}) => Promise.reject(new Error(`No such user: ${to}`)),
    },
  });
  await expect(signIn(CONTACT)).rejects.toMatchObject({code: 'unavailable'});
  expect(logLines[0].msg).toBe('Message delivery failed');
  expect(JSON.stringify(logLines)).not.toContain(CONTACT);
});

test('requests are counted by route and status', async () => {
  const {app, readMetrics} = await startMeasuredServer();
  await app.inject('/v1/rewards/first');
  await app.inject('/v1/rewards/second');
  expect(await readMetrics()).toContain(
    'michikusa_request_duration_seconds_count{method="GET",route="/v1/rewards/:id",status="401"} 2',
  );
});

test('the metrics count the jobs that are due', async () => {
  const {db, readMetrics} = await startMeasuredServer();
  await enqueueJob(db, purgeExpiredJob);
  expect(await readMetrics()).toContain('michikusa_jobs{state="due"} 1');
});

test('a client that disconnects during its upload is not logged as a database failure', async () => {
  const {app, logLines} = await startLoggedServer();
  const statusCodes = [];
  app.addHook('onSend', async (_request, reply) => {
    statusCodes.push(reply.statusCode);
  });
  const {port} = new URL(await app.listen({host: '127.0.0.1', port: 0}));
  const socket = connect(port, '127.0.0.1');
  app.server.once('request', request =>
    request.once('resume', () => socket.destroy()),
  );

  socket.write(
    'POST /v1/sign-in/code HTTP/1.1\r\nhost: localhost\r\ncontent-type: application/json\r\ncontent-length: 99\r\n\r\n{',
  );

  await expect.poll(() => statusCodes, {timeout: 30_000}).toEqual([400]);
  expect(logLines.map(line => line.msg)).not.toContain('Database unavailable');
});
