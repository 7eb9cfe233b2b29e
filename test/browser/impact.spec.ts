import {grantPoints, insertSchool} from '../support/records';
import {
  grantAndDonate,
  publishReport,
  savePlan,
  saveStandingDonation,
  YEAR_END,
} from '../support/settlementRecords';
import {expect, test} from './support/browserTest';
import {openDonationConfirmation} from './support/giving';

test("a donation from a school's page moves its progress", async ({
  phone,
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await savePlan(server, {defaultTargetYen: 100});
  await grantPoints(server, walker.id, 300);
  await phone.launch({walker, path: `schools/${school.id}`});
  await expect(phone.getText('目標まであと100円（見込み）')).toBeVisible();
  await phone.pressButton('この学校に寄付する');
  await phone.fillField('寄付するポイント', '300');
  await phone.pressButton('内容を確認する');
  await phone.pressButton('寄付する');
  await phone.pressButton('学校のようすを見る');
  await expect(phone.getText('目標まであと70円（見込み）')).toBeVisible();
});

test('the picker can put the schools furthest from target first', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await grantAndDonate(
    server,
    await server.createWalker(),
    500,
    await insertSchool(server.db),
  );
  await insertSchool(server.db, {name: '若葉小学校', nameKana: 'わかば'});
  await savePlan(server, {defaultTargetYen: 100});
  await phone.launch({walker, path: 'donate'});
  await expect(phone.getButton(/小学校/)).toHaveText([/桜台/, /若葉/]);
  await page
    .getByRole('checkbox', {name: '目標まで遠い学校から並べる'})
    .click();
  await expect(phone.getButton(/小学校/)).toHaveText([/若葉/, /桜台/]);
});

test('a standing donation set from the donation result appears in My giving on 1 April', async ({
  phone,
  server,
  walker,
}) => {
  await insertSchool(server.db);
  await grantPoints(server, walker.id, 350);
  await phone.launch({walker, path: 'give'});
  await openDonationConfirmation(phone, 100);
  await phone.pressButton('寄付する');
  await phone.pressButton('自動寄付について見る');
  await phone.pressButton('寄付先を選んで始める');
  await phone.pressButton(/学校を指定しない/);
  await phone.pressButton('この内容で設定する');
  await expect(phone.getText('自動寄付を設定中です')).toBeVisible();
  await phone.pressButton('戻る');
  await expect(phone.getButton('自動寄付について見る')).toBeHidden();
  await phone.pressButton('閉じる');

  await phone.setClock(YEAR_END);
  await phone.pressButton(/わたしの寄付/);
  await expect(phone.getText('2027年3月31日')).toBeVisible();
  await expect(phone.getText('25円分（見込み）')).toBeVisible();
});

test('Home says that a standing donation takes the remaining points', async ({
  phone,
  server,
  walker,
}) => {
  await grantPoints(server, walker.id, 350);
  await saveStandingDonation(walker);
  await phone.launch({walker});
  await expect(phone.getText(/3月31日.*に自動で寄付されます/)).toBeVisible();
});

test('a standing donation stays on until the server confirms turning it off', async ({
  phone,
  page,
  walker,
}) => {
  await saveStandingDonation(walker);
  await phone.launch({walker, path: 'standing-donation'});
  await phone.pressButton('自動寄付を解除する');
  await page.route('**/v1/standing-donation', route => route.abort());
  await phone.pressButton('解除する');
  await expect(page.getByRole('alert')).toContainText('通信できませんでした');
  await expect(phone.getText('自動寄付を設定中です')).toBeVisible();

  await page.unrouteAll();
  await phone.pressButton('解除する');
  await expect(phone.getText('いまは設定されていません')).toBeVisible();
});

test("a report's notification opens the report and marks it as read", async ({
  phone,
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await grantAndDonate(server, walker, 100, school);
  const {id} = await publishReport(server, school);
  await phone.launch({walker});
  await expect(phone.getButton('お知らせ（未読1件）')).toBeVisible();
  await phone.openNotification(`school-reports/${id}`);
  await expect(phone.getText('2026年度の寄付で実現')).toBeVisible();
  await phone.pressButton('戻る');
  await expect(phone.getButton('お知らせ')).toBeVisible();
});
