import {TEST_TODAY} from '../fakes/manualClock';
import {expect, test} from './support/browserTest';
import {createPhone} from './support/phone';
import {answerPermissionPrompts} from './support/signIn';

function readPhoneStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('acceptance 10: a transfer code moves the balance and history, and signs the old phone out', async ({
  phone,
  server,
  walker,
  openIsolatedPage,
}) => {
  await phone.launch({
    walker,
    stepsByDate: {'2026-10-13': 8000, [TEST_TODAY]: 5200},
  });
  await phone.openTab('わたし');
  await phone.pressButton('設定');
  await phone.pressButton('機種変更の引き継ぎ');
  await phone.pressButton('コードを発行する');
  const code = await phone.page.getByTestId('transfer-code').innerText();

  const newPhone = createPhone(await openIsolatedPage(), server);
  await newPhone.launch();
  await newPhone.pressButton('引き継ぎコードを入力');
  await newPhone.fillField('引き継ぎコード', code.toLowerCase());
  await newPhone.pressButton('引き継ぐ');
  await answerPermissionPrompts(newPhone);
  await expect(newPhone.page.getByTestId('home-balance')).toHaveText(
    '30 ポイント',
  );
  await expect(newPhone.getText('10.1 km')).toBeVisible();

  await phone.page.reload();
  await expect(phone.getText('引き継ぎが終わったため')).toBeVisible();
});

test('no transfer code is issued while steps cannot be sent', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await page.route('**/v1/steps', route => route.abort());
  await phone.launch({
    walker,
    path: 'settings/transfer',
    stepsByDate: {[TEST_TODAY]: 5200},
  });
  await phone.pressButton('コードを発行する');
  await expect(page.getByRole('alert')).toContainText('通信できませんでした');
  expect(
    await server.db.selectFrom('transferCodes').selectAll().execute(),
  ).toEqual([]);
});

test('a share cancelled on iOS earns nothing', async ({phone, walker}) => {
  await phone.launch({walker, path: 'share', shareOutcome: 'cancelled'});
  await phone.pressButton('紹介する');
  await expect
    .poll(phone.getState)
    .toMatchObject({systemRequests: [expect.stringContaining('みちくさ')]});
  await expect(phone.getButton('紹介する')).toBeEnabled();
  expect(await walker.api.points.getSummary()).toMatchObject({balance: 0});
});

test('a share sheet opened twice on Android earns 20 points once', async ({
  phone,
  walker,
}) => {
  await phone.launch({
    walker,
    path: 'share',
    platform: 'android',
    shareOutcome: 'cancelled',
  });
  await phone.pressButton('紹介する');
  await expect(phone.getText('20ポイント獲得しました')).toBeVisible();
  await phone.pressButton('紹介する');
  await expect(phone.getButton('紹介する')).toBeEnabled();
  expect(await walker.api.points.getSummary()).toMatchObject({balance: 20});
});

test('a saved profile shows on the Me tab', async ({phone, walker}) => {
  await phone.launch({walker, path: 'me'});
  await phone.pressButton(/さんぽ/);
  await phone.fillField('ニックネーム', 'こもれび');
  await phone.pressButton('保存する');
  await expect(phone.getText('プロフィールを保存しました')).toBeVisible();
  await phone.pressButton('戻る');
  await expect(phone.getButton(/こもれび/)).toBeVisible();
});

test('going back from an edited profile asks before discarding', async ({
  phone,
  walker,
}) => {
  await phone.launch({walker, path: 'me'});
  await phone.pressButton(/さんぽ/);
  await phone.fillField('ニックネーム', 'こもれび');
  await phone.pressButton('戻る');
  await phone.pressButton('保存せずに戻る');
  await expect(phone.getButton(/さんぽ/)).toBeVisible();
});

test('new terms ask for consent again and record their version', async ({
  phone,
  server,
  walker,
}) => {
  await server.db
    .insertInto('legalTexts')
    .values({
      termsVersion: 2,
      terms: '改定',
      privacy: '改定',
      createdAt: server.clock.now(),
    })
    .execute();
  await phone.launch({walker, path: 'me'});
  await phone.pressButton('新しい内容に同意する');
  await expect
    .poll(() => walker.api.profile.getAccount())
    .toMatchObject({profile: {termsVersion: 2}});
});

test('Settings shows a mobile number in its domestic form', async ({
  phone,
  server,
}) => {
  const walker = await server.createWalker({contact: '+819012345678'});
  await phone.launch({walker, path: 'settings'});
  await expect(phone.getText('090-1234-5678')).toBeVisible();
});

test('Settings changes the language', async ({phone, page, walker}) => {
  await phone.launch({walker, path: 'settings'});
  await phone.pressButton(/Language/);
  await page.getByRole('radio', {name: 'English'}).click();
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
});

test('a denied permission leads to the system settings', async ({
  phone,
  walker,
}) => {
  await phone.launch({
    walker,
    path: 'settings/permissions',
    locationAccess: 'denied',
  });
  await phone.pressButton('位置情報の設定を変える');
  await expect
    .poll(phone.getState)
    .toMatchObject({systemRequests: ['Open app settings']});
});

test("the export opens a link that downloads the walker's data", async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({walker, path: 'settings'});
  await phone.pressButton('データを書き出す');
  await phone.pressButton('ファイルを保存する');
  await expect(page.getByRole('dialog')).toBeHidden();
  const {systemRequests} = await phone.getState();
  const response = await page.request.get(
    systemRequests[0].replace('Open ', ''),
  );
  expect(await response.json()).toMatchObject({
    account: {contact: walker.contact},
  });
});

test('signing out wipes cached records from the phone', async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({walker, path: 'settings'});
  await expect.poll(() => readPhoneStorage(page)).toContain(walker.contact);
  await phone.pressButton('ログアウト');
  await phone.pressButton('ログアウトする');
  await expect(phone.getButton('はじめる・ログイン')).toBeVisible();
  await expect.poll(() => readPhoneStorage(page)).not.toContain(walker.contact);
});

test('deleting the account removes it from the server and returns to Welcome', async ({
  phone,
  server,
  walker,
}) => {
  await phone.launch({walker, path: 'settings/deletion'});
  await phone.pressButton('アカウントを削除する');
  await phone.pressButton('完全に削除する');
  await expect(phone.getButton('はじめる・ログイン')).toBeVisible();
  expect(await server.db.selectFrom('walkers').selectAll().execute()).toEqual(
    [],
  );
});
