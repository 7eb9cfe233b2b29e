import {grantPoints} from '../../support/records';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';

const SETTINGS_PAGES = {
  profile: /^プロフィール/,
  permissions: 'アクセスの許可',
  help: 'ヘルプ・お問い合わせ',
  licenses: 'ライセンス',
  deletion: 'アカウントの削除',
};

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
  await phone.pressButton(/画面の明るさ/);
  await auditScreen(phone, 'settings-theme');
});

test('an issued transfer code passes the audit', async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({walker, path: 'settings/transfer'});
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
