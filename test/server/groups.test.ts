import {randomUUID} from 'node:crypto';
import {HOUR_MS, MINUTE_MS} from '@michikusa/core/rules/calendar';
import {MAX_GROUP_MEMBERS} from '@michikusa/core/rules/groups';
import {UNAMBIGUOUS_ALPHABET} from '@michikusa/core/rules/typedText';
import {expect} from 'vitest';
import {
  JOIN_CODES_PER_ADDRESS,
  JOIN_CODES_PER_WALKER,
} from '../../server/src/modules/groups/joinCodes';
import {computeRankings} from '../../server/src/modules/rankings/computeRankings';
import {countOutcomes, startRequests} from '../support/concurrency';
import {
  createGroup,
  getGroup,
  insertGroup,
  insertWalkers,
  insertWalkersWithSteps,
  joinGroup,
  syncToday,
} from '../support/rankingRecords';
import {test} from '../support/serverTest';

async function insertOtherGroup(server, overrides) {
  return insertGroup(
    server,
    await insertWalkersWithSteps(server, [{steps: 4000}]),
    overrides,
  );
}

function previewGroup(walker, code) {
  return walker.api.groups.previewGroup({body: {code}});
}

test('the creator owns a new group, which has a 6-character code', async ({
  walker,
}) => {
  expect(await getGroup(walker, await createGroup(walker))).toMatchObject({
    kind: 'group',
    isOwner: true,
    memberCount: 1,
    joinCode: expect.stringMatching(`^[${UNAMBIGUOUS_ALPHABET}]{6}$`),
  });
});

test('retries of a creation make one group', async ({walker}) => {
  const id = randomUUID();
  await Promise.all(startRequests(3, () => createGroup(walker, {id})));
  expect((await walker.api.groups.listGroups()).groups).toMatchObject([{id}]);
});

test("a creation with the id of another walker's group is refused", async ({
  server,
  walker,
}) => {
  const {id, name} = await insertOtherGroup(server);
  await expect(createGroup(walker, {id, name})).rejects.toMatchObject({
    code: 'request_id_reused',
  });
});

test('blank, invisible, overlong and multiline names are refused', async ({
  walker,
}) => {
  const names = ['\u3000', '\u200b', 'あ'.repeat(31), '朝\n会'];
  expect(
    await countOutcomes(names.map(name => createGroup(walker, {name}))),
  ).toEqual({invalid_request: names.length});
});

test('a preview names the group without joining it', async ({
  server,
  walker,
}) => {
  const {id, name, joinCode} = await insertOtherGroup(server);
  expect(await previewGroup(walker, joinCode)).toEqual({
    id,
    name,
    kind: 'group',
    memberCount: 1,
    isMember: false,
  });
  expect((await walker.api.groups.listGroups()).groups).toEqual([]);
});

test('a code works in full width and lower case, with a hyphen', async ({
  server,
  walker,
}) => {
  const {id} = await insertOtherGroup(server, {joinCode: 'ACD347'});
  expect(await joinGroup(walker, {joinCode: ' ａｃｄ－３４７ '})).toMatchObject(
    {id, memberCount: 2},
  );
});

test('joining twice adds one member', async ({server, walker}) => {
  const group = await insertOtherGroup(server);
  const replies = await Promise.all(
    startRequests(2, () => joinGroup(walker, group)),
  );
  expect(replies).toMatchObject([{memberCount: 2}, {memberCount: 2}]);
});

test.for([
  ['group', 5],
  ['company', 1],
])(
  'racing joins of kind %s stop at %i',
  async ([kind, limit], {server, walker}) => {
    const groups = await Promise.all(
      startRequests(limit + 2, () => insertOtherGroup(server, {kind})),
    );
    expect(
      await countOutcomes(groups.map(group => joinGroup(walker, group))),
    ).toEqual({ok: limit, [`${kind}_limit_reached`]: 2});
  },
);

