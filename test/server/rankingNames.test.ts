import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {computeRankings} from '../../server/src/modules/rankings/computeRankings';
import {NAME_REPORTS_PER_WALKER} from '../../server/src/modules/rankings/reportName';
import {countOutcomes, startRequests} from '../support/concurrency';
import {
  getGroup,
  getRanking,
  insertGroup,
  insertWalkersWithSteps,
} from '../support/rankingRecords';
import {test} from '../support/serverTest';

const NICKNAME = 'わるいなまえ';

/** A ranked walker in `viewer`'s group, with the lists already in the server's cache. */
async function insertListedRival(server, viewer) {
  const [rivalId] = await insertWalkersWithSteps(server, [
    {nickname: NICKNAME, steps: 9000},
  ]);
  const group = await insertGroup(server, [viewer.id, rivalId]);
  await computeRankings(server.context);
  expect((await getRanking(viewer)).entries).toMatchObject([{name: NICKNAME}]);
  expect((await getRanking(viewer, 'group')).entries).toMatchObject([
    {name: group.name},
  ]);
  return {rivalId, group};
}

function reportName(walker, subject, id) {
  return walker.api.rankings.reportName({body: {subject, id}});
}

function listReports({db}) {
  return db.selectFrom('nameReports').selectAll().execute();
}

const NAME_REMOVALS = {
  deleted: 'delete from walkers where id = $1',
  suspended: 'update walkers set suspended_at = created_at where id = $1',
  hidden: 'update profiles set is_name_hidden = true where walker_id = $1',
  reset: "update profiles set nickname = '参加者' where walker_id = $1",
  excluded:
    'update profiles set is_excluded_from_rankings = true where walker_id = $1',
};

test.for(Object.keys(NAME_REMOVALS))(
  'a name that is %s leaves every list before the next run',
  async (removal, {server, walker}) => {
    const {rivalId, group} = await insertListedRival(server, walker);
    await server.context.pool.query(NAME_REMOVALS[removal], [rivalId]);
    const replies = [await getRanking(walker), await getGroup(walker, group)];
    expect(JSON.stringify(replies)).not.toContain(NICKNAME);
  },
);

test('an unnamed walker keeps a rank but shows no id', async ({
  server,
  walker,
}) => {
  const {rivalId, group} = await insertListedRival(server, walker);
  await server.context.pool.query(NAME_REMOVALS.hidden, [rivalId]);
  expect((await getRanking(walker)).entries).toEqual([
    {id: null, name: null, rank: 1, steps: 9000, isOwn: false},
  ]);
  expect(JSON.stringify(await getGroup(walker, group))).not.toContain(rivalId);
});

test("a group's new name shows before the next run", async ({
  server,
  walker,
}) => {
  const {group} = await insertListedRival(server, walker);
  await walker.api.groups.renameGroup({
    params: {id: group.id},
    body: {name: '夕方の会'},
  });
  expect((await getRanking(walker, 'group')).entries).toMatchObject([
    {name: '夕方の会'},
  ]);
});

test('a deleted group leaves the list before the next run', async ({
  server,
  walker,
}) => {
  await insertListedRival(server, walker);
  await server.db.deleteFrom('groups').execute();
  expect((await getRanking(walker, 'group')).entries).toEqual([]);
});

test('deleting a walker empties both slots of the ranking tables', async ({
  server,
  walker,
}) => {
  const {rivalId} = await insertListedRival(server, walker);
  await computeRankings(server.context);
  await server.context.pool.query(NAME_REMOVALS.deleted, [rivalId]);
  for (const table of ['walkerRanks', 'rankingLeaders']) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test('repeated reports of a nickname store one report', async ({
  server,
  walker,
}) => {
  const {rivalId} = await insertListedRival(server, walker);
  await Promise.all(
    startRequests(3, () => reportName(walker, 'walker', rivalId)),
  );
  expect(await listReports(server)).toMatchObject([
    {
      reporterId: walker.id,
      walkerId: rivalId,
      groupId: null,
      reportedName: NICKNAME,
    },
  ]);
});

test("a report of a group stores the group's name", async ({
  server,
  walker,
}) => {
  const {group} = await insertListedRival(server, walker);
  await reportName(walker, 'group', group.id);
  expect(await listReports(server)).toMatchObject([
    {walkerId: null, groupId: group.id, reportedName: group.name},
  ]);
});

test('a report of an unknown walker is refused', async ({walker}) => {
  await expect(
    reportName(walker, 'walker', randomUUID()),
  ).rejects.toMatchObject({code: 'not_found'});
});

test('reports are rate-limited', async ({server, walker}) => {
  const {rivalId} = await insertListedRival(server, walker);
  const {maxRequests} = NAME_REPORTS_PER_WALKER;
  const requests = startRequests(maxRequests + 1, () =>
    reportName(walker, 'walker', rivalId),
  );
  expect(await countOutcomes(requests)).toEqual({
    ok: maxRequests,
    rate_limited: 1,
  });
});
