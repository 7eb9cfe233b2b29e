import {hash, randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {TEST_NOW} from '../fakes/manualClock';
import {countOutcomes, lockRows, startRequests} from '../support/concurrency';
import {enterDraw, grantTickets} from '../support/givingRecords';
import {insertReward} from '../support/records';
import {test as serverTest} from '../support/serverTest';

const INITIAL_TICKETS = 5;

async function createEntrant(server, profileOverrides = {}) {
  const entrant = await server.createWalker(profileOverrides);
  await grantTickets(server, entrant, INITIAL_TICKETS);
  return entrant;
}

const test = serverTest.extend({
  entrant: async ({server}, provide) => provide(await createEntrant(server)),
  reward: async ({server}, provide) => provide(await insertReward(server.db)),
});

test('open rewards are listed by draw date, then recently closed ones', async ({
  server,
  walker,
}) => {
  for (const date of [
    '2026-12-01',
    '2026-09-01',
    '2026-11-01',
    '2026-10-01',
    '2026-06-01',
  ]) {
    await insertReward(server.db, {
      title: date,
      drawAt: `${date}T12:00:00+09:00`,
    });
  }
  expect((await walker.api.rewards.listRewards()).rewards).toMatchObject([
    {title: '2026-11-01', status: 'open'},
    {title: '2026-12-01', status: 'open'},
    {title: '2026-10-01', status: 'closed'},
    {title: '2026-09-01', status: 'closed'},
  ]);
});

test.for([null, '2026-10-15T00:00:00+09:00'])(
  'a reward with publishAt %s does not exist for walkers',
  async (publishAt, {server, entrant}) => {
    const reward = await insertReward(server.db, {publishAt});
    expect((await entrant.api.rewards.listRewards()).rewards).toEqual([]);
    const requests = [
      entrant.api.rewards.getReward({params: {id: reward.id}}),
      enterDraw(entrant, reward, 1),
    ];
    expect(await countOutcomes(requests)).toEqual({not_found: 2});
  },
);

test('an open reward shows the hash of its seed, not the seed', async ({
  walker,
  reward,
}) => {
  const detail = await walker.api.rewards.getReward({params: {id: reward.id}});
  expect(detail.seedHash).toBe(hash('sha256', reward.seed));
  expect(JSON.stringify(detail)).not.toContain(reward.seed);
});

test('an entry spends its tickets', async ({entrant, reward}) => {
  expect(await enterDraw(entrant, reward, 2)).toMatchObject({
    entryNumber: 1,
    ticketsRemaining: 3,
  });
  expect(await entrant.api.points.getSummary()).toMatchObject({tickets: 3});
});

test("a walker's entries in one reward add up under one entry number", async ({
  server,
  entrant,
  reward,
}) => {
  await insertReward(server.db);
  await enterDraw(await createEntrant(server), reward, 1);
  await enterDraw(entrant, reward, 2);
  await enterDraw(entrant, reward, 3);
  expect(
    (await entrant.api.rewards.listEnteredRewards()).rewards,
  ).toMatchObject([
    {id: reward.id, entry: {entryNumber: 2, tickets: 5, result: 'pending'}},
  ]);
});

test('more tickets than are held are refused', async ({entrant, reward}) => {
  await expect(
    enterDraw(entrant, reward, INITIAL_TICKETS + 1),
  ).rejects.toMatchObject({
    code: 'insufficient_tickets',
    details: {tickets: INITIAL_TICKETS},
  });
});

test.for([
  {profile: {birthYear: 2009}, isAgeConfirmed: true, outcome: 'under_age'},
  {
    profile: {birthYear: 2008},
    isAgeConfirmed: false,
    outcome: 'age_confirmation_required',
  },
  {profile: {birthYear: 2008}, isAgeConfirmed: true, outcome: 'ok'},
  {profile: {birthYear: 2007}, isAgeConfirmed: false, outcome: 'ok'},
  {
    profile: {affiliation: 'none'},
    isAgeConfirmed: true,
    outcome: 'not_affiliated',
  },
])(
  'in a 2026 draw, $profile with isAgeConfirmed $isAgeConfirmed gives $outcome',
  async ({profile, isAgeConfirmed, outcome}, {server, reward}) => {
    const entrant = await createEntrant(server, profile);
    expect(
      await countOutcomes([enterDraw(entrant, reward, 1, {isAgeConfirmed})]),
    ).toEqual({[outcome]: 1});
  },
);

test('age is counted in the year of the draw, in Japan time', async ({
  server,
}) => {
  const walker = await server.createWalker({birthYear: 2009});
  const {id} = await insertReward(server.db, {
    drawAt: '2027-01-01T00:00:00+09:00',
  });
  expect(await walker.api.rewards.getReward({params: {id}})).toMatchObject({
    eligibility: 'needsAgeConfirmation',
  });
});

test.for(['drawAt', 'drawnAt', 'cancelledAt'])(
  'entries close at %s',
  async (column, {server, entrant}) => {
    const reward = await insertReward(server.db, {[column]: TEST_NOW});
    await expect(enterDraw(entrant, reward, 1)).rejects.toMatchObject({
      code: 'reward_closed',
    });
  },
);

test('an entry that waits for a lock past drawAt is refused', async ({
  server,
  entrant,
  reward,
}) => {
  const lock = await lockRows(server.databaseUrl, 'rewards');
  const outcomes = countOutcomes([enterDraw(entrant, reward, 1)]);
  await lock.waitForBlockedQuery();
  server.clock.setTime(reward.drawAt);
  await lock.release();
  expect(await outcomes).toEqual({reward_closed: 1});
});

test('tickets can be entered in the next fiscal year', async ({
  server,
  entrant,
}) => {
  server.clock.setTime('2027-04-01T00:00:00+09:00');
  const reward = await insertReward(server.db, {
    drawAt: '2027-05-01T12:00:00+09:00',
  });
  expect(await enterDraw(entrant, reward, INITIAL_TICKETS)).toMatchObject({
    ticketsRemaining: 0,
  });
});

test('a repeated id gives the first reply, even after entries close', async ({
  server,
  entrant,
  reward,
}) => {
  const receipt = await enterDraw(entrant, reward, 2);
  await enterDraw(entrant, reward, 3);
  server.clock.setTime(reward.drawAt);
  expect(await enterDraw(entrant, reward, 2, {id: receipt.id})).toEqual(
    receipt,
  );
});

test('a repeated id with other tickets, reward or walker is refused', async ({
  server,
  entrant,
  reward,
}) => {
  const otherReward = await insertReward(server.db);
  const otherEntrant = await createEntrant(server);
  const {id} = await enterDraw(entrant, reward, 1);
  const requests = [
    enterDraw(entrant, reward, 2, {id}),
    enterDraw(entrant, otherReward, 1, {id}),
    enterDraw(otherEntrant, reward, 1, {id}),
  ];
  expect(await countOutcomes(requests)).toEqual({request_id_reused: 3});
});

test('racing retries enter once', async ({entrant, reward}) => {
  const id = randomUUID();
  await Promise.all(
    startRequests(20, () => enterDraw(entrant, reward, 1, {id})),
  );
  expect(await entrant.api.points.getSummary()).toMatchObject({tickets: 4});
});

test('racing entries in two rewards never spend a ticket twice', async ({
  server,
  entrant,
  reward,
}) => {
  const rewards = [reward, await insertReward(server.db)];
  const requests = startRequests(20, index =>
    enterDraw(entrant, rewards[index % 2], 1),
  );
  expect(await countOutcomes(requests)).toEqual({
    ok: 5,
    insufficient_tickets: 15,
  });
});

test('racing walkers get consecutive entry numbers', async ({
  server,
  reward,
}) => {
  const entrants = await Promise.all(
    startRequests(6, () => createEntrant(server)),
  );
  const receipts = await Promise.all(
    entrants.map(entrant => enterDraw(entrant, reward, 1)),
  );
  expect(receipts.map(receipt => receipt.entryNumber).sort()).toEqual([
    1, 2, 3, 4, 5, 6,
  ]);
});
