import {insertIllustration} from '../../../dev/demo/images';
import {REWARD_ILLUSTRATIONS} from '../../../dev/demo/rewardIllustrations';
import {TEST_TODAY} from '../../fakes/manualClock';
import {
  donatePoints,
  enterDraw,
  grantTickets,
} from '../../support/givingRecords';
import {grantPoints, insertReward, insertSchool} from '../../support/records';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';

const LONG_SCHOOL_NAME = '市立みなみ海浜公園通り特別支援学校 ひばりが丘分校';

async function insertIllustratedReward(server) {
  return insertReward(server.db, {
    title: '市内の棚田で育てた新米5kgと季節のおかずの詰め合わせ',
    drawAt: '2026-10-18T12:00:00+09:00',
    imageId: await insertIllustration(
      server.context,
      REWARD_ILLUSTRATIONS.rice,
    ),
  });
}

test('the Give tab, the ledger and the earning guide pass the audit', async ({
  phone,
  server,
  walker,
}) => {
  const school = await insertSchool(server.db, {name: LONG_SCHOOL_NAME});
  await insertIllustratedReward(server);
  await grantPoints(server, walker.id, 2500);
  await donatePoints(walker, 1200, {schoolId: school.id});
  await walker.api.steps.syncSteps({
    body: {days: [{date: TEST_TODAY, steps: 5200}]},
  });
  await phone.launch({walker, path: 'give'});
  await expect(phone.getText('応募受付中の賞品')).toBeVisible();
  await auditScreen(phone, 'give');
  await phone.pressButton(/ポイントの履歴/);
  await expect(phone.getText('2026年10月14日')).toBeVisible();
  await auditScreen(phone, 'points');
  await phone.pressButton('ポイントのため方');
  await auditScreen(phone, 'earning-guide');
});

test('the donation screens pass the audit', async ({
  phone,
  page,
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await insertSchool(server.db, {
    name: LONG_SCHOOL_NAME,
    nameKana: null,
    type: 'special',
    ward: '南区',
  });
  await grantPoints(server, walker.id, 1350);
  await donatePoints(walker, 100, {schoolId: school.id});
  await phone.launch({walker, path: 'donate'});
  await expect(phone.getText('前回')).toBeVisible();
  await auditScreen(phone, 'donate-school');
  await phone.pressButton(/ひばりが丘分校/);
  await phone.fillField('寄付するポイント', '250');
  await auditScreen(phone, 'donate-amount');
  await phone.pressButton('内容を確認する');
  await phone.setState({network: 'lostReplies'});
  await phone.pressButton('寄付する');
  await expect(page.getByRole('alert')).toBeVisible();
  await auditScreen(phone, 'donate-failed');
  await phone.setState({network: 'online'});
  await phone.pressButton('戻る');
  await auditScreen(phone, 'donate-pending');
  await phone.pressButton('送り直して確かめる');
  await expect(phone.getText('ありがとうございます')).toBeVisible();
  await auditScreen(phone, 'donate-result');
});

test('the reward screens pass the audit', async ({phone, server}) => {
  const walker = await server.createWalker({affiliation: 'none'});
  await insertIllustratedReward(server);
  await insertReward(server.db, {drawAt: '2026-10-01T12:00:00+09:00'});
  await phone.launch({walker, path: 'rewards'});
  await expect(phone.getText('受付終了')).toBeVisible();
  await auditScreen(phone, 'rewards');
  await phone.pressButton(/棚田/);
  await expect(phone.getText('抽選のきまり')).toBeVisible();
  await auditScreen(phone, 'reward-detail');
});

test('the screens of a walker with no points pass the audit', async ({
  phone,
  server,
  walker,
}) => {
  const reward = await insertReward(server.db);
  await phone.launch({walker, path: `rewards/${reward.id}`});
  await expect(phone.getText('あと100ポイント')).toBeVisible();
  await auditScreen(phone, 'reward-no-tickets');
  await phone.openNotification('donate');
  await expect(phone.getText('学校の一覧は準備中です')).toBeVisible();
  await auditScreen(phone, 'donate-no-points');
});

test('the entry screens pass the audit', async ({phone, page, server}) => {
  const walker = await server.createWalker({birthYear: 2008});
  const reward = await insertIllustratedReward(server);
  await grantTickets(server, walker, 4);
  await phone.launch({walker, path: `rewards/${reward.id}`});
  await phone.pressButton('この賞品に応募する');
  await page.getByRole('checkbox').click();
  await auditScreen(phone, 'entry-form');
  await phone.pressButton('内容を確認する');
  await auditScreen(phone, 'entry-confirmation');
  await phone.pressButton('応募する');
  await expect(phone.getText('抽選をお楽しみに')).toBeVisible();
  await auditScreen(phone, 'entry-result');
  await phone.pressButton('応募の履歴と結果');
  await expect(phone.getText('抽選待ち')).toBeVisible();
  await auditScreen(phone, 'my-entries');
});

for (const [name, path, expectedText] of [
  ['give', 'give', 'お持ちの応募券'],
  ['points', 'points', '−100pt'],
  ['donate-school', 'donate', '桜台小学校'],
  ['rewards', 'rewards', '新米5kg'],
  ['my-entries', 'entries', '抽選待ち'],
]) {
  test(`the ${name} screen's query states pass the audit`, async ({
    phone,
    server,
    walker,
  }) => {
    await insertSchool(server.db);
    await grantTickets(server, walker, 1);
    await enterDraw(walker, await insertReward(server.db), 1);
    await phone.launch({walker, path});
    await auditQueryStates(phone, name, phone.getText(expectedText));
  });
}

test("the donation form's query states pass the audit", async ({
  phone,
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await grantPoints(server, walker.id, 350);
  await phone.launch({walker, path: `donate?schoolId=${school.id}`});
  await auditQueryStates(
    phone,
    'donate-amount',
    phone.getText('350ポイントまで寄付できます'),
  );
});

test("a reward's and its entry form's query states pass the audit", async ({
  phone,
  server,
  walker,
}) => {
  const reward = await insertReward(server.db);
  await grantTickets(server, walker, 1);
  await phone.launch({walker, path: `rewards/${reward.id}`});
  await auditQueryStates(phone, 'reward-detail', phone.getText('抽選のきまり'));
  await phone.pressButton('この賞品に応募する');
  await auditQueryStates(phone, 'entry-form', phone.getText('使う応募券'));
});

test('the ward filter passes the audit', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await insertSchool(server.db, {ward: '北区'});
  await insertSchool(server.db, {name: LONG_SCHOOL_NAME, ward: '南区'});
  await phone.launch({walker, path: 'schools'});
  await phone.pressButton(/地区でしぼりこむ/);
  await expect(page.getByRole('radio', {name: 'すべての地区'})).toBeChecked();
  await auditScreen(phone, 'ward-filter');
});
