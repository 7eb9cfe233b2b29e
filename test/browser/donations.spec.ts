import {addDays, listDates} from '@michikusa/core/rules/calendar';
import {TEST_TODAY} from '../fakes/manualClock';
import {donatePoints} from '../support/givingRecords';
import {grantPoints, insertSchool} from '../support/records';
import {expect, test} from './support/browserTest';
import {openDonationConfirmation} from './support/giving';

async function launchWithBalance({phone, server, walker}, balance) {
  const school = await insertSchool(server.db);
  await grantPoints(server, walker.id, balance);
  await phone.launch({walker, path: 'give'});
  return school;
}

async function donateOnFailingNetwork(phone, points, network) {
  await openDonationConfirmation(phone, points);
  await phone.setState({network});
  await phone.pressButton('寄付する');
  await expect(phone.page.getByRole('alert')).toContainText(
    'もう一度お試しください',
  );
}

function listDonations(server) {
  return server.db.selectFrom('donations').selectAll().execute();
}

test('acceptance 3: donating 250 of 350 points leaves 100 and issues 2 tickets', async ({
  phone,
  page,
  server,
  walker,
}) => {
  const school = await launchWithBalance({phone, server, walker}, 350);
  await openDonationConfirmation(phone, 250);
  await phone.pressButton('寄付する');
  await expect(page.getByTestId('tickets-issued')).toHaveText('2 枚');
  await phone.pressButton('閉じる');
  await expect(page.getByTestId('wallet-balance')).toHaveText('100 ポイント');
  await expect(page.getByTestId('ticket-balance')).toHaveText('2 枚');
  expect(await listDonations(server)).toMatchObject([
    {schoolId: school.id, points: 250, ticketsIssued: 2},
  ]);
});

test('acceptance 4: 80 points from a balance of 50 disables the confirm button with an error', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await launchWithBalance({phone, server, walker}, 50);
  await phone.pressButton('ポイントを寄付する');
  await phone.pressButton(/学校を指定しない/);
  await phone.fillField('寄付するポイント', '80');
  await expect(page.getByRole('alert')).toContainText('ポイントが足りません');
  await expect(phone.getButton('内容を確認する')).toBeDisabled();
});

test('a double tap donates once', async ({phone, page, server, walker}) => {
  await launchWithBalance({phone, server, walker}, 350);
  await openDonationConfirmation(phone, 100);
  await phone.getButton('寄付する').evaluate(button => {
    button.click();
    button.click();
  });
  await expect(page.getByTestId('tickets-issued')).toHaveText('1 枚');
  expect(await listDonations(server)).toHaveLength(1);
});

test('a retry after a lost reply donates once', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await launchWithBalance({phone, server, walker}, 350);
  await donateOnFailingNetwork(phone, 100, 'lostReplies');
  await phone.setState({network: 'online'});
  await phone.pressButton('もう一度試す');
  await phone.pressButton('閉じる');
  await expect(page.getByTestId('wallet-balance')).toHaveText('250 ポイント');
  expect(await listDonations(server)).toHaveLength(1);
});

test('a pending donation survives a restart and is applied once', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await launchWithBalance({phone, server, walker}, 350);
  await donateOnFailingNetwork(phone, 100, 'lostReplies');
  await phone.setState({network: 'online'});
  await page.goto('/give');
  await expect(phone.getText('桜台小学校：100ポイント')).toBeVisible();
  await phone.pressButton('送り直して確かめる');
  await phone.pressButton('閉じる');
  await expect(page.getByTestId('wallet-balance')).toHaveText('250 ポイント');
  await expect(phone.getButton('送り直して確かめる')).toBeHidden();
  expect(await listDonations(server)).toHaveLength(1);
});

test('an offline donation changes nothing until the walker retries it', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await launchWithBalance({phone, server, walker}, 350);
  await donateOnFailingNetwork(phone, 100, 'offline');
  await phone.setState({network: 'online'});
  expect(await listDonations(server)).toEqual([]);
  await phone.pressButton('もう一度試す');
  await expect(page.getByTestId('tickets-issued')).toHaveText('1 枚');
  expect(await listDonations(server)).toHaveLength(1);
});

test('a preselected school skips the list and can be changed', async ({
  phone,
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await grantPoints(server, walker.id, 100);
  await phone.launch({walker, path: `donate?schoolId=${school.id}`});
  await expect(phone.getText('桜台小学校')).toBeVisible();
  await phone.pressButton('寄付先を変更');
  await expect(phone.getButton(/学校を指定しない/)).toBeVisible();
});

test('the ledger loads older pages as it scrolls', async ({
  phone,
  page,
  walker,
}) => {
  const days = listDates(addDays(TEST_TODAY, -24), TEST_TODAY).map(date => ({
    date,
    steps: 8000,
  }));
  await walker.api.steps.syncSteps({body: {days}});
  await phone.launch({walker, path: 'points'});
  await phone.getText('2026年10月14日').hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 5000);
        return phone.getText('2026年9月20日').count();
      },
      {intervals: [200]},
    )
    .toBe(1);
});

test('the ledger filters donations from earnings', async ({
  phone,
  server,
  walker,
}) => {
  await grantPoints(server, walker.id, 350);
  await donatePoints(walker, 200);
  await phone.launch({walker, path: 'points'});
  await expect(phone.getText('+350pt')).toBeVisible();
  await phone.openTab('寄付');
  await expect(phone.getText('+350pt')).toBeHidden();
  await expect(phone.getText('−200pt')).toBeVisible();
});
