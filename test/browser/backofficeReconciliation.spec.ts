import {DAY_MS} from '@michikusa/core/rules/calendar';
import {runReconciliation} from '../../server/src/modules/reconciliation/runReconciliation';
import {
  corruptData,
  createActiveWalker,
} from '../support/reconciliationRecords';
import {auditBackofficePage} from './support/auditBackofficePage';
import {clickLink, openBackoffice} from './support/backoffice';
import {expect, test} from './support/browserTest';

test('the dashboard shows a clean recount', async ({page, server}) => {
  await createActiveWalker(server);
  await runReconciliation(server.context);
  await openBackoffice(page, server, {role: 'editor'});
  await expect(
    page.getByText(
      'すべて記録と一致しています（2026/10/14 12:00に1人分を照合）',
    ),
  ).toBeVisible();
  await auditBackofficePage(page, 'reconciliation-clean');
});

test('the dashboard warns of a missed recount', async ({page, server}) => {
  await runReconciliation(server.context);
  server.clock.advanceTime(2 * DAY_MS);
  await openBackoffice(page, server);
  await expect(page.getByText('2026/10/14 12:00を最後に')).toBeVisible();
  await auditBackofficePage(page, 'reconciliation-overdue');
});

test('the dashboard leads to a difference and its walker', async ({
  page,
  server,
}) => {
  const {walker} = await createActiveWalker(server);
  await corruptData(
    server,
    'update point_balances set balance = 1058; update donations set tickets_issued = 3; update donation_total_shards set points = 249',
  );
  await runReconciliation(server.context);
  await openBackoffice(page, server);
  await expect(page.getByText('4件の不一致が見つかりました')).toBeVisible();
  await auditBackofficePage(page, 'reconciliation-alert');

  await clickLink(page, '不一致を見る');
  const row = page.getByRole('row', {name: /ポイント残高.*2026 57 1,058/});
  await expect(row).toBeVisible();
  await auditBackofficePage(page, 'reconciliation-differences');

  await row.getByRole('link').click();
  await expect(page).toHaveURL(new RegExp(`/walkers/${walker.id}/show`));
});
