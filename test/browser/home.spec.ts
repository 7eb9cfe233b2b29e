import {TEST_TODAY} from '../fakes/manualClock';
import {expect, test} from './support/browserTest';

function getRing(page, steps) {
  return page.getByRole('img', {name: `今日の歩数 ${steps}歩`});
}

test('acceptance 1: 5,200 steps earn 10 points and mark two thresholds', async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({walker});
  await expect(page.getByTestId('home-balance')).toHaveText('0 ポイント');
  await phone.setSteps(5200);
  await expect(page.getByTestId('home-balance')).toHaveText('10 ポイント');
  await expect(page.getByRole('img', {name: '2,000歩 達成'})).toBeVisible();
  await expect(page.getByRole('img', {name: '5,000歩 達成'})).toBeVisible();
  await expect(page.getByRole('img', {name: '8,000歩 未達成'})).toBeVisible();
});

test("acceptance 2: a day's step points stop at 20", async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({walker, stepsByDate: {[TEST_TODAY]: 5200}});
  await expect(page.getByTestId('home-balance')).toHaveText('10 ポイント');
  await phone.setSteps(9000);
  await expect(page.getByTestId('home-balance')).toHaveText('20 ポイント');
  await phone.setSteps(12_000);
  await expect
    .poll(() => walker.api.home.getHome())
    .toMatchObject({today: {steps: 12_000}, balance: 20});
  await expect(getRing(page, '12,000')).toBeVisible();
  await expect(page.getByTestId('home-balance')).toHaveText('20 ポイント');
});

test('Home says how many steps remain to the next points', async ({
  phone,
  walker,
}) => {
  await phone.launch({walker, stepsByDate: {[TEST_TODAY]: 5200}});
  await expect(phone.getText('あと2,800歩で10ポイント')).toBeVisible();
});

test('denied health access shows 0 steps and a card that connects', async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({
    walker,
    healthAccess: 'denied',
    stepsByDate: {[TEST_TODAY]: 5200},
  });
  await expect(getRing(page, 0)).toBeVisible();
  await phone.pressButton('歩数をつなぐ');
  await expect(getRing(page, '5,200')).toBeVisible();
});

test('an empty health store shows the connect card and leaves history intact', async ({
  phone,
  page,
  walker,
}) => {
  await walker.api.steps.syncSteps({
    body: {days: [{date: TEST_TODAY, steps: 6000}]},
  });
  await phone.launch({walker});
  await expect(phone.getText('この1週間の歩数が見つかりません')).toBeVisible();
  await expect(getRing(page, '6,000')).toBeVisible();
});

test('Home moves to the new day at midnight on 1 April', async ({
  phone,
  page,
  server,
  walker,
}) => {
  server.clock.setTime('2027-03-31T23:50:00+09:00');
  await phone.launch({walker, stepsByDate: {'2027-03-31': 8000}});
  await expect(page.getByTestId('home-balance')).toHaveText('20 ポイント');
  await phone.setClock('2027-04-01T00:00:00+09:00');
  await expect(phone.getText('4月1日(木)')).toBeVisible();
  await expect(getRing(page, 0)).toBeVisible();
});
