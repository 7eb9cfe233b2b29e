import {expect} from 'vitest';
import {test} from '../support/helpDeskTest';
import {getGroup, insertGroup} from '../support/rankingRecords';
import {buildProfileInput} from '../support/records';

async function reportName(server, subject, id) {
  const reporter = await server.createWalker();
  await reporter.api.rankings.reportName({body: {subject, id}});
}

async function listReportedNames(desk) {
  return (await desk.names.list({query: {}})).items;
}

async function getNickname(walker) {
  return (await walker.api.profile.getAccount()).profile.nickname;
}

test('reports are grouped by subject, most reported first', async ({
  server,
  desk,
  walker,
}) => {
  const group = await insertGroup(server, [walker.id]);
  await reportName(server, 'walker', walker.id);
  await reportName(server, 'group', group.id);
  await reportName(server, 'group', group.id);
  expect(await listReportedNames(desk)).toMatchObject([
    {
      subject: 'group',
      id: group.id,
      name: group.name,
      reportedNames: [group.name],
      reporterCount: 2,
    },
    {subject: 'walker', id: walker.id, name: 'さんぽ', reporterCount: 1},
  ]);
});

test("a reset replaces a walker's name and closes its reports", async ({
  server,
  desk,
  walker,
}) => {
  await reportName(server, 'walker', walker.id);
  await desk.names.resetName({body: (await listReportedNames(desk))[0]});
  expect(await getNickname(walker)).toMatch(/^ウォーカー\d{4}$/);
  expect(await listReportedNames(desk)).toEqual([]);
});

test("a reset replaces a group's name", async ({server, desk, walker}) => {
  const group = await insertGroup(server, [walker.id]);
  await desk.names.resetName({
    body: {subject: 'group', id: group.id, name: group.name},
  });
  expect((await getGroup(walker, group)).name).toMatch(/^グループ\d{4}$/);
});

test.for(['walker', 'group'])(
  'the owner of a reset %s name is told the new one',
  async (subject, {server, desk, walker}) => {
    const {id} =
      subject === 'group'
        ? await insertGroup(server, [walker.id], {name: 'さんぽ'})
        : walker;
    await desk.names.resetName({body: {subject, id, name: 'さんぽ'}});
    expect(server.outbox.messages[0]).toMatchObject({
      to: walker.contact,
      text: expect.stringMatching(/\d{4}」に変更しました/),
    });
  },
);

test('a dismissal keeps the name and closes its reports', async ({
  server,
  desk,
  walker,
}) => {
  await reportName(server, 'walker', walker.id);
  await desk.names.dismissReports({body: (await listReportedNames(desk))[0]});
  expect(await getNickname(walker)).toBe('さんぽ');
  expect(await listReportedNames(desk)).toEqual([]);
});

test('a name that changed since staff saw it is not reset', async ({
  server,
  desk,
  walker,
}) => {
  await reportName(server, 'walker', walker.id);
  const [body] = await listReportedNames(desk);
  await walker.api.profile.saveProfile({
    body: buildProfileInput(server.areas[0].id, {nickname: 'こみち'}),
  });
  await expect(desk.names.resetName({body})).rejects.toMatchObject({
    code: 'version_conflict',
  });
});
