import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {TEST_TODAY} from '../fakes/manualClock';
import {test} from '../support/serverTest';

test("the export holds the walker's own records and nobody else's", async ({
  server,
  walker,
}) => {
  const otherWalker = await server.createWalker();
  await otherWalker.api.steps.syncSteps({
    body: {days: [{date: TEST_TODAY, steps: 9000}]},
  });
  await walker.api.steps.syncSteps({
    body: {days: [{date: TEST_TODAY, steps: 2500}]},
  });

  const response = await server.app.inject(
    await walker.api.account.createExportLink(),
  );
  expect(response.json()).toMatchObject({
    account: {contact: walker.contact},
    dailySteps: [{date: TEST_TODAY, steps: 2500}],
    ledger: [{kind: 'steps', amount: 5}],
  });
});

test('an export link expires after five minutes', async ({server, walker}) => {
  const link = await walker.api.account.createExportLink();
  server.clock.advanceTime(5 * MINUTE_MS);
  expect((await server.app.inject(link)).statusCode).toBe(404);
});
