import {expect, vi} from 'vitest';
import {registerDevRoutes} from '../../dev/server/devRoutes';
import {runDueJobs} from '../../dev/server/dueJobs';
import {TEST_NOW} from '../fakes/manualClock';
import {getRanking, syncToday} from '../support/rankingRecords';
import {test} from '../support/serverTest';

const NEXT_FISCAL_YEAR = '2027-04-01T00:00:00+09:00';

function enableDevClock({app, context}) {
  registerDevRoutes(app, context);
  return async now => {
    const response = await app.inject({
      method: 'PUT',
      url: '/dev/clock',
      body: {now},
    });
    expect(response.statusCode).toBe(200);
  };
}

test.for([
  ['2026-10-14T12:59:59+09:00', 0],
  ['2026-10-14T13:00:00+09:00', 1],
  ['2031-10-14T13:00:00+09:00', 1],
])(
  'a move from noon to %s runs an hourly job %i times',
  async ([time, runCount], {server}) => {
    const job = {name: 'hourly', schedule: '0 * * * *', run: vi.fn()};
    server.clock.setTime(time);
    await runDueJobs(server.context, new Date(TEST_NOW), [job]);
    expect(job.run).toHaveBeenCalledTimes(runCount);
  },
);

test('after a move back into a closed year, steps earn and rank again', async ({
  server,
}) => {
  const setClock = enableDevClock(server);
  await setClock(NEXT_FISCAL_YEAR);
  await setClock('2026-10-14T11:30:00+09:00');
  const walker = await server.createWalker();
  expect(await syncToday(server, walker, 5000)).toMatchObject({balance: 10});
  await setClock(TEST_NOW);
  expect((await getRanking(walker)).ownEntries).toMatchObject([{steps: 5000}]);
});

test('a reopened year expires again', async ({server}) => {
  const setClock = enableDevClock(server);
  for (const steps of [2000, 8000]) {
    await setClock(TEST_NOW);
    await syncToday(
      server,
      await server.createWalker({contact: 'same@example.com'}),
      steps,
    );
    await setClock(NEXT_FISCAL_YEAR);
  }
  const expiries = await server.db
    .selectFrom('ledgerEntries')
    .select('amount')
    .where('kind', '=', 'expiry')
    .orderBy('id')
    .execute();
  expect(expiries).toEqual([{amount: -5}, {amount: -15}]);
});
