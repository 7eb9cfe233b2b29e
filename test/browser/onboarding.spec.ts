import {TOKEN_KEY} from '../../dev/app/storageKeys';
import {TEST_TODAY} from '../fakes/manualClock';
import {applyVariant, VARIANTS} from './support/auditScreen';
import {expect, test} from './support/browserTest';
import {
  answerPermissionPrompts,
  completeRegistration,
  requestCode,
  signInThroughScreens,
} from './support/signIn';

test("a new walker signs up, and this fiscal year's earlier steps earn points", async ({
  phone,
  page,
  server,
}) => {
  await phone.launch({
    stepsByDate: {'2026-03-31': 9000, '2026-04-01': 8000, [TEST_TODAY]: 2500},
  });
  await signInThroughScreens(phone, server, 'new@example.com');
  await completeRegistration(phone);
  await answerPermissionPrompts(phone);
  await expect(page.getByTestId('home-balance')).toHaveText('25 ポイント');
});

test('registration stores full-width and comma input as numbers, with the terms version', async ({
  phone,
  server,
}) => {
  await phone.launch();
  await signInThroughScreens(phone, server, 'new@example.com');
  await completeRegistration(phone);
  await expect(phone.getText('歩数を読み取ります')).toBeVisible();
  expect(
    await server.db.selectFrom('profiles').selectAll().execute(),
  ).toMatchObject([{birthYear: 1954, heightCm: 162.5, termsVersion: 1}]);
});

test('an empty profile marks each required field', async ({
  phone,
  page,
  server,
}) => {
  await phone.launch();
  await signInThroughScreens(phone, server, 'new@example.com');
  await expect(phone.getText('プロフィールの登録')).toBeVisible();
  await phone.pressButton('次へ');
  await expect(page.getByRole('alert')).toHaveCount(5);
});

test('a malformed contact is explained beside the field', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await requestCode(phone, 'not-an-address');
  await expect(page.getByRole('alert')).toContainText('正しく入力してください');
});

test('an expired code is refused with what to do next', async ({
  phone,
  page,
  server,
}) => {
  await phone.launch();
  await requestCode(phone, 'new@example.com');
  await expect(phone.getText('6けたの数字を入力')).toBeVisible();
  server.clock.advanceTime(11 * 60_000);
  await phone.fillField('確認コード', '123456');
  await expect(page.getByRole('alert')).toContainText(
    'コードを送り直してください',
  );
});

test('with large text, the error of a pinned action scrolls into view', async ({
  phone,
  page,
}) => {
  await phone.launch({network: 'offline'});
  await applyVariant(phone, VARIANTS.largeText);
  await requestCode(phone, 'new@example.com');
  await expect(page.getByRole('alert')).toBeInViewport({ratio: 0.5});
});

test('Welcome switches to English and remembers it', async ({phone, page}) => {
  await phone.launch();
  await phone.pressButton('English');
  await page.reload();
  await expect(phone.getButton('Get started or sign in')).toBeVisible();
});

test('a sign-in on another phone signs this one out and says why', async ({
  phone,
  server,
  walker,
}) => {
  await phone.launch({walker});
  await server.signIn(walker.contact);
  await phone.setSteps(3000);
  await expect(
    phone.getText('別のスマートフォンでログインされたため'),
  ).toBeVisible();
});

test('a restored phone without its token opens at sign-in', async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({walker});
  await page.evaluate(key => localStorage.removeItem(key), TOKEN_KEY);
  await page.reload();
  await expect(phone.getButton('はじめる・ログイン')).toBeVisible();
});

test('a tablet is told that it is not supported', async ({phone}) => {
  await phone.launch({deviceClass: 'tablet'});
  await expect(phone.getText('タブレットには対応していません')).toBeVisible();
});

test("an app older than the city's minimum asks to be updated", async ({
  phone,
  server,
  walker,
}) => {
  await server.db
    .updateTable('citySettings')
    .set({minimumAppVersion: '99.0.0'})
    .execute();
  await phone.launch({walker});
  await expect(phone.getText('アプリを更新してください')).toBeVisible();
});