test('a creation past the limit leaves no group behind', async ({
  server,
  walker,
}) => {
  expect(
    await countOutcomes(startRequests(6, () => createGroup(walker))),
  ).toEqual({ok: 5, group_limit_reached: 1});
  expect(
    await server.db.selectFrom('groups').select('id').execute(),
  ).toHaveLength(5);
});

test('a full group refuses a member, and a company of that size does not', async ({
  server,
  walker,
}) => {
  const memberIds = await insertWalkers(
    server,
    Array(MAX_GROUP_MEMBERS).fill({}),
  );
  const group = await insertGroup(server, memberIds);
  const company = await insertGroup(server, memberIds, {kind: 'company'});
  await expect(joinGroup(walker, group)).rejects.toMatchObject({
    code: 'group_full',
  });
  expect(await joinGroup(walker, company)).toMatchObject({
    memberCount: MAX_GROUP_MEMBERS + 1,
  });
});

test('after too many guesses even the right code is refused', async ({
  server,
  walker,
}) => {
  const group = await insertOtherGroup(server);
  const {maxRequests, windowMs} = JOIN_CODES_PER_WALKER;
  expect(
    await countOutcomes(
      startRequests(maxRequests, () => previewGroup(walker, '000000')),
    ),
  ).toEqual({unknown_join_code: maxRequests});
  await expect(joinGroup(walker, group)).rejects.toMatchObject({
    code: 'rate_limited',
  });

  server.clock.advanceTime(windowMs);
  expect(await joinGroup(walker, group)).toMatchObject({id: group.id});
});

test('accounts at one address share a limit on guesses', async ({
  server,
  walker,
}) => {
  const {joinCode} = await insertOtherGroup(server);
  const otherWalker = await server.createWalker();
  await previewGroup(walker, joinCode);
  await server.db
    .updateTable('rateLimits')
    .set({requestCount: JOIN_CODES_PER_ADDRESS.maxRequests})
    .execute();
  await expect(previewGroup(otherWalker, joinCode)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test("only members can read a group's page", async ({server, walker}) => {
  await expect(
    getGroup(walker, await insertOtherGroup(server)),
  ).rejects.toMatchObject({code: 'not_group_member'});
});

test('a new member is listed at once and ranked after the next run', async ({
  server,
  walker,
}) => {
  const group = await insertOtherGroup(server);
  await syncToday(server, walker, 6000);
  await computeRankings(server.context);
  server.clock.advanceTime(MINUTE_MS);
  await joinGroup(walker, group);
  expect((await getGroup(walker, group)).members).toMatchObject([
    {rank: 1, isOwner: true},
    {rank: null, isOwn: true},
  ]);

  server.clock.advanceTime(HOUR_MS);
  await computeRankings(server.context);
  expect(await getGroup(walker, group)).toMatchObject({
    standing: {rank: 1, averageSteps: 5000, totalSteps: 10_000, walkerCount: 2},
    members: [
      {rank: 1, steps: 6000, isOwn: true},
      {rank: 2, steps: 4000, stepsToNextRank: 2000},
    ],
  });
});

test("a company's page lists its top 100 and the walker", async ({
  server,
  walker,
}) => {
  const colleagueIds = await insertWalkersWithSteps(
    server,
    Array(110).fill({steps: 9000}),
  );
  const company = await insertGroup(server, [...colleagueIds, walker.id], {
    kind: 'company',
  });
  await syncToday(server, walker, 100);
  await computeRankings(server.context);
  const {members} = await getGroup(walker, company);
  expect(members.map(member => member.rank)).toEqual([
    ...Array(100).fill(1),
    111,
  ]);
});

test("a group's page does not show last week's ranks in a new week", async ({
  server,
  walker,
}) => {
  const group = await createGroup(walker);
  await syncToday(server, walker, 6000);
  await computeRankings(server.context);
  server.clock.setTime('2026-10-19T00:00:00+09:00');
  expect(await getGroup(walker, group)).toMatchObject({
    computedAt: null,
    standing: null,
    members: [{rank: null, steps: 0}],
  });
});
