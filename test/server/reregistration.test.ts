import {expect} from 'vitest';
import {test} from '../support/serverTest';

function syncFullDays(walker, ...dates) {
  return walker.api.steps.syncSteps({
    body: {days: dates.map(date => ({date, steps: 8000}))},
  });
}

async function registerAgain(server, walker) {
  await walker.api.account.deleteAccount();
  return server.createWalker({contact: walker.contact});
}

test('only days after those of the deleted account earn points', async ({
  server,
  walker,
}) => {
  await syncFullDays(walker, '2026-10-12', '2026-10-13');
  const newWalker = await registerAgain(server, walker);
  expect(
    await syncFullDays(newWalker, '2026-10-12', '2026-10-13', '2026-10-14'),
  ).toMatchObject({balance: 20});
});

test('deleting twice does not forget the days of the first account', async ({
  server,
  walker,
}) => {
  await syncFullDays(walker, '2026-10-13');
  const newWalker = await registerAgain(
    server,
    await registerAgain(server, walker),
  );
  expect(await syncFullDays(newWalker, '2026-10-13')).toMatchObject({
    balance: 0,
  });
});

test('there is no second welcome award', async ({server, walker}) => {
  await server.db
    .updateTable('citySettings')
    .set({welcomePoints: 50})
    .execute();
  const newWalker = await registerAgain(server, walker);
  expect(await newWalker.api.points.getSummary()).toMatchObject({balance: 0});
});

test('there is no second share award', async ({server, walker}) => {
  await walker.api.account.claimShareAward();
  const newWalker = await registerAgain(server, walker);
  expect(await newWalker.api.account.claimShareAward()).toEqual({
    pointsAwarded: 0,
  });
});

test('the contact is forgotten when the fiscal year ends', async ({
  server,
  walker,
}) => {
  await walker.api.account.deleteAccount();
  server.clock.setTime('2027-04-01T00:00:00+09:00');
  const newWalker = await server.createWalker({contact: walker.contact});
  expect(await newWalker.api.account.getShareAward()).toEqual({
    isAvailable: true,
  });
});

test('deleting an account without a profile does not cost the welcome award', async ({
  server,
}) => {
  await server.db
    .updateTable('citySettings')
    .set({welcomePoints: 50})
    .execute();
  const newWalker = await registerAgain(server, await server.signIn());
  expect(await newWalker.api.points.getSummary()).toMatchObject({balance: 50});
});

test('deleting an account without a profile does not forget the days of an earlier one', async ({
  server,
  walker,
}) => {
  await syncFullDays(walker, '2026-10-13');
  await walker.api.account.deleteAccount();
  const newWalker = await registerAgain(
    server,
    await server.signIn(walker.contact),
  );
  expect(await syncFullDays(newWalker, '2026-10-13')).toMatchObject({
    balance: 0,
  });
});
