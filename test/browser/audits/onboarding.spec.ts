import {TEST_TODAY} from '../../fakes/manualClock';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';
import {fillProfile, signInThroughScreens} from '../support/signIn';

test('the sign-in screens pass the audit', async ({phone}) => {
  await phone.launch();
  await expect(phone.getText('テスト市')).toBeVisible();
  await auditScreen(phone, 'welcome');
  await phone.pressButton('はじめる・ログイン');
  await phone.fillField('メールアドレス', 'new@example.com');
  await auditScreen(phone, 'sign-in');
  await phone.pressButton('確認コードを送る');
  await phone.fillField('確認コード', '12');
  await auditScreen(phone, 'sign-in-code');
  await phone.pressButton('お困りのときは');
  await expect(phone.getText('健康推進課')).toBeVisible();
  await auditScreen(phone, 'sign-in-help');
});

test('the registration and permission screens pass the audit', async ({
  phone,
  server,
}) => {
  await phone.launch();
  await signInThroughScreens(phone, server, 'new@example.com');
  await fillProfile(phone);
  await auditScreen(phone, 'profile-setup');
  await phone.pressButton('次へ');
  await auditScreen(phone, 'consent');
  await phone.pressButton('同意して登録する');
  await expect(phone.getText('歩数を読み取ります')).toBeVisible();
  await auditScreen(phone, 'health-prompt');
  await phone.pressButton('同意して設定に進む');
  await auditScreen(phone, 'location-prompt');
  await phone.pressButton('位置情報の設定に進む');
  await auditScreen(phone, 'notification-prompt');
});

test('the profile form passes the audit with errors and in each query state', async ({
  phone,
  server,
}) => {
  await phone.launch();
  await signInThroughScreens(phone, server, 'new@example.com');
  await auditQueryStates(phone, 'profile-setup', phone.getText('ニックネーム'));
  await phone.fillField('生まれた年', '29');
  await phone.pressButton('次へ');
  await expect(phone.getText('赤い文字の項目')).toBeVisible();
  await auditScreen(phone, 'profile-invalid');
  await phone.pressButton('登録済みの方へ');
  await auditScreen(phone, 'account-switch');
});

test('a long legal text passes the audit', async ({phone, server}) => {
  await server.db
    .updateTable('legalTexts')
    .set({terms: '利用規約の本文です。\n'.repeat(60)})
    .execute();
  await phone.launch({path: 'legal/terms'});
  await expect(phone.getText('利用規約の本文')).toBeVisible();
  await auditScreen(phone, 'legal-text');
  await auditQueryStates(phone, 'legal-text', phone.getText('利用規約の本文'));
});

test('the tablet screen passes the audit', async ({phone}) => {
  await phone.launch({deviceClass: 'tablet'});
  await expect(phone.getText('タブレットには対応していません')).toBeVisible();
  await auditScreen(phone, 'tablet');
});

test('the update screen passes the audit', async ({phone, server}) => {
  await server.db
    .updateTable('citySettings')
    .set({
      minimumAppVersion: '99.0.0',
      appStoreUrl: 'https://store.example/app',
    })
    .execute();
  await phone.launch();
  await expect(phone.getButton('ストアを開く')).toBeVisible();
  await auditScreen(phone, 'update');
});

test('Home passes the audit', async ({phone, walker}) => {
  await walker.api.steps.syncSteps({
    body: {days: [{date: TEST_TODAY, steps: 5200}]},
  });
  await phone.launch({walker});
  await expect(phone.getText('あと2,800歩')).toBeVisible();
  await auditScreen(phone, 'home');
});

test('Home passes the audit when it cannot load', async ({phone, walker}) => {
  await phone.launch({walker, network: 'offline'});
  await expect(phone.getText('読み込めませんでした')).toBeVisible();
  await auditScreen(phone, 'home-failed');
});

test('200% text scales a title to its maximum of 150%, as on a phone', async ({
  phone,
}) => {
  await phone.launch({textSize: '200%'});
  await expect(phone.getText('いつもの散歩が')).toHaveCSS('font-size', '36px');
});
