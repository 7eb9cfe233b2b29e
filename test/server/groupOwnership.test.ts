import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {lockWalker} from '../../server/src/ledger/postings';
import {leaveAllGroups} from '../../server/src/modules/groups/membership';
import {countOutcomes} from '../support/concurrency';
import {getGroup, insertGroup, joinGroup} from '../support/rankingRecords';
import {test} from '../support/serverTest';

/** A group of `owner` and two members, who joined in the order returned. */
async function createGroupOfThree(server, owner) {
  const group = await insertGroup(server, [owner.id]);
  const members = [await server.createWalker(), await server.createWalker()];
  for (const member of members) {
    server.clock.advanceTime(MINUTE_MS);
    await joinGroup(member, group);
  }
  return {group, members, params: {id: group.id}};
}

async function removeMember(caller, group, member) {
  const {members} = await getGroup(caller, group);
  const {membershipId} = members.find(({id}) => id === member.id);
  return caller.api.groups.removeMember({params: {id: group.id, membershipId}});
}

function deleteWalker({db}, walker) {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walker.id);
    await leaveAllGroups(trx, walker.id);
    await trx.deleteFrom('walkers').where('id', '=', walker.id).execute();
  });
}

function listGroupOwners({db}) {
  return db.selectFrom('groups').select('ownerId').execute();
}

test('renewing the code cancels the old one', async ({server, walker}) => {
  const group = await insertGroup(server, [walker.id]);
  const renewed = await walker.api.groups.renewJoinCode({
    params: {id: group.id},
  });
  const newcomer = await server.createWalker();
  await expect(joinGroup(newcomer, group)).rejects.toMatchObject({
    code: 'unknown_join_code',
  });
  expect(await joinGroup(newcomer, renewed)).toMatchObject({id: group.id});
});

test('a removed member can no longer read the page', async ({
  server,
  walker,
}) => {
  const {group, members} = await createGroupOfThree(server, walker);
  await removeMember(walker, group, members[0]);
  await expect(getGroup(members[0], group)).rejects.toMatchObject({
    code: 'not_group_member',
  });
});

test('an owner cannot remove themselves', async ({server, walker}) => {
  const group = await insertGroup(server, [walker.id]);
  await expect(removeMember(walker, group, walker)).rejects.toMatchObject({
    code: 'invalid_request',
  });
  expect(await getGroup(walker, group)).toMatchObject({memberCount: 1});
});

test("a member cannot use the owner's controls", async ({server, walker}) => {
  const {group, members, params} = await createGroupOfThree(server, walker);
  const {groups} = members[0].api;
  const requests = [
    groups.renameGroup({params, body: {name: '別の名前'}}),
    groups.renewJoinCode({params}),
    removeMember(members[0], group, members[1]),
  ];
  expect(await countOutcomes(requests)).toEqual({not_group_owner: 3});
});

test('ownership passes to the earliest member', async ({server, walker}) => {
  const {members, params} = await createGroupOfThree(server, walker);
  await walker.api.groups.leaveGroup({params});
  expect(await listGroupOwners(server)).toEqual([{ownerId: members[0].id}]);
});

test('ownership skips a suspended member', async ({server, walker}) => {
  const {members, params} = await createGroupOfThree(server, walker);
  await server.db
    .updateTable('walkers')
    .set({suspendedAt: server.clock.now()})
    .where('id', '=', members[0].id)
    .execute();
  await walker.api.groups.leaveGroup({params});
  expect(await listGroupOwners(server)).toEqual([{ownerId: members[1].id}]);
});

test('a group is deleted when all its members leave at once', async ({
  server,
  walker,
}) => {
  const {members, params} = await createGroupOfThree(server, walker);
  await Promise.all(
    [walker, ...members].map(member => member.api.groups.leaveGroup({params})),
  );
  expect(await listGroupOwners(server)).toEqual([]);
});

test('a company remains after its last member leaves', async ({
  server,
  walker,
}) => {
  const {id} = await insertGroup(server, [walker.id], {kind: 'company'});
  await walker.api.groups.leaveGroup({params: {id}});
  expect(await listGroupOwners(server)).toEqual([{ownerId: null}]);
});

test('the remaining member owns a group after two concurrent account deletions', async ({
  server,
  walker,
}) => {
  const {members} = await createGroupOfThree(server, walker);
  await Promise.all([
    deleteWalker(server, walker),
    deleteWalker(server, members[0]),
  ]);
  expect(await listGroupOwners(server)).toEqual([{ownerId: members[1].id}]);
});
