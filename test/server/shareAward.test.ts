import {expect} from 'vitest';
import {test} from '../support/serverTest';

test('racing shares earn 20 points once', async ({walker}) => {
  await Promise.all(
    Array.from({length: 8}, () => walker.api.account.claimShareAward()),
  );
  expect(await walker.api.points.getSummary()).toMatchObject({balance: 20});
});

test('the award is no longer offered after the first share', async ({
  walker,
}) => {
  expect(await walker.api.account.getShareAward()).toEqual({isAvailable: true});
  await walker.api.account.claimShareAward();
  expect(await walker.api.account.getShareAward()).toEqual({
    isAvailable: false,
  });
});

test('a share in the next fiscal year earns nothing', async ({
  server,
  walker,
}) => {
  await walker.api.account.claimShareAward();
  server.clock.setTime('2027-04-01T00:00:00+09:00');
  expect(await walker.api.account.claimShareAward()).toEqual({
    pointsAwarded: 0,
  });
});
