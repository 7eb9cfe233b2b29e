import {addDays, listDates} from '@michikusa/core/rules/calendar';
import {TEST_TODAY} from '../fakes/manualClock';
import {DELIVERY} from '../support/drawRecords';
import {insertReward, insertSchool} from '../support/records';
import {YEAR_END} from '../support/settlementRecords';
import {clickLink, openBackoffice} from './support/backoffice';
import {expect, test} from './support/browserTest';
import {
  claimPrizeInApp,
  dispatchPrizesInConsole,
  runDrawInConsole,
} from './support/draws';
import {
  openDonationConfirmation,
  openEntryConfirmation,
} from './support/giving';
import {confirmApproval, submitPlan} from './support/settlement';

const WEEK_OF_STEPS = Object.fromEntries(
  listDates(addDays(TEST_TODAY, -6), TEST_TODAY).map(date => [date, 8000]),
);

test('steps become a donation, a dispatched prize and yen for a school', async ({
  phone,
  page,
  server,
  walker,
  openIsolatedPage,
}) => {
  test.slow();
  const school = await insertSchool(server.db);
  const reward = await insertReward(server.db);

  async function openStaffPage(path) {
    const staffPage = await openIsolatedPage();
    await openBackoffice(staffPage, server, {path});
    return staffPage;
  }

  await test.step('a week of walking earns 140 points', async () => {
    await phone.launch({walker, stepsByDate: WEEK_OF_STEPS});
    await expect(page.getByTestId('home-balance')).toHaveText('140 ポイント');
  });

  await test.step('donating 100 points gives a ticket', async () => {
    await phone.openTab('寄付');
    await openDonationConfirmation(phone, 100);
    await phone.pressButton('寄付する');
    await expect(page.getByTestId('tickets-issued')).toHaveText('1 枚');
  });

  await test.step('the ticket enters a draw', async () => {
    await phone.pressButton('賞品を見る');
    await phone.pressButton(/新米5kg/);
    await openEntryConfirmation(phone, 1);
    await phone.pressButton('応募する');
    await expect(phone.getText('応募券1枚で応募しました')).toBeVisible();
  });

  await test.step('the prize is drawn, claimed and dispatched', async () => {
    await phone.setClock(reward.drawAt.toISOString());
    const staffPage = await openStaffPage('/draws');
    await runDrawInConsole(staffPage, reward.title);
    await claimPrizeInApp(phone);
    expect(await dispatchPrizesInConsole(staffPage)).toContain(
      DELIVERY.address,
    );
  });

  await test.step('after expiry, the school is settled at 10 yen', async () => {
    await phone.setClock(YEAR_END);
    const staffPage = await openStaffPage('/settlements');
    await submitPlan(staffPage, {予算: '1000'});
    await expect(staffPage.getByText('失効ポイント40 pt')).toBeVisible();
    await confirmApproval(staffPage);
    await clickLink(staffPage, school.name);
    await expect(staffPage.getByRole('article')).toContainText('配分額10円');
  });

  await test.step('the walker sees the final amount', async () => {
    await page.goto('/my-giving');
    await expect(phone.getText('金額にすると（確定）10円')).toBeVisible();
  });
});
