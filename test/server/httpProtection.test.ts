import {expect} from 'vitest';
import {countOutcomes, startRequests} from '../support/concurrency';
import {startTestServer, test} from '../support/serverTest';

const PROXY_ADDRESS = '192.0.2.1';

/** Sends one in-process request per X-Forwarded-For value, under a limit of one request per client address. */
async function getForwardedStatuses(remoteAddress, forwardedValues) {
  const {app} = await startTestServer({
    settings: {
      maxAnonymousRequestsPerMinute: 1,
      trustedProxies: [PROXY_ADDRESS],
    },
  });
  const statuses = [];
  for (const forwardedFor of forwardedValues) {
    const response = await app.inject({
      url: '/v1/city',
      remoteAddress,
      headers: {'x-forwarded-for': forwardedFor},
    });
    statuses.push(response.statusCode);
  }
  return statuses;
}

function postSteps(server, walker, body) {
  return server.app.inject({
    method: 'POST',
    url: '/v1/steps',
    body,
    headers: {...walker.headers, 'content-type': 'application/json'},
  });
}

test('the default flood limit allows a burst of 300 requests from one walker', async () => {
  const server = await startTestServer({
    settings: {maxRequestsPerMinute: undefined},
  });
  const walker = await server.createWalker();
  expect(
    await countOutcomes(
      startRequests(300, () => walker.api.points.getSummary()),
    ),
  ).toEqual({ok: 300});
});

test("one account's flood is refused without limiting others at its address", async () => {
  const server = await startTestServer({settings: {maxRequestsPerMinute: 5}});
  const [floodingAccount, otherAccount] = [
    await server.signIn(),
    await server.signIn(),
  ];
  expect(
    await countOutcomes(
      startRequests(8, () => floodingAccount.api.profile.getAccount()),
    ),
  ).toEqual({ok: 5, rate_limited: 3});
  expect(await otherAccount.api.profile.getAccount()).toMatchObject({
    id: otherAccount.id,
  });
});

test('clients behind a trusted proxy are counted separately', async () => {
  expect(
    await getForwardedStatuses(PROXY_ADDRESS, [
      '203.0.113.1',
      '203.0.113.2',
      '203.0.113.1',
    ]),
  ).toEqual([200, 200, 429]);
});

test('an address that the client prepends to X-Forwarded-For is ignored', async () => {
  expect(
    await getForwardedStatuses(PROXY_ADDRESS, [
      '198.51.100.1, 203.0.113.1',
      '198.51.100.2, 203.0.113.1',
    ]),
  ).toEqual([200, 429]);
});

test('X-Forwarded-For from an untrusted peer is ignored', async () => {
  expect(
    await getForwardedStatuses('198.51.100.1', ['203.0.113.1', '203.0.113.2']),
  ).toEqual([200, 429]);
});

test('a full query queue sheds requests, but not the health check, until it drains', async () => {
  const {app, context} = await startTestServer({
    poolConfig: {max: 1},
    settings: {
      loadLimits: {maxEventLoopDelayMs: Infinity, maxQueuedQueries: 1},
    },
  });
  const onlyClient = await context.pool.connect();
  const queuedQuery = context.pool.query('select 1');
  const shedResponse = await app.inject('/v1/city');
  const healthResponse = await app.inject('/healthz');
  onlyClient.release();
  await queuedQuery;

  expect(shedResponse.json().code).toBe('unavailable');
  expect(shedResponse.headers['retry-after']).toBe('5');
  expect(healthResponse.statusCode).toBe(200);
  expect((await app.inject('/v1/city')).statusCode).toBe(200);
});

test('requests are shed once the event loop is delayed past its limit', async () => {
  const {app} = await startTestServer({
    settings: {
      loadLimits: {
        maxEventLoopDelayMs: Number.MIN_VALUE,
        maxQueuedQueries: Infinity,
      },
    },
  });
  await expect
    .poll(async () => (await app.inject('/v1/city')).statusCode, {
      timeout: 30_000,
    })
    .toBe(503);
});

test('API replies, errors included, are neither cached nor sniffed', async ({
  server,
}) => {
  expect((await server.app.inject('/v1/me')).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': 'max-age=31536000',
  });
});

test('pages get a policy that forbids framing and works over plain HTTP', async ({
  server,
}) => {
  const policy = (await server.app.inject('/terms')).headers[
    'content-security-policy'
  ];
  expect(policy).toContain("frame-ancestors 'none'");
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test('malformed JSON is an invalid request', async ({server, walker}) => {
  expect((await postSteps(server, walker, '{"days":')).json().code).toBe(
    'invalid_request',
  );
});

test('an oversized body is refused', async ({server, walker}) => {
  expect(
    (await postSteps(server, walker, ' '.repeat(300_000))).json().code,
  ).toBe('payload_too_large');
});

test('a body with hundreds of faults gets a short message', async ({
  server,
  walker,
}) => {
  const response = await postSteps(
    server,
    walker,
    JSON.stringify({days: Array(400).fill({})}),
  );
  expect(response.json().message).toHaveLength(1000);
});
