import {DAY_MS} from '@michikusa/core/rules/calendar';
import {findSignInCode} from '../../dev/server/outbox';
import {
  createStaffWithPassword,
  findPasswordLink,
  STAFF_PASSWORD,
} from '../support/staffRecords';
import {
  clickButton,
  clickLink,
  expectNoWcagViolations,
  fillFields,
  openBackoffice,
  visitBackoffice,
} from './support/backoffice';
import {expect, test} from './support/browserTest';

const NEW_PASSWORD = 'another long password';

async function submitPassword(page, server, email, password) {
  await fillFields(page, {パスワード: password});
  await clickButton(page, '確認コードを送る');
  await expect(page.getByLabel('確認コード')).toBeFocused();
  await page.keyboard.type(findSignInCode(server.outbox.messages, email));
  await page.keyboard.press('Enter');
}

async function signIn(page, server, email, password = STAFF_PASSWORD) {
  await expect(page.getByRole('heading', {name: 'ログイン'})).toBeVisible();
  await fillFields(page, {メールアドレス: email});
  await submitPassword(page, server, email, password);
  await expect(page.getByRole('navigation', {name: 'メニュー'})).toBeVisible();
}

async function setPasswordByLink(page, server, email) {
  await visitBackoffice(
    page,
    server,
    findPasswordLink(server, email).split('#')[1],
  );
  await fillFields(page, {新しいパスワード: NEW_PASSWORD});
  await clickButton(page, 'パスワードを設定する');
}

test('signing in leads to the requested page, and signing out holds after a reload', async ({
  page,
  server,
}) => {
  const {email} = await createStaffWithPassword(server, 'editor');
  await visitBackoffice(page, server, '/surveys');
  await signIn(page, server, email);
  await expect(page.getByRole('heading', {name: 'アンケート'})).toBeVisible();

  await clickButton(page, 'editor');
  await page.getByRole('menuitem', {name: 'ログアウト'}).click();
  await expect(page.getByRole('heading', {name: 'ログイン'})).toBeVisible();
  await page.goto(`${server.url}/admin`);
  await expect(page.getByRole('heading', {name: 'ログイン'})).toBeVisible();
});

test('a wrong password is explained in the chosen language', async ({
  page,
  server,
}) => {
  await visitBackoffice(page, server);
  await clickButton(page, 'English');
  await fillFields(page, {Email: 'nobody@example.com', Password: 'wrong'});
  await clickButton(page, 'Send code');
  await expect(page.getByRole('alert')).toHaveText(
    'The email address or password is wrong.',
  );
  await expectNoWcagViolations(page);
});

test('an invited editor sets a password and is kept out of staff management', async ({
  page,
  server,
  openIsolatedPage,
}) => {
  await openBackoffice(page, server, {path: '/staff'});
  await clickButton(page, '職員を招待');
  await fillFields(page.getByRole('dialog'), {
    氏名: '編集担当',
    メールアドレス: 'editor@example.com',
  });
  await clickButton(page, '招待メールを送る');
  await expect(page.getByRole('row', {name: '編集担当'})).toContainText(
    '招待中',
  );

  const editorPage = await openIsolatedPage();
  await setPasswordByLink(editorPage, server, 'editor@example.com');
  await signIn(editorPage, server, 'editor@example.com', NEW_PASSWORD);
  await expect(
    editorPage.getByRole('link', {name: '職員', exact: true}),
  ).toHaveCount(0);
  await visitBackoffice(editorPage, server, '/staff');
  await expect(
    editorPage.getByRole('heading', {name: '権限がありません'}),
  ).toBeVisible();
});

test('a forgotten password is reset by mail', async ({page, server}) => {
  const {email} = await createStaffWithPassword(server);
  await visitBackoffice(page, server);
  await clickLink(page, 'パスワードを忘れた場合');
  await expect(
    page.getByRole('heading', {name: 'パスワードの再設定'}),
  ).toBeVisible();
  await fillFields(page, {メールアドレス: email});
  await clickButton(page, 'リンクを送る');
  await expect(page.getByRole('alert')).toContainText('リンクが届きます');
  await setPasswordByLink(page, server, email);
  await signIn(page, server, email, NEW_PASSWORD);
});

test('an unsaved form survives the end of the session', async ({
  page,
  server,
}) => {
  const staff = await createStaffWithPassword(server, 'editor');
  await openBackoffice(page, server, {staff, path: '/notices/create'});
  await fillFields(page, {タイトル: '書きかけ', 本文: '長い本文'});
  server.clock.advanceTime(DAY_MS);
  await clickButton(page, '保存');
  await submitPassword(page, server, staff.email, STAFF_PASSWORD);
  await clickButton(page, '保存');
  await expect(page.getByRole('row', {name: '書きかけ'})).toBeVisible();
});

test('the last administrator is told why they cannot step down', async ({
  page,
  server,
}) => {
  await openBackoffice(page, server, {path: '/staff'});
  await clickLink(page, 'administrator');
  await page.getByRole('radio', {name: '編集者'}).check();
  await clickButton(page, '保存');
  await expect(page.getByRole('alert')).toContainText(
    '先に別の職員を管理者にしてください',
  );
});

test('a deactivation can be found in the audit log', async ({page, server}) => {
  await server.createStaff('helpDesk');
  await openBackoffice(page, server, {path: '/staff'});
  await clickLink(page, 'helpDesk');
  await page.getByLabel('ログインを許可する').uncheck();
  await clickButton(page, '保存');
  await expect(page.getByRole('row', {name: 'helpDesk'})).toContainText(
    '停止中',
  );

  await clickLink(page, '操作の記録');
  await expect(page.getByRole('row', {name: '職員の情報を変更'})).toContainText(
    'ログインの許可: いいえ',
  );
  await page.getByRole('searchbox').fill('該当なし');
  await expect(page.getByText('条件に合うものはありません')).toBeVisible();
});
