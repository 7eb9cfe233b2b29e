import {findSignInCode} from '../../dev/server/outbox';
import {createStaffWithPassword, STAFF_PASSWORD} from '../support/staffRecords';
import {visitBackoffice} from './support/backoffice';
import {expect, test} from './support/browserTest';

const MAX_TAB_PRESSES = 80;

async function tabTo(target, key = 'Tab') {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await target.evaluate(element => element.matches(':focus'))) {
      return;
    }
    await target.page().keyboard.press(key);
  }
  throw new Error(`${MAX_TAB_PRESSES} ${key} presses did not focus ${target}`);
}

async function typeInto(page, label, text) {
  await tabTo(page.getByLabel(new RegExp(`^${label}`)));
  await page.keyboard.type(text);
}

async function activateControl(page, role, name, key = 'Tab') {
  await tabTo(page.getByRole(role, {name, exact: true}), key);
  await page.keyboard.press('Enter');
}

async function publishForm(page, title) {
  await tabTo(page.getByRole('radio', {name: '下書き'}));
  await page.keyboard.press('ArrowUp');
  await activateControl(page, 'button', '保存');
  await expect(page.getByRole('row', {name: title})).toContainText('公開中');
}

test('an editor signs in, publishes a notice and places a checkpoint by keyboard alone', async ({
  page,
  server,
}) => {
  const {email} = await createStaffWithPassword(server, 'editor');
  await visitBackoffice(page, server);
  await typeInto(page, 'メールアドレス', email);
  await typeInto(page, 'パスワード', `${STAFF_PASSWORD}\n`);
  await expect(page.getByLabel('確認コード')).toBeFocused();
  await page.keyboard.type(
    `${findSignInCode(server.outbox.messages, email)}\n`,
  );

  await activateControl(page, 'link', 'お知らせ', 'Shift+Tab');
  await activateControl(page, 'link', 'お知らせを作成');
  await typeInto(page, 'タイトル', '歩こう月間');
  await typeInto(page, '本文', '11月は歩こう月間です。');
  await publishForm(page, '歩こう月間');

  await activateControl(page, 'link', 'ウォーキングコース', 'Shift+Tab');
  await activateControl(page, 'link', 'コースを作成');
  await typeInto(page, 'タイトル', '駅前さんぽ');
  await activateControl(page, 'button', '座標を指定して移動');
  await typeInto(page, '緯度', '35');
  await typeInto(page, '経度', '139\n');
  await activateControl(page, 'button', '地図の中心に置く');
  await typeInto(page, '名前', '駅前広場');
  await typeInto(page, '距離', '1200');
  await publishForm(page, '駅前さんぽ');

  const course = await server.db
    .selectFrom('courses')
    .select('checkpoints')
    .executeTakeFirstOrThrow();
  expect(course.checkpoints).toMatchObject([
    {name: '駅前広場', lat: 35, lng: 139},
  ]);
});
