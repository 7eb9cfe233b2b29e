import {staffPrizeRoutes} from '@michikusa/core/contract/staff/draws';
import {findSignInCode} from '../../dev/server/outbox';
import {scanForReview} from '../../server/src/modules/helpDesk/review/scanForReview';
import {
  claimPrize,
  createDrawnReward,
  sendAsAdministrator,
} from '../support/drawRecords';
import {
  CORRECTION_REASON,
  createHelpDesk,
  syncDay,
} from '../support/helpDeskRecords';
import {getBalance} from '../support/walkRecords';
import {auditBackofficePage} from './support/auditBackofficePage';
import {saveScreenshot} from './support/auditScreen';
import {
  clickButton,
  clickLink,
  expectNoWcagViolations,
  fillFields,
  openBackoffice,
} from './support/backoffice';
import {expect, test} from './support/browserTest';

function openHelpDesk(page, server, path) {
  return openBackoffice(page, server, {role: 'helpDesk', path});
}

async function submitDialog(page, buttonName, values = {}) {
  const dialog = page.getByRole('dialog');
  await fillFields(dialog, values);
  await expectNoWcagViolations(page);
  await saveScreenshot(page, `dialog-${buttonName}`);
  await clickButton(dialog, buttonName);
  await expect(dialog).toBeHidden();
}

test('staff correct a day, and the walker sees the reason in the app', async ({
  server,
  walker,
  phone,
  openIsolatedPage,
}) => {
  await syncDay(walker, 49_000);
  const page = await openIsolatedPage();
  await openHelpDesk(page, server, `/walkers/${walker.id}/show`);
  await clickButton(page, '2026/10/14の歩数を訂正');
  await fillFields(page.getByRole('dialog'), {正しい歩数: '３，５００'});
  await expect(page.getByRole('dialog')).toContainText(
    'ポイントの増減：-15（残高 5）',
  );
  await submitDialog(page, '訂正する', {理由: CORRECTION_REASON});
  await expect(page.getByRole('row', {name: CORRECTION_REASON})).toContainText(
    '訂正前：49,000歩',
  );

  await phone.launch({walker, path: 'points'});
  await expect(phone.getText(CORRECTION_REASON)).toBeVisible();
});

test('a walker is found by a typed phone number, which stays out of every URL', async ({
  page,
  server,
}) => {
  await server.createWalker({contact: '+819012345678'});
  const urls = [];
  page.on('request', request => urls.push(request.url()));
  page.on('framenavigated', frame => urls.push(frame.url()));
  await openHelpDesk(page, server, '/walkers');
  await fillFields(page, {連絡先: '09012345678'});
  await clickButton(page, '検索する');
  await clickLink(page, 'さんぽ');
  await expect(page.getByText('090-1234-5678')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('link', {name: 'さんぽ'})).toBeVisible();
  await auditBackofficePage(page, 'search');
  expect(urls.join()).not.toContain('9012345678');
});

test('an adjustment retried after a lost reply is made once', async ({
  page,
  server,
  walker,
}) => {
  await openHelpDesk(page, server, `/walkers/${walker.id}/show`);
  await page.route(
    '**/adjustments',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await page.getByRole('tab', {name: 'ポイント履歴'}).click();
  await clickButton(page, 'ポイントを調整');
  await fillFields(page.getByRole('dialog'), {
    増減するポイント: '30',
    理由: '受付もれのため',
  });
  await clickButton(page, '調整する');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await submitDialog(page, '調整する');
  await expect(page.getByRole('row', {name: '受付もれのため'})).toContainText(
    '+30',
  );
  await auditBackofficePage(page, 'ledger');
  expect(await getBalance(walker)).toBe(30);
});

test('the requester of a recovery is told that a second member must approve', async ({
  page,
  server,
  walker,
}) => {
  await openHelpDesk(page, server, `/walkers/${walker.id}/show`);
  await clickButton(page, '復旧を申請');
  await fillFields(page, {新しい連絡先: 'new@example.com'});
  await clickButton(page, '確認コードを送る');
  await expect(page.getByRole('textbox', {name: '確認コード'})).toBeFocused();
  await submitDialog(page, '申請する', {
    確認コード: findSignInCode(server.outbox.messages, 'new@example.com'),
    本人確認の方法: '運転免許証',
  });
  await clickLink(page, '申請を見る');
  await expect(page.getByRole('row', {name: 'new@example.com'})).toContainText(
    '別の職員の承認が必要です',
  );
});

test('a second member approves a recovery', async ({page, server, walker}) => {
  await (await createHelpDesk(server)).requestRecovery(walker);
  await openHelpDesk(page, server, '/recoveries');
  await expect(page.getByRole('row', {name: '承認待ち'})).toBeVisible();
  await clickButton(page, '承認する');
  await submitDialog(page, '承認する');
  await expect(page.getByRole('row', {name: '承認済み'})).toContainText(
    'これまでの連絡先に通知済み',
  );
});

test('a reported name is reset', async ({page, server, walker}) => {
  const {id} = await server.createWalker({nickname: '<b>宣伝</b>'});
  await walker.api.rankings.reportName({body: {subject: 'walker', id}});
  await openHelpDesk(page, server, '/reportedNames');
  await expect(page.getByRole('link', {name: '<b>宣伝</b>'})).toBeVisible();
  await clickButton(page, '名前をリセット');
  await submitDialog(page, '名前をリセット');
  await expect(page.getByText('対応が必要な通報はありません。')).toBeVisible();
});

test('a flagged walker is suspended and marked as reviewed', async ({
  page,
  server,
  walker,
}) => {
  await syncDay(walker, 100_000);
  await scanForReview(server.context);
  await openHelpDesk(page, server, '/reviewFlags');
  await clickLink(page, 'さんぽ');
  await clickButton(page, '利用を停止する');
  await submitDialog(page, '利用を停止する', {理由: '歩数の偽装'});
  await clickLink(page, '要確認リスト');
  await expect(page.getByRole('row', {name: '最大 100,000歩'})).toContainText(
    '利用停止中',
  );
  await clickButton(page, '確認済みにする');
  await submitDialog(page, '確認済みにする');
  await expect(page.getByText('確認が必要な記録はありません。')).toBeVisible();
  await page.getByLabel('状態').selectOption('reviewed');
  await expect(page.getByRole('link', {name: 'さんぽ'})).toBeVisible();
});

test('the unsent prize of a deleted account is passed on', async ({
  page,
  server,
}) => {
  const {reward, winner} = await createDrawnReward(server, [1, 1]);
  await claimPrize(winner, reward);
  await sendAsAdministrator(server, staffPrizeRoutes.exportCsv, {body: {}});
  await winner.api.account.deleteAccount();
  await openHelpDesk(page, server, '/prizes');
  await expect(page.getByRole('checkbox', {name: 'すべて選択'})).toBeDisabled();
  await clickButton(page, '発送せずに繰り上げる');
  await submitDialog(page, '発送せずに繰り上げる');
  await expect(page.getByRole('cell', {name: /^失効/})).toBeVisible();
});
