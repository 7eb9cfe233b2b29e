import {TEST_TODAY} from '../fakes/manualClock';
import {expect, test} from './support/browserTest';

test('Home shows a refused day until it is dismissed', async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({
    walker,
    stepsByDate: {'2026-10-13': 250_000, [TEST_TODAY]: 5200},
  });
  await expect(phone.getText('1日の上限（200,000歩）')).toBeVisible();
  await phone.pressButton('確認しました');
  await phone.setSteps(8000);
  await expect(page.getByTestId('home-balance')).toHaveText('20 ポイント');
  await expect(phone.getText('1日の上限')).toBeHidden();
});

test('Home reports a failed read', async ({phone, page, walker}) => {
  await phone.launch({walker});
  await page.evaluate(async () => {
    const {stepSource, synchronizer} = await window.devControls.loadRuntime();
    stepSource.readDailyTotals = () => Promise.reject(new Error('Locked'));
    await synchronizer.synchronize();
  });
  await phone.pressButton('歩数の連携を確認する');
  await expect(phone.getText('歩数を読み取れていません')).toBeVisible();
});

test("Home explains that today's steps went to another account", async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({walker});
  await page.evaluate(async lastQueuedDate => {
    const {stores} = await window.devControls.loadRuntime();
    await stores.syncQueue.saveState({
      stepCursors: [{walkerId: 'previous-walker', lastQueuedDate}],
    });
  }, TEST_TODAY);
  await expect(phone.getText('歩数は10月15日(木)から数えます')).toBeVisible();
});

test('syncing now reports whether the server was reached', async ({
  phone,
  walker,
}) => {
  await phone.launch({
    walker,
    path: 'sync',
    network: 'lostReplies',
    stepsByDate: {[TEST_TODAY]: 1200},
  });
  await phone.pressButton('今すぐ送信する');
  await expect(phone.page.getByRole('status')).toContainText('通信できません');
  await expect(phone.getText('1,200歩')).toBeVisible();

  await phone.setState({network: 'online'});
  await phone.pressButton('今すぐ送信する');
  await expect(phone.getText('最新の記録を送信しました')).toBeVisible();
  await expect(phone.getText('送信を待っている記録はありません')).toBeVisible();
});
