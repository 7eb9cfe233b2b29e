import {findSignInCode} from '../../dev/server/outbox';
import {claimPrize, createClosedReward} from '../support/drawRecords';
import {buildNationalList} from '../support/importFiles';
import {endFiscalYear, savePlan} from '../support/settlementRecords';
import {createStaffWithPassword, STAFF_PASSWORD} from '../support/staffRecords';
import {openBackoffice, visitBackoffice} from './support/backoffice';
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

test.describe('an empty installation', () => {
  test.use({hasCity: false});

  test('gets its settings, schools and budget by keyboard alone', async ({
    page,
    server,
  }) => {
    await openBackoffice(page, server);
    await typeInto(page, '自治体名', 'テスト市');
    await typeInto(page, '担当部署', '健康推進課');
    await activateControl(page, 'button', '次へ');
    await typeInto(page, '名前', '北区');
    await activateControl(page, 'button', '次へ');
    await typeInto(page, '利用規約（日本語）', '規約');
    await typeInto(page, 'プライバシーポリシー（日本語）', '方針');
    await activateControl(page, 'button', '次へ');
    await activateControl(page, 'button', '設定を完了する');

    await activateControl(page, 'link', '「精算」を開く');
    await activateControl(page, 'link', '予算と目標');
    await typeInto(page, '予算（円）', '500000\n');
    await activateControl(page, 'link', '学校の一覧を開く');
    await activateControl(page, 'link', '学校を取り込む');
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      activateControl(page, 'button', 'ファイルを選ぶ'),
    ]);
    await fileChooser.setFiles({
      name: '学校.csv',
      buffer: buildNationalList(),
      mimeType: '',
    });
    await activateControl(page, 'button', '選んだ2件を取り込む');
    await expect(page.getByText('取り込みが完了しました')).toBeVisible();

    await activateControl(page, 'link', '精算', 'Shift+Tab');
    await expect(page.getByText('予算：500,000円')).toBeVisible();
    await expect(page.getByRole('link', {name: '桜台小学校'})).toBeVisible();
  });
});

test('an administrator runs a draw and dispatches its prize by keyboard alone', async ({
  page,
  server,
}) => {
  const {reward, walkers} = await createClosedReward(server, [1]);
  await openBackoffice(page, server);
  await activateControl(page, 'link', '抽選を見る');
  await activateControl(page, 'link', reward.title);
  await activateControl(page, 'button', '抽選を実行');
  await activateControl(page, 'button', '実行する');
  await expect(page.getByText('発送の状況を見る')).toBeVisible();

  await claimPrize(walkers[0], reward);
  await activateControl(page, 'link', 'ダッシュボード', 'Shift+Tab');
  await activateControl(page, 'link', '賞品を見る');
  await activateControl(page, 'button', 'お届け先を表示');
  await typeInto(page, '配送業者', '1234\n');
  await expect(page.getByRole('cell', {name: /^発送済み/})).toBeVisible();
});

test('the help desk finds a walker and adjusts points by keyboard alone', async ({
  page,
  server,
  walker,
}) => {
  await openBackoffice(page, server, {role: 'helpDesk', path: '/walkers'});
  await typeInto(page, '連絡先', 'さんぽ\n');
  await activateControl(page, 'link', 'さんぽ');
  await activateControl(page, 'button', 'ポイントを調整');
  await typeInto(page, '増減するポイント', '30');
  await typeInto(page, '理由', '受付もれ\n');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await walker.api.points.getSummary()).toMatchObject({balance: 30});
});

test('an administrator approves a settlement by keyboard alone', async ({
  page,
  server,
}) => {
  await savePlan(server);
  await endFiscalYear(server);
  await openBackoffice(page, server, {path: '/settlements'});
  await expect(page.getByText('ポイントの照合はまだ')).toBeVisible();
  await activateControl(page, 'button', '精算を承認');
  await activateControl(page, 'button', '承認して確定する');
  await expect(page.getByText('承認済みです')).toBeVisible();
});
