import {donatePoints} from '../support/givingRecords';
import {grantPoints} from '../support/records';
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
  await expect(phone.getText('期限切れで失効')).toBeVisible();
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
