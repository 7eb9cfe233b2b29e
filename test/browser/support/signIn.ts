import {findSignInCode} from '../../../dev/server/outbox';
import {expect} from './browserTest';

export async function requestCode(phone, contact) {
  await phone.pressButton('はじめる・ログイン');
  await phone.fillField('メールアドレス', contact);
  await phone.pressButton('確認コードを送る');
}

export async function signInThroughScreens(phone, server, contact) {
  await requestCode(phone, contact);
  await expect(phone.getText('6けたの数字を入力')).toBeVisible();
  await phone.fillField(
    '確認コード',
    findSignInCode(server.outbox.messages, contact),
  );
}

export async function fillProfile(phone) {
  await phone.fillField('ニックネーム', 'あさつゆ');
  await phone.fillField('生まれた年', '１９５４');
  await phone.fillField('身長', '162,5');
  await phone.page.getByRole('radio', {name: '市内に住んでいる'}).click();
  await phone.page.getByRole('radio', {name: '南区'}).click();
}

export async function completeRegistration(phone) {
  await fillProfile(phone);
  await phone.pressButton('次へ');
  await phone.pressButton('同意して登録する');
}

export async function answerPermissionPrompts(phone) {
  await phone.pressButton('同意して設定に進む');
  await phone.pressButton('位置情報の設定に進む');
  await phone.pressButton('通知の設定に進む');
}
