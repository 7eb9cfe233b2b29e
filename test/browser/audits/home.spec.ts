import {TEST_TODAY} from '../../fakes/manualClock';
import {grantPoints} from '../../support/records';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';

test("Home's query states pass the audit", async ({phone, walker}) => {
  await phone.launch({walker});
  await auditQueryStates(phone, 'home', phone.page.getByTestId('home-balance'));
});

test('Home passes the audit with every threshold reached', async ({
  phone,
  walker,
}) => {
  const steps = 28_888;
  await walker.api.steps.syncSteps({body: {days: [{date: TEST_TODAY, steps}]}});
  await phone.launch({walker, stepsByDate: {[TEST_TODAY]: steps}});
  await expect(phone.getText('今日の歩数ポイントは満点です')).toBeVisible();
  await auditScreen(phone, 'home-complete');
});

test('Home passes the audit without health access', async ({phone, walker}) => {
  await phone.launch({walker, healthAccess: 'denied'});
  await expect(phone.getText('歩数データをつなぎましょう')).toBeVisible();
  await auditScreen(phone, 'home-disconnected');
});

test('the expiry banner passes the audit', async ({server, phone}) => {
  server.clock.setTime('2027-03-24T09:00:00+09:00');
  const walker = await server.createWalker();
  await grantPoints(server, walker.id, 1250);
  await phone.launch({walker});
  await expect(phone.getText('ポイントの期限まであと7日')).toBeVisible();
  await auditScreen(phone, 'home-expiry');
});

test("the Me tab's query states pass the audit", async ({phone, walker}) => {
  await phone.launch({walker, path: 'me'});
  await auditQueryStates(phone, 'me', phone.getButton(/から参加/));
});
