import {Readable} from 'node:stream';
import {staffSchoolRoutes} from '@michikusa/core/contract/staff/schools';
import Fastify from 'fastify';
import {expect, onTestFinished, test} from 'vitest';
import {startTestServer} from '../support/serverTest';

/** A server whose staff process replies with the request that it received. */
async function startForwardingServer() {
  const echoServer = Fastify().all('*', ({url, headers, body}) => ({
    url,
    body,
    forwardedFor: headers['x-forwarded-for'],
  }));
  onTestFinished(() => echoServer.close());
  const url = await echoServer.listen({host: '127.0.0.1', port: 0});
  const server = await startTestServer({
    staffProcess: {waitForUrl: async () => url},
  });
  return {...server, staff: await server.createStaff()};
}

test('the query and the body are forwarded without validation', async () => {
  const {staff} = await startForwardingServer();
  const request = {query: {q: 'a&b'}, body: {unknownField: '髙橋'}};
  expect(
    await staff.sendRequest(staffSchoolRoutes.create, request),
  ).toMatchObject({url: '/v1/staff/schools?q=a%26b', body: request.body});
});

test("the staff process receives the client's address, not the one that the client claims", async () => {
  const {app, staff} = await startForwardingServer();
  const response = await app.inject({
    url: staffSchoolRoutes.list.path,
    remoteAddress: '203.0.113.7',
    headers: {...staff.headers, 'x-forwarded-for': '198.51.100.1'},
  });
  expect(response.json().forwardedFor).toBe('203.0.113.7');
});

test('a request that expects 100 Continue is forwarded', async () => {
  const {app, staff} = await startForwardingServer();
  const response = await app.inject({
    method: 'POST',
    url: staffSchoolRoutes.create.path,
    headers: {...staff.headers, expect: '100-continue'},
    body: {name: '桜台小学校'},
  });
  expect(response.json().body).toEqual({name: '桜台小学校'});
});

test('a request without a staff session is not forwarded', async () => {
  const {anonymous} = await startForwardingServer();
  await expect(
    anonymous.sendRequest(staffSchoolRoutes.list),
  ).rejects.toMatchObject({code: 'unauthenticated'});
});

test('an oversized body is not forwarded', async () => {
  const {staff} = await startForwardingServer();
  await expect(
    staff.sendRequest(staffSchoolRoutes.create, {
      body: {name: 'a'.repeat(3_000_000)},
    }),
  ).rejects.toMatchObject({code: 'payload_too_large'});
});

test('an oversized body without a declared length is refused', async () => {
  const {app, staff} = await startForwardingServer();
  const response = await app.inject({
    method: 'POST',
    url: staffSchoolRoutes.create.path,
    headers: {
      ...staff.headers,
      'content-type': 'text/plain',
      'transfer-encoding': 'chunked',
    },
    payload: Readable.from([Buffer.alloc(3_000_000)]),
  });
  expect(response.json().code).toBe('payload_too_large');
});

test("a walker's request is not forwarded", async () => {
  const {createWalker} = await startForwardingServer();
  const {api} = await createWalker();
  expect(await api.points.getSummary()).toMatchObject({balance: 0});
});
