import {grantPoints} from '../../support/records';
import {CHECKPOINTS, insertCourse} from '../../support/walkRecords';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';
import {launchWalk, movePhone} from '../support/walks';

const SETTINGS_PAGES = {
  profile: /^プロフィール/,
  permissions: 'アクセスの許可',
  help: 'ヘルプ・お問い合わせ',
  licenses: 'ライセンス',
  deletion: 'アカウントの削除',
};

const QUERYING_PAGES = [
  {name: 'profile', path: 'settings/profile', text: 'ニックネーム'},
  {name: 'help', path: 'help', text: '健康推進課'},
  {name: 'share', path: 'share', text: '相手に届く文章'},
];

test('the Me tab and sharing pass the audit', async ({phone, server}) => {
  await phone.launch({
    walker: await server.createWalker({
      nickname: '川沿いをのんびり歩くおばあちゃんの会代表',
    }),
    path: 'me',
  });
  await expect(phone.getButton(/川沿い/)).toBeVisible();
  await auditScreen(phone, 'me');
  await phone.pressButton('アプリを紹介する');
  await expect(phone.getText('はじめて紹介すると')).toBeVisible();
  await auditScreen(phone, 'share');
});

test('Settings and its pages pass the audit', async ({
  phone,
  server,
  walker,
}) => {
  await server.db
    .updateTable('citySettings')
    .set({
      contactPhone: '000-000-0000',
      contactEmail: 'help@city.example',
      contactHours: '平日 8:30〜17:15',
    })
    .execute();
  await grantPoints(server, walker.id, 120);
  await phone.launch({walker, path: 'settings'});
  await expect(phone.getText(walker.contact)).toBeVisible();
  await auditScreen(phone, 'settings');
  for (const [name, buttonName] of Object.entries(SETTINGS_PAGES)) {
    await phone.pressButton(buttonName);
    await auditScreen(phone, `settings-${name}`);
    await phone.pressButton('戻る');
  }
  await phone.pressButton(/画面の色/);
  await auditScreen(phone, 'settings-theme');
});

test('an issued transfer code passes the audit', async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({walker, path: 'settings/transfer'});
  await expect(phone.getButton('コードを発行する')).toBeVisible();
  await auditScreen(phone, 'transfer-intro');
  await phone.pressButton('コードを発行する');
  await expect(page.getByTestId('transfer-code')).toBeVisible();
  await auditScreen(phone, 'transfer-issue');
});

test('a refused transfer code passes the audit', async ({phone, page}) => {
  await phone.launch();
  await phone.pressButton('引き継ぎコードを入力');
  await phone.fillField('引き継ぎコード', 'AAAA-AAAA-AAAA');
  await phone.pressButton('引き継ぐ');
  await expect(page.getByRole('alert')).toBeVisible();
  await auditScreen(phone, 'transfer-entry');
});

for (const {name, path, text} of QUERYING_PAGES) {
  test(`the ${name} page passes the audit in each query state`, async ({
    phone,
    walker,
  }) => {
    await phone.launch({walker, path});
    await auditQueryStates(phone, name, phone.getText(text));
  });
}

test('the sheets of Settings pass the audit', async ({phone, page, walker}) => {
  await phone.launch({walker, path: 'settings'});
  await phone.pressButton('データを書き出す');
  await auditScreen(phone, 'export-sheet');
  await phone.pressButton('閉じる');
  await phone.pressButton('アカウントの削除');
  await phone.pressButton('アカウントを削除する');
  await auditScreen(phone, 'deletion-sheet');
  await page.goto('/licenses');
  await phone.getButton(/MIT/).first().click();
  await auditScreen(phone, 'license-sheet');
  await page.goto('/settings/profile');
  await phone.fillField('ニックネーム', 'あさつゆ');
  await phone.pressButton('戻る');
  await auditScreen(phone, 'discard-sheet');
});

test('a sign-out that waits for unsent checkpoints passes the audit', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await launchWalk(phone, walker, await insertCourse(server.db));
  await phone.setState({network: 'offline'});
  await movePhone(phone, CHECKPOINTS[0]);
  await phone.openNotification('settings');
  await phone.pressButton('ログアウト');
  await expect(phone.getText('記録中のコースがあります')).toBeVisible();
  await phone.pressButton('ログアウトする');
  await expect(page.getByRole('alert')).toBeVisible();
  await auditScreen(phone, 'sign-out-failed');
});
