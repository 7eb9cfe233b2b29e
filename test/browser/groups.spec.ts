import {
  insertGroup,
  insertWalkersWithSteps,
  syncToday,
} from '../support/rankingRecords';
import {expect, test} from './support/browserTest';

async function insertOtherGroup(server, overrides = {}) {
  const memberIds = await insertWalkersWithSteps(server, [
    {nickname: 'かもめ', steps: 4000},
  ]);
  return insertGroup(server, memberIds, {joinCode: 'ACD347', ...overrides});
}

async function openOwnGroup({server, phone, walker}) {
  const memberIds = await insertWalkersWithSteps(server, [
    {nickname: 'かもめ', steps: 0},
  ]);
  const group = await insertGroup(server, [walker.id, ...memberIds]);
  await phone.launch({walker, path: `groups/${group.id}`});
  return group;
}

test('acceptance 12: a walker who joins by code is in the group ranking after the next hourly run', async ({
  server,
  phone,
  page,
  walker,
}) => {
  await insertOtherGroup(server);
  await syncToday(server, walker, 6000);
  await phone.launch({walker, path: 'ranking'});
  await phone.openTab('グループ');
  await phone.pressButton('参加コードで参加する');
  await phone.fillField('参加コード', 'ａｃｄ－３４７');
  await expect(page.getByRole('heading', {name: '朝の散歩会'})).toBeVisible();
  await phone.pressButton('参加する');
  await expect(page.getByLabel('さんぽ 集計待ち あなた')).toBeVisible();

  await phone.setClock('2026-10-14T13:00:00+09:00');
  await expect(page.getByLabel('1位 さんぽ 6,000歩 あなた')).toBeVisible();
  await phone.pressButton('戻る');
  await expect(
    page.getByLabel('1位 朝の散歩会 平均5,000歩 参加中 / 2人・合計10,000歩'),
  ).toBeVisible();
});

test('an invitation link shows the company before joining', async ({
  server,
  phone,
  page,
  walker,
}) => {
  await insertOtherGroup(server, {kind: 'company', name: 'みなと製作所'});
  await phone.launch({walker, path: 'groups/join/ACD347'});
  await expect(page.getByRole('heading', {name: 'みなと製作所'})).toBeVisible();
  expect((await walker.api.groups.listGroups()).groups).toEqual([]);
});

test('an unknown code can be corrected', async ({server, phone, walker}) => {
  await insertOtherGroup(server);
  await phone.launch({walker, path: 'groups/join'});
  await phone.fillField('参加コード', 'ACD349');
  await expect(phone.getText('この参加コードは見つかりません')).toBeVisible();
  await phone.fillField('参加コード', 'ACD347');
  await expect(phone.getButton('参加する')).toBeVisible();
});

test('a creation retried after a lost reply makes one group', async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({walker, path: 'groups/new', network: 'lostReplies'});
  await phone.fillField('グループの名前', '夕方の会');
  await phone.pressButton('この名前でつくる');
  await expect(phone.getText('通信できませんでした')).toBeVisible();

  await phone.setState({network: 'online'});
  await phone.pressButton('この名前でつくる');
  await expect(page.getByRole('heading', {name: '夕方の会'})).toBeVisible();
  expect((await walker.api.groups.listGroups()).groups).toHaveLength(1);
});

test('sharing sends the invitation link', async ({server, phone, walker}) => {
  const {joinCode} = await openOwnGroup({server, phone, walker});
  await phone.pressButton('コードを送る');
  const {systemRequests} = await phone.getState();
  expect(systemRequests[0]).toContain(`michikusa://groups/join/${joinCode}`);
});

test('the owner renews the code and renames the group', async ({
  server,
  phone,
  page,
  walker,
}) => {
  const {joinCode} = await openOwnGroup({server, phone, walker});
  await phone.pressButton('設定・退会');
  await phone.pressButton(/参加コードを新しくする/);
  await phone.pressButton('新しいコードにする');
  await phone.pressButton('名前を変える');
  await phone.fillField('グループの名前', '夕方の会');
  await phone.pressButton('保存する');
  await expect(page.getByRole('heading', {name: '夕方の会'})).toBeVisible();
  await expect(page.getByTestId('join-code')).not.toHaveText(joinCode);
});

test('the owner removes a member', async ({server, phone, walker}) => {
  await openOwnGroup({server, phone, walker});
  await phone.pressButton('かもめ 集計待ち');
  await phone.pressButton('この人をグループから外す');
  await expect(phone.getText('メンバー1人')).toBeVisible();
});

test('leaving returns to the rankings without the group', async ({
  server,
  phone,
  walker,
}) => {
  await openOwnGroup({server, phone, walker});
  await phone.pressButton('設定・退会');
  await phone.pressButton('退会する');
  await phone.pressButton('はい、退会します');
  await phone.openTab('グループ');
  await expect(phone.getText('仲間といっしょに歩きませんか')).toBeVisible();
});
