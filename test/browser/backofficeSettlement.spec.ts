import {readFile} from 'node:fs/promises';
import {createImage} from '../support/publishingRecords';
import {grantPoints, insertSchool} from '../support/records';
import {
  endFiscalYear,
  grantAndDonate,
  savePlan,
  saveStandingDonation,
  settleYear,
} from '../support/settlementRecords';
import {auditBackofficePage} from './support/auditBackofficePage';
import {
  clickButton,
  clickLink,
  fillFields,
  openBackoffice,
} from './support/backoffice';
import {expect, test} from './support/browserTest';
import {confirmApproval, submitPlan} from './support/settlement';

test.beforeEach(async ({server, walker}) => {
  await grantAndDonate(server, walker, 30_000, await insertSchool(server.db));
  await insertSchool(server.db, {name: '若葉小学校', nameKana: 'わかば'});
  await grantPoints(server, walker.id, 10_000);
  await saveStandingDonation(walker);
});

test('a saved budget caps the preview and is compared with the forecast', async ({
  page,
  server,
}) => {
  await openBackoffice(page, server, {path: '/settlements'});
  await expect(page.getByText(/予算が未設定です/)).toBeVisible();
  await submitPlan(page, {予算: '２，０００', 若葉小学校: '900'});
  await expect(page.getByRole('row', {name: /若葉小学校/})).toContainText(
    '900円250円',
  );
  await expect(page.getByText(/年度末に予算を5,411円上回ります/)).toBeVisible();
  await clickLink(page, '予算と目標');
  await expect(page.getByRole('textbox', {name: '予算'})).toHaveValue('2000');
});

test('figures that changed behind the page must be reviewed before approval', async ({
  page,
  server,
}) => {
  await savePlan(server);
  await endFiscalYear(server);
  await openBackoffice(page, server, {path: '/settlements'});
  await expect(page.getByText('承認を待っています')).toBeVisible();
  await savePlan(server, {version: 1, budgetYen: 1000});
  await confirmApproval(page);
  await expect(page.getByRole('dialog')).toContainText('最新の内容を確認して');
  await clickButton(page, 'キャンセル');
  await expect(page.getByText('予算：1,000円')).toBeVisible();
  await auditBackofficePage(page, 'settlement-ready');
  await confirmApproval(page);
  await expect(page.getByText('承認済みです')).toBeVisible();
});

test('an approved settlement downloads as CSV', async ({page, server}) => {
  await settleYear(server);
  await openBackoffice(page, server, {path: '/settlements/2026'});
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'CSVをダウンロード'),
  ]);
  expect(download.suggestedFilename()).toBe('settlement-2026-approved.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '2026,確定,,桜台小学校,受付中,1,30000,0,,3500',
  );
});

test("a refused download shows the server's reason", async ({page, server}) => {
  await settleYear(server);
  await openBackoffice(page, server, {path: '/settlements/2026'});
  await page.route('**/settlements/2026/csv*', route =>
    route.fulfill({
      status: 429,
      json: {code: 'rate_limited', message: 'Too many requests'},
    }),
  );
  await clickButton(page, 'CSVをダウンロード');
  await expect(page.getByText('操作の回数が多すぎます')).toBeVisible();
});

test('statements print one page per school, without the console', async ({
  page,
  server,
}) => {
  await settleYear(server);
  await openBackoffice(page, server, {path: '/settlements/2026'});
  await clickLink(page, '全校の明細書');
  await expect(page.getByRole('article')).toContainText(['3,500円', '500円']);

  await page.emulateMedia({media: 'print'});
  await expect(page.getByRole('button')).toHaveCount(0);
  const pdf = await page.pdf({preferCSSPageSize: true});
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});

test("an editor's report with a photo reaches the school's donor", async ({
  page,
  server,
  walker,
}) => {
  await openBackoffice(page, server, {
    role: 'editor',
    path: '/schoolReports/create',
  });
  await page.getByRole('combobox', {name: '学校'}).selectOption({index: 1});
  await fillFields(page, {
    寄付の年度: '2026',
    タイトル: '絵本を買いました',
    本文: 'ありがとうございました。',
  });
  await clickButton(page, '写真を追加');
  await fillFields(page, {写真の説明: '新しい本棚'});
  await page.getByRole('radio', {name: '公開する'}).check();
  await clickButton(page, '保存');
  await expect(page.getByText('画像を選んでください')).toBeVisible();
  await page.locator('input[type=file]').setInputFiles({
    name: '本棚.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  });
  await expect(page.getByRole('img', {name: '選んだ画像'})).toBeVisible();
  await clickButton(page, '保存');
  await expect(page.getByRole('row', {name: /絵本を買いました/})).toContainText(
    '桜台小学校',
  );

  expect(
    (await walker.api.notices.listNotices({query: {}})).notices,
  ).toMatchObject([
    {title: '【桜台小学校】絵本を買いました', imageUrl: expect.any(String)},
  ]);
});
