import {walkerContract} from '@michikusa/core/contract/walkerContract';
import {expect} from 'vitest';
import {test} from '../support/serverTest';

async function getDocument(server) {
  return (await server.app.inject('/v1/openapi.json')).json();
}

test('the document describes every walker route with its security', async ({
  server,
}) => {
  const {paths} = await getDocument(server);
  for (const route of Object.values(walkerContract).flatMap(Object.values)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    expect(
      paths[path]?.[route.method.toLowerCase()],
      `${route.method} ${path}`,
    ).toMatchObject({
      summary: route.summary,
      security: route.access === 'public' ? [] : [{walkerToken: []}],
    });
  }
});

test('an operation has schemas for its body, its reply and its errors', async ({
  server,
}) => {
  const {requestBody, responses} = (await getDocument(server)).paths[
    '/v1/donations'
  ].post;
  const getRequiredFields = part =>
    part.content['application/json'].schema.required;
  expect(getRequiredFields(requestBody)).toEqual(['id', 'schoolId', 'points']);
  expect(getRequiredFields(responses['200'])).toContain('ticketsIssued');
  expect(getRequiredFields(responses['4XX'])).toEqual(['code', 'message']);
});

test('every operation that documents security refuses an anonymous caller', async ({
  server,
}) => {
  const {paths} = await getDocument(server);
  const requests = Object.entries(paths).flatMap(([url, operations]) =>
    Object.keys(operations)
      .filter(method => operations[method].security?.length > 0)
      .map(method => ({method, url})),
  );
  expect(requests).not.toEqual([]);
  for (const request of requests) {
    expect(
      (await server.app.inject(request)).statusCode,
      `${request.method} ${request.url}`,
    ).toBe(401);
  }
});

test('a route without an access policy fails to register', ({server}) => {
  expect(() => server.app.get('/v1/unprotected', async () => ({}))).toThrow(
    'GET /v1/unprotected declares no config.access',
  );
});
