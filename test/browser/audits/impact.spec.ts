import {grantPoints, insertSchool} from '../../support/records';
import {
  grantAndDonate,
  insertPhoto,
  publishReport,
  savePlan,
  saveStandingDonation,
  settleYear,
  updateSchool,
} from '../../support/settlementRecords';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';

const LONG_NAME = {name: '市立みなみ海浜公園通り特別支援学校 ひばりが丘分校'};

test('the school list, page and report pass the audit', async ({
  phone,
  server,
  walker,
}) => {
  const school = await insertSchool(server.db, LONG_NAME);
  await savePlan(server, {budgetYen: 64_000, defaultTargetYen: 120_000});
  await grantAndDonate(server, await server.createWalker(), 987_000, school);
  await publishReport(server, school, {
    photos: [await insertPhoto(server, 'bookshelf', '新しい本のコーナー')],
  });
  await phone.launch({walker, path: 'schools'});
  await expect(phone.getText(/目標まであと/)).toBeVisible();
  await auditScreen(phone, 'schools');
  await phone.pressButton(/ひばりが丘分校/);
  await expect(phone.getText('今年度の応援者')).toBeVisible();
  await auditScreen(phone, 'school');
  await phone.pressButton(/絵本を買いました/);
  await expect(phone.getText('新しい本のコーナー')).toBeVisible();
  await auditScreen(phone, 'school-report');
});

test('My giving passes the audit, empty and with two years', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await phone.launch({walker, path: 'my-giving'});
  await expect(phone.getText('まだ寄付の記録はありません')).toBeVisible();
  await auditScreen(phone, 'my-giving-empty');

  const school = await insertSchool(server.db, LONG_NAME);
  await grantAndDonate(server, walker, 4200, school);
  await grantPoints(server, walker.id, 135);
  await saveStandingDonation(walker);
  await settleYear(server);
  await publishReport(server, school);
  await grantAndDonate(server, walker, 100);
  await page.reload();
  await phone.openTab('2026年度');
  await expect(phone.getText('420円分')).toBeVisible();
  await auditScreen(phone, 'my-giving');
});

test('the standing donation screens pass the audit', async ({
  phone,
  page,
  server,
  walker,
}) => {
  const school = await insertSchool(server.db, LONG_NAME);
  await grantPoints(server, walker.id, 1250);
  await phone.launch({walker, path: 'standing-donation'});
  await expect(phone.getText('いまは設定されていません')).toBeVisible();
  await auditScreen(phone, 'standing-off');
  await phone.pressButton('寄付先を選んで始める');
  await phone.pressButton(/ひばりが丘分校/);
  await auditScreen(phone, 'standing-confirm');
  await phone.pressButton('この内容で設定する');
  await expect(phone.getText('自動寄付を設定中です')).toBeVisible();

  await updateSchool(server, school, {isActive: false});
  await page.reload();
  await expect(phone.getText(/寄付の受付を終了しました/)).toBeVisible();
  await auditScreen(phone, 'standing-on');
  await phone.pressButton('自動寄付を解除する');
  await auditScreen(phone, 'standing-stop');
});

test("a school's and its report's query states pass the audit", async ({
  phone,
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await publishReport(server, school);
  await phone.launch({walker, path: `schools/${school.id}`});
  await auditQueryStates(phone, 'school', phone.getText('今年度の応援者'));
  await phone.pressButton(/絵本を買いました/);
  await auditQueryStates(
    phone,
    'school-report',
    phone.getText('2026年度の寄付で実現'),
  );
});

for (const [path, expectedText] of [
  ['schools', '桜台小学校'],
  ['my-giving', '2026年度の寄付'],
  ['standing-donation', 'いまは設定されていません'],
]) {
  test(`the ${path} screen's query states pass the audit`, async ({
    phone,
    server,
    walker,
  }) => {
    await insertSchool(server.db);
    await grantAndDonate(server, walker, 100);
    await phone.launch({walker, path});
    await auditQueryStates(phone, path, phone.getText(expectedText));
  });
}
