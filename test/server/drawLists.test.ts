import {staffDrawRoutes} from '@michikusa/core/contract/staff/draws';
import {expect} from 'vitest';
import {
  createClosedReward,
  sendAsAdministrator,
  suspendWalker,
} from '../support/drawRecords';
import {insertReward} from '../support/records';
import {test} from '../support/serverTest';

test('draws can be filtered to those that are waiting', async ({server}) => {
  await insertReward(server.db, {drawAt: '2027-02-01T12:00:00+09:00'});
  const {reward} = await createClosedReward(server, [3, 4]);
  const {items} = await sendAsAdministrator(server, staffDrawRoutes.list, {
    query: {status: 'closed'},
  });
  expect(items).toMatchObject([
    {id: reward.id, entrantCount: 2, ticketCount: 7},
  ]);
});

test('entrants show tickets and eligibility, and nothing personal', async ({
  server,
}) => {
  const {reward, walkers} = await createClosedReward(server, [3, 4]);
  await suspendWalker(server, walkers[1]);
  const {items} = await sendAsAdministrator(
    server,
    staffDrawRoutes.listEntrants,
    {query: {rewardId: reward.id}},
  );
  const undrawn = {drawPosition: null, result: 'pending', prizeStatus: null};
  expect(items).toEqual([
    {id: 1, tickets: 3, isEligible: true, ...undrawn},
    {id: 2, tickets: 4, isEligible: false, ...undrawn},
  ]);
});

test.for([
  ['２', [2]],
  ['abc', []],
  ['9'.repeat(30), []],
])(
  'searching entrants for %s finds %j',
  async ([q, expectedNumbers], {server}) => {
    const {reward} = await createClosedReward(server, [3, 4]);
    const {items} = await sendAsAdministrator(
      server,
      staffDrawRoutes.listEntrants,
      {query: {rewardId: reward.id, q}},
    );
    expect(items.map(entrant => entrant.id)).toEqual(expectedNumbers);
  },
);
