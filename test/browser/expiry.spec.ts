import {donatePoints} from '../support/givingRecords';
import {grantPoints} from '../support/records';
import {saveStandingDonation} from '../support/settlementRecords';
import {expect, test} from './support/browserTest';

async function launchWithPoints({server, phone}, time) {
  server.clock.setTime(time);
  const walker = await server.createWalker();
  await grantPoints(server, walker.id, 120);
  await phone.launch({walker});
  await expect(phone.page.getByTestId('home-balance')).toHaveText(
    '120 ポイント',
  );
  return walker;
}

async function listReminderTimes(phone) {
  const {scheduledNotifications} = await phone.getState();
  return scheduledNotifications.map(({deliverAt}) => deliverAt).sort();
}

test('acceptance 6: a balance of 120 expires on 1 April and the ledger shows it', async ({
  server,
  phone,
  page,
}) => {
  await launchWithPoints({server, phone}, '2027-03-31T23:59:00+09:00');
  await expect(phone.getText('ポイントの期限は今日までです')).toBeVisible();

  await phone.setClock('2027-04-01T00:00:00+09:00');
  await expect(page.getByTestId('home-balance')).toHaveText('0 ポイント');
  await expect(phone.getButton('いま寄付する')).toBeHidden();
  await phone.openTab('寄付');
  await expect(phone.getText('期限切れ')).toBeVisible();
  await expect(phone.getText('−120pt')).toBeVisible();
});

test('the banner appears on 1 March and leads to Donate', async ({
  server,
  phone,
  page,
}) => {
  await launchWithPoints({server, phone}, '2027-02-28T23:00:00+09:00');
  await expect(phone.getButton('いま寄付する')).toBeHidden();

  await phone.setClock('2027-03-01T00:00:00+09:00');
  await expect(phone.getText('ポイントの期限まであと30日')).toBeVisible();
  await phone.pressButton('いま寄付する');
  await expect(page).toHaveURL(/\/donate$/);
});

test('reminders are scheduled for a balance and cancelled once it is donated', async ({
  server,
  phone,
}) => {
  const walker = await launchWithPoints(
    {server, phone},
    '2027-02-01T12:00:00+09:00',
  );
  await expect
    .poll(() => listReminderTimes(phone))
    .toEqual([
      '2027-03-01T01:00:00.000Z',
      '2027-03-24T01:00:00.000Z',
      '2027-03-30T01:00:00.000Z',
    ]);

  await donatePoints(walker, 120);
  await phone.page.reload();
  await expect.poll(() => listReminderTimes(phone)).toEqual([]);
});

test('reminders are scheduled only while the standing donation is off', async ({
  server,
  phone,
}) => {
  await launchWithPoints({server, phone}, '2027-02-01T12:00:00+09:00');
  await expect.poll(() => listReminderTimes(phone)).toHaveLength(3);

  await phone.openNotification('standing-donation');
  await phone.pressButton('寄付先を選んで始める');
  await phone.pressButton(/学校を指定しない/);
  await phone.pressButton('この内容で設定する');
  await expect.poll(() => listReminderTimes(phone)).toEqual([]);

  await phone.pressButton('自動寄付を解除する');
  await phone.pressButton('解除する');
  await expect.poll(() => listReminderTimes(phone)).toHaveLength(3);
});

test('with a standing donation, the Give screens say that the points will be donated', async ({
  server,
  phone,
  walker,
}) => {
  await grantPoints(server, walker.id, 120);
  await saveStandingDonation(walker);
  await phone.launch({walker, path: 'give'});
  await expect(
    phone.getText('2027年3月31日に自動で寄付されます'),
  ).toBeVisible();
  await phone.pressButton('ポイントのため方');
  await expect(phone.getText('自動寄付を設定中です')).toBeVisible();
  await expect(phone.getText('期限は毎年3月31日です')).toBeHidden();
});
