import {readFile} from 'node:fs/promises';
import {DELIVERY} from '../../support/drawRecords';
import {clickButton, clickLink} from './backoffice';
import {expect} from './browserTest';

/** From any page of the back office, as an administrator, after entries have closed. */
export async function runDrawInConsole(page, rewardTitle) {
  await clickLink(page, '抽選');
  await clickLink(page, rewardTitle);
  await clickButton(page, '抽選を実行');
  await clickButton(page, '実行する');
  await expect(
    page.getByRole('link', {name: '発送の状況を見る'}),
  ).toBeVisible();
}

export async function fillDelivery(phone, delivery = DELIVERY) {
  await phone.fillField('お名前', delivery.name);
  await phone.fillField('郵便番号', delivery.postalCode);
  await phone.fillField('ご住所', delivery.address);
  await phone.fillField('電話番号', delivery.phone);
}

/** Restarts the signed-in app on Home, and claims the walker's one unclaimed prize. */
export async function claimPrizeInApp(phone, delivery = DELIVERY) {
  await phone.page.goto(new URL('/', phone.page.url()).href);
  await phone.pressButton(/賞品を受け取る/);
  await phone.pressButton('お届け先を登録する');
  await fillDelivery(phone, delivery);
  await phone.pressButton('内容を確認する');
  await phone.pressButton('この内容で登録する');
  await expect(phone.getText('到着をお楽しみに')).toBeVisible();
}

/** From any page of the back office, exports and dispatches every claimed prize. Returns the CSV text. */
export async function dispatchPrizesInConsole(page) {
  await clickLink(page, '当選と発送');
  await clickButton(page, '発送リストを出力');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('dialog').getByRole('button', {name: /CSV/}).click(),
  ]);
  await page.getByRole('checkbox', {name: /すべて選択/}).click();
  await clickButton(page, '選択分を発送済みにする');
  await clickButton(page, '発送済みにする');
  await expect(
    page.getByRole('cell', {name: /^発送済み/}).first(),
  ).toBeVisible();
  return readFile(await download.path(), 'utf8');
}
