import {computeRankings} from '../../../server/src/modules/rankings/computeRankings';
import {
  insertGroup,
  insertWalkersWithSteps,
  syncToday,
} from '../../support/rankingRecords';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';

const LONG_GROUP_NAME =
  '桜台三丁目自治会ゆっくり歩いて元気になろう会（水曜・土曜）';

async function insertRankedGroups(server, walker) {
  const rivalIds = await insertWalkersWithSteps(server, [
    {nickname: '朝のかもめ', steps: 32_450},
    {nickname: 'WWWWWWWWWWWWWWWWWWWW', steps: 28_900},
    {nickname: 'たぬき', steps: 25_120, isNameHidden: true},
    {nickname: 'どんぐり', steps: 12_000},
    {nickname: 'すずめ', steps: 0},
  ]);
  await syncToday(server, walker, 23_800);
  const ownGroup = await insertGroup(server, [walker.id, ...rivalIds]);
  await insertGroup(server, rivalIds.slice(0, 2), {
    name: LONG_GROUP_NAME,
    joinCode: 'ACD347',
  });
  await computeRankings(server.context);
  return ownGroup;
}

test('the rankings pass the audit', async ({server, phone, walker}) => {
  await insertRankedGroups(server, walker);
  await phone.launch({walker, path: 'ranking'});
  await expect(phone.getText('名前を出さずに参加')).toBeVisible();
  await auditScreen(phone, 'ranking');
  await phone.pressButton(/朝のかもめ/);
  await auditScreen(phone, 'ranking-report');
  await phone.pressButton('閉じる');
  await phone.openTab('グループ');
  await expect(phone.getText('参加中のグループ')).toBeVisible();
  await auditScreen(phone, 'ranking-groups');
  await phone.openTab('企業');
  await expect(phone.getText('職場のみなさんと歩きませんか')).toBeVisible();
  await auditScreen(phone, 'ranking-companies-empty');
});

test('a ranking that is not computed yet passes the audit', async ({
  phone,
  walker,
}) => {
  await phone.launch({walker, path: 'ranking'});
  await expect(phone.getText('ただいま集計しています')).toBeVisible();
  await auditScreen(phone, 'ranking-pending');
});

test("a group's page passes the audit", async ({server, phone, walker}) => {
  const {id} = await insertRankedGroups(server, walker);
  await phone.launch({walker, path: `groups/${id}`});
  await expect(phone.getText('メンバーの順位')).toBeVisible();
  await auditScreen(phone, 'group');
  await phone.pressButton(/朝のかもめ/);
  await auditScreen(phone, 'group-member');
});

test("a group's settings pass the audit", async ({server, phone, walker}) => {
  const {id} = await insertRankedGroups(server, walker);
  await phone.launch({walker, path: `groups/${id}/settings`});
  await expect(phone.getButton('退会する')).toBeVisible();
  await auditScreen(phone, 'group-settings');
  await phone.pressButton(/参加コードを新しくする/);
  await auditScreen(phone, 'group-renew');
  await phone.pressButton('やめる');
  await phone.pressButton('退会する');
  await auditScreen(phone, 'group-leave');
  await phone.pressButton('やめる');
  await phone.pressButton('名前を変える');
  await auditScreen(phone, 'group-rename');
});

test("the ranking's query states pass the audit", async ({
  server,
  phone,
  walker,
}) => {
  await insertRankedGroups(server, walker);
  await phone.launch({walker, path: 'ranking'});
  await auditQueryStates(phone, 'ranking', phone.getButton(/朝のかもめ/));
});

test("a group's query states pass the audit", async ({
  server,
  phone,
  walker,
}) => {
  const {id} = await insertRankedGroups(server, walker);
  await phone.launch({walker, path: `groups/${id}`});
  await auditQueryStates(phone, 'group', phone.getButton(/朝のかもめ/));
  await phone.pressButton('設定・退会');
  await auditQueryStates(phone, 'group-settings', phone.getButton('退会する'));
});

test('joining passes the audit', async ({server, phone, walker}) => {
  await insertRankedGroups(server, walker);
  await phone.launch({walker, path: 'groups/join/ACD349'});
  await expect(phone.getText('この参加コードは見つかりません')).toBeVisible();
  await auditScreen(phone, 'group-join');
  await phone.fillField('参加コード', 'ACD347');
  await expect(phone.getText(LONG_GROUP_NAME)).toBeVisible();
  await auditScreen(phone, 'group-join-confirm');
});

test('creating a group passes the audit', async ({phone, walker}) => {
  await phone.launch({walker, path: 'groups/new'});
  await phone.pressButton('この名前でつくる');
  await expect(
    phone.getText('30文字以内で名前を入力してください'),
  ).toBeVisible();
  await auditScreen(phone, 'group-create');
});
