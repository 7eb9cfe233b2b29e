import {test as baseTest, inject, onTestFinished} from 'vitest';
import {createTestServer} from './testServer';

/** For tests that need other options than the `server` fixture has. */
export async function startTestServer(options = {}) {
  const server = await createTestServer(
    inject('templateDatabaseName'),
    options,
  );
  onTestFinished(server.close);
  return server;
}

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  server: async ({}, provide) => provide(await startTestServer()),
  walker: async ({server}, provide) => provide(await server.createWalker()),
});
