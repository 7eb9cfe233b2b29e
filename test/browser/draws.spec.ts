import {
  claimPrize,
  createClosedReward,
  createDrawnReward,
  DELIVERY,
} from '../support/drawRecords';
import {grantTickets} from '../support/givingRecords';
import {insertReward} from '../support/records';
import {clickButton, fillFields, openBackoffice} from './support/backoffice';
import {expect, test} from './support/browserTest';
import {
  claimPrizeInApp,
  dispatchPrizesInConsole,
  fillDelivery,
  runDrawInConsole,
} from './support/draws';
import {openEntryConfirmation} from './support/giving';

test('an entry is drawn in the console, claimed in the app and dispatched', async ({
  phone,
  server,
  walker,
  openIsolatedPage,
}) => {
  const reward = await insertReward(server.db);
  await grantTickets(server, walker, 2);
  await phone.launch({walker, path: `rewards/${reward.id}`});
  await openEntryConfirmation(phone, 2);
  await phone.pressButton('応募する');
  await expect(phone.getText('応募券2枚で応募しました')).toBeVisible();

  await phone.setClock(reward.drawAt.toISOString());
  const staffPage = await openIsolatedPage();
  await openBackoffice(staffPage, server, {path: '/draws'});
  await runDrawInConsole(staffPage, reward.title);
  await claimPrizeInApp(phone, {
    ...DELIVERY,
    postalCode: '０１２３４５６',
    phone: '09012345678',
  });
  expect(await dispatchPrizesInConsole(staffPage)).toBe(
    '\ufeff賞品,応募番号,氏名,郵便番号,住所,電話番号\r\n新米5kg,1,テスト 受取人,012-3456,テスト市北区1-2-3,090-1234-5678\r\n',
  );

  await phone.page.goto('/');
  await phone.pressButton(/賞品を発送しました/);
  await expect(phone.getText('「新米5kg」をお送りしました')).toBeVisible();
});

test('a claim that fails offline keeps the address for a retry', async ({
  phone,
  page,
  server,
}) => {
  const {reward, winner, params} = await createDrawnReward(server, [1]);
  await phone.launch({walker: winner, path: `rewards/${reward.id}`});
  await phone.pressButton('抽選の結果を見る');
  await phone.pressButton('お届け先を登録する');
  await fillDelivery(phone);
  await phone.pressButton('内容を確認する');
  await phone.setState({network: 'offline'});
  await phone.pressButton('この内容で登録する');
  await expect(page.getByRole('alert')).toContainText('通信できませんでした');
  await phone.setState({network: 'online'});
  await phone.pressButton('この内容で登録する');
  await expect(phone.getText('到着をお楽しみに')).toBeVisible();
  expect(await winner.api.draws.getResult({params})).toMatchObject({
    delivery: DELIVERY,
  });
});

test('opening an address and dispatching it records one look', async ({
  page,
  server,
}) => {
  const {reward, winner} = await createDrawnReward(server, [1]);
  await claimPrize(winner, reward);
  await openBackoffice(page, server, {role: 'helpDesk', path: '/prizes'});
  await clickButton(page, 'お届け先を表示');
  await expect(page.getByRole('dialog')).toContainText(DELIVERY.address);
  await fillFields(page, {配送業者と追跡番号: '1234-5678'});
  await clickButton(page, '発送済みにする');
  await expect(page.getByRole('cell', {name: /^発送済み/})).toBeVisible();
  const events = await server.db
    .selectFrom('auditEvents')
    .select('action')
    .orderBy('id')
    .execute();
  expect(events.map(({action}) => action)).toEqual([
    'draws.run',
    'prizes.viewAddress',
    'prizes.dispatch',
  ]);
});

test('an administrator cancels a draw, which returns its tickets', async ({
  page,
  server,
}) => {
  const {reward, walkers} = await createClosedReward(server, [3]);
  await openBackoffice(page, server, {path: `/rewards/${reward.id}`});
  await page.getByRole('link', {name: '抽選のページを開く'}).click();
  await clickButton(page, '抽選を中止');
  await fillFields(page, {中止の理由: '賞品を用意できないため'});
  await clickButton(page, '中止して応募券を返却');
  await expect(
    page.getByRole('cell', {name: '応募券を返却済み'}),
  ).toBeVisible();
  expect(await walkers[0].api.points.getSummary()).toMatchObject({tickets: 3});
});
