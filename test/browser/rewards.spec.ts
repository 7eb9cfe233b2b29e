import {addDays, listDates} from '@michikusa/core/rules/calendar';
import {TEST_TODAY} from '../fakes/manualClock';
import {grantTickets} from '../support/givingRecords';
import {insertReward, insertSchool} from '../support/records';
import {expect, test} from './support/browserTest';
import {
  openDonationConfirmation,
  openEntryConfirmation,
} from './support/giving';
import {
  answerPermissionPrompts,
  completeRegistration,
  signInThroughScreens,
} from './support/signIn';

test('acceptance 5: a walker of 17 is blocked from a draw with the age message', async ({
  phone,
  server,
}) => {
  const walker = await server.createWalker({birthYear: 2009});
  await insertReward(server.db);
  await grantTickets(server, walker, 2);
  await phone.launch({walker, path: 'rewards'});
  await phone.pressButton(/新米5kg/);
  await expect(phone.getText('応募できるのは18歳以上の方です')).toBeVisible();
  await expect(phone.getButton('この賞品に応募する')).toBeDisabled();
});

test('a pending entry survives a restart and is applied once', async ({
  phone,
  page,
  server,
  walker,
}) => {
  const reward = await insertReward(server.db);
  await grantTickets(server, walker, 5);
  await phone.launch({walker, path: `rewards/${reward.id}`});
  await openEntryConfirmation(phone, 2);
  await phone.setState({network: 'lostReplies'});
  await phone.pressButton('応募する');
  await expect(page.getByRole('alert')).toContainText('もう一度お試しください');
  await phone.setState({network: 'online'});
  await page.goto('/give');
  await phone.pressButton('送り直して確かめる');
  await expect(phone.getText('応募券2枚で応募しました')).toBeVisible();
  expect(await walker.api.points.getSummary()).toMatchObject({tickets: 3});
});

test('a new walker signs up, walks, donates and enters a draw', async ({
  phone,
  page,
  server,
}) => {
  await insertSchool(server.db);
  await insertReward(server.db);
  await phone.launch();
  await signInThroughScreens(phone, server, 'new@example.com');
  await completeRegistration(phone);
  await answerPermissionPrompts(phone);

  for (const date of listDates(addDays(TEST_TODAY, -4), TEST_TODAY)) {
    await phone.setSteps(8000, date);
  }
  await expect(page.getByTestId('home-balance')).toHaveText('100 ポイント');

  await page.getByTestId('home-balance').click();
  await openDonationConfirmation(phone, 100);
  await phone.pressButton('寄付する');
  await expect(page.getByTestId('tickets-issued')).toHaveText('1 枚');

  await phone.pressButton('賞品を見る');
  await phone.pressButton(/新米5kg/);
  await openEntryConfirmation(phone, 1);
  await phone.pressButton('応募する');
  await phone.pressButton('応募の履歴と結果');
  await expect(phone.getButton(/新米5kg/)).toContainText(
    /抽選待ち.*応募番号1番/,
  );
});
