import {DAY_MS} from '@michikusa/core/rules/calendar';
import {insertIllustration} from '../../../dev/demo/images';
import {REWARD_ILLUSTRATIONS} from '../../../dev/demo/rewardIllustrations';
import {cancelReward} from '../../../server/src/modules/draws/cancelReward';
import {reassignPrizes} from '../../../server/src/modules/draws/reassignPrizes';
import {
  claimPrize,
  createClosedReward,
  createDrawnReward,
  dispatchClaimedPrizes,
  suspendWalker,
} from '../../support/drawRecords';
import {auditBackofficePage} from '../support/auditBackofficePage';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen, waitForStableLayout} from '../support/auditScreen';
import {
  clickButton,
  clickLink,
  expectNoWcagViolations,
  openBackoffice,
} from '../support/backoffice';
import {expect, test} from '../support/browserTest';
import {fillDelivery} from '../support/draws';

const TITLE = '市内の棚田で育てた新米5kgと季節のおかずの詰め合わせ';

async function createIllustratedDraw(server) {
  return createDrawnReward(server, [3, 1, 2, 5, 1], {
    title: TITLE,
    winnerCount: 2,
    imageId: await insertIllustration(
      server.context,
      REWARD_ILLUSTRATIONS.rice,
    ),
  });
}

test("a winner's screens pass the audit", async ({phone, page, server}) => {
  const {winner} = await createIllustratedDraw(server);
  await phone.launch({walker: winner});
  await expect(phone.getText('抽選に当選しました')).toBeVisible();
  await auditScreen(phone, 'prize-banner');
  await phone.pressButton(/賞品を受け取る/);
  await expect(phone.getText('おめでとうございます')).toBeVisible();
  await auditScreen(phone, 'draw-won');
  await phone.pressButton('お届け先を登録する');
  await phone.pressButton('内容を確認する');
  await expect(page.getByRole('alert')).toHaveCount(4);
  await auditScreen(phone, 'prize-claim');
  await fillDelivery(phone);
  await phone.pressButton('内容を確認する');
  await expect(phone.getButton('この内容で登録する')).toBeVisible();
  await auditScreen(phone, 'prize-confirmation');
});

test('claimed and dispatched prizes pass the audit', async ({
  phone,
  page,
  server,
}) => {
  const {reward, winner} = await createIllustratedDraw(server);
  await claimPrize(winner, reward);
  await phone.launch({walker: winner, path: `draws/${reward.id}/result`});
  await expect(phone.getButton('お届け先を変更する')).toBeVisible();
  await auditScreen(phone, 'prize-claimed');
  await dispatchClaimedPrizes(server, {trackingNumber: '1234-5678-9012'});
  await page.reload();
  await expect(phone.getText('1234-5678-9012')).toBeVisible();
  await auditScreen(phone, 'prize-dispatched');
});

test("a lost entry and the draw's record pass the audit", async ({
  phone,
  server,
}) => {
  const {reward, winner, drawnWalkers} = await createIllustratedDraw(server);
  await claimPrize(winner, reward);
  server.clock.advanceTime(15 * DAY_MS);
  await reassignPrizes(server.context);
  await phone.launch({walker: drawnWalkers[4], path: 'entries'});
  await phone.pressButton(/落選/);
  await expect(phone.getText('5名中 5番目')).toBeVisible();
  await auditScreen(phone, 'draw-lost');
  await phone.pressButton('抽選の記録を見る');
  await expect(phone.getText('番（繰り上げ）')).toBeVisible();
  await auditScreen(phone, 'draw-record');
});

test("an alternate's win passes the audit", async ({phone, server}) => {
  const {reward, drawnWalkers} = await createIllustratedDraw(server);
  server.clock.advanceTime(15 * DAY_MS);
  await reassignPrizes(server.context);
  await phone.launch({
    walker: drawnWalkers[2],
    path: `draws/${reward.id}/result`,
  });
  await expect(phone.getText('繰り上げで')).toBeVisible();
  await auditScreen(phone, 'draw-alternate');
});

test('a cancelled prize passes the audit', async ({phone, server}) => {
  const {reward, walkers} = await createClosedReward(server, [3], {
    title: TITLE,
  });
  await cancelReward(server.context, null, reward.id, '賞品を用意できないため');
  await phone.launch({walker: walkers[0], path: `rewards/${reward.id}`});
  await expect(phone.getText(/中止になりました/)).toBeVisible();
  await auditScreen(phone, 'prize-cancelled');
});

test("a result's and its claim form's query states pass the audit", async ({
  phone,
  server,
}) => {
  const {reward, winner} = await createDrawnReward(server, [1]);
  await phone.launch({walker: winner, path: `draws/${reward.id}/result`});
  await auditQueryStates(
    phone,
    'draw-result',
    phone.getText('おめでとうございます'),
  );
  await phone.pressButton('お届け先を登録する');
  await auditQueryStates(phone, 'prize-claim', phone.getText('郵便番号'));
});

test("the draw record's query states pass the audit", async ({
  phone,
  server,
}) => {
  const {reward, winner} = await createDrawnReward(server, [1]);
  await phone.launch({walker: winner, path: `draws/${reward.id}/record`});
  await auditQueryStates(
    phone,
    'draw-record',
    phone.getText('当選した応募番号'),
  );
});

test("the console's draw pages pass the audit", async ({page, server}) => {
  const {walkers} = await createClosedReward(server, [3, 1, 2, 5], {
    title: TITLE,
    winnerCount: 2,
  });
  await suspendWalker(server, walkers[1]);
  await openBackoffice(page, server, {path: '/draws'});
  await expect(page.getByRole('cell', {name: '抽選待ち'})).toBeVisible();
  await clickLink(page, TITLE);
  await expect(page.getByRole('cell', {name: '対象外'})).toBeVisible();
  await clickButton(page, '抽選を実行');
  await clickButton(page, '実行する');
  await expect(page.getByRole('cell', {name: '落選'})).toBeVisible();
  await auditBackofficePage(page, 'draw-drawn');
});

test("the console's dispatch page passes the audit", async ({page, server}) => {
  const {reward, winner} = await createIllustratedDraw(server);
  await claimPrize(winner, reward);
  await openBackoffice(page, server, {path: `/draws/${reward.id}/show`});
  await clickLink(page, '発送の状況を見る');
  await expect(page.getByRole('cell', {name: /^発送待ち/})).toBeVisible();
  await clickButton(page, 'お届け先を表示');
  await expect(page.getByRole('dialog')).toContainText('〒012-3456');
  // The dialog covers the theme switch.
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await waitForStableLayout(page);
    await expectNoWcagViolations(page);
  }
  await clickButton(page, 'キャンセル');
});
