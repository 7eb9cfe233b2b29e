import {
  buildSpotInput,
  CONTENT_KINDS,
  createContentClient,
} from '../support/publishingRecords';
import {insertRow} from '../support/records';
import {
  clickButton,
  clickLink,
  fillFields,
  openBackoffice,
  visitBackoffice,
} from './support/backoffice';
import {expect, test} from './support/browserTest';

async function openEditPage(page, server, kind, overrides = {}) {
  const client = await createContentClient(server, kind);
  const record = await client.create(overrides);
  await openBackoffice(page, server, {
    role: 'editor',
    path: `/${kind}/${record.id}`,
  });
  return {client, record};
}

async function saveForm(page) {
  await clickButton(page, '保存');
  await expect(page.getByRole('searchbox')).toBeVisible();
}

test('saving an untouched form changes nothing but the version', async ({
  page,
  server,
}) => {
  await openBackoffice(page, server, {role: 'editor', path: '/notices'});
  for (const kind of Object.keys(CONTENT_KINDS)) {
    const client = await createContentClient(server, kind);
    const record = await client.create();
    await visitBackoffice(page, server, `/${kind}/${record.id}`);
    await saveForm(page);
    expect(await client.get(record)).toEqual({...record, version: 2});
  }
});

test("another editor's change is reported and not overwritten", async ({
  page,
  server,
}) => {
  const {client, record} = await openEditPage(page, server, 'notices');
  await fillFields(page, {本文: 'わたしの変更'});
  await client.update(record, {body: '同僚の変更'});
  await clickButton(page, '保存');
  await expect(page.getByRole('alert')).toContainText(
    'ほかの職員が変更しました',
  );
  await expect(page.getByLabel('本文')).toHaveValue('わたしの変更');
  await clickButton(page, '入力を破棄して最新の内容を読み込む');
  await expect(page.getByLabel('本文')).toHaveValue('同僚の変更');
});

test('leaving after a failed save asks first', async ({page, server}) => {
  await openEditPage(page, server, 'notices');
  await fillFields(page, {本文: '書きかけ'});
  await page.context().setOffline(true);
  await clickButton(page, '保存');
  await expect(page.getByRole('alert')).toContainText('サーバーに接続できない');
  const dismissal = page
    .waitForEvent('dialog')
    .then(dialog => dialog.dismiss());
  await clickLink(page, '学校');
  await dismissal;
  await expect(page.getByLabel('本文')).toHaveValue('書きかけ');
});

test('a schedule is entered and shown in Japan time', async ({
  page,
  server,
}) => {
  const {client, record} = await openEditPage(page, server, 'notices', {
    status: 'draft',
  });
  await page.getByRole('radio', {name: '日時を予約'}).check();
  await clickButton(page, '保存');
  await expect(page.getByLabel('公開日時')).toHaveAccessibleDescription(
    '入力してください',
  );
  await fillFields(page, {公開日時: '2026-11-01T08:30'});
  await saveForm(page);
  await expect(page.getByRole('row', {name: '予約中'})).toContainText(
    '2026/11/01 8:30',
  );
  expect((await client.get(record)).publishAt).toBe('2026-10-31T23:30:00.000Z');
});

test('an answered survey is duplicated to change its questions', async ({
  page,
  server,
  walker,
}) => {
  const surveys = await createContentClient(server, 'surveys');
  const survey = await surveys.create();
  await insertRow(server.db, 'surveyAnswers', {
    walkerId: walker.id,
    surveyId: survey.id,
    answers: '[0]',
    createdAt: survey.publishAt,
  });
  await openBackoffice(page, server, {
    role: 'editor',
    path: `/surveys/${survey.id}`,
  });
  await expect(page.getByLabel('質問文')).toBeDisabled();
  await clickLink(page, '複製して作成');
  await fillFields(page, {質問文: '週に何日歩きますか'});
  await saveForm(page);
  await expect(page.getByRole('row', {name: '下書き'})).toContainText(
    survey.title,
  );
});

test('removing a spot keeps the others', async ({page, server}) => {
  const spots = ['神社', '図書館', '駅'].map((name, index) =>
    buildSpotInput(name, {lat: 35 + index / 100}),
  );
  const {client, record} = await openEditPage(page, server, 'events', {
    isRally: true,
    spots,
  });
  await clickButton(page, '駅');
  await clickButton(page, 'スポット1を削除');
  await expect(page.getByRole('button', {name: 'ピン2 駅'})).toBeVisible();
  await saveForm(page);
  expect((await client.get(record)).spots).toEqual(record.spots.slice(1));
});

test('deleting asks for confirmation', async ({page, server}) => {
  await openEditPage(page, server, 'notices');
  await clickButton(page, '削除');
  await clickButton(
    page.getByRole('dialog', {name: '「開始のお知らせ」を削除しますか？'}),
    '削除',
  );
  await expect(page.getByText('まだお知らせはありません')).toBeVisible();
});

test('a list that failed to load can be retried', async ({page, server}) => {
  await page.route('**/v1/staff/schools?*', route => route.abort());
  await openBackoffice(page, server, {role: 'editor', path: '/schools'});
  const listError = page.getByRole('alert').filter({hasText: 'もう一度試す'});
  await expect(listError).toContainText('サーバーに接続できない');
  await page.unrouteAll();
  await clickButton(listError, 'もう一度試す');
  await expect(page.getByText('まだ学校がありません')).toBeVisible();
});

test('lists and settings fit a narrow window', async ({page, server}) => {
  await (await createContentClient(server, 'rewards')).create();
  await openBackoffice(page, server, {path: '/rewards'});
  const textsByPath = {
    '/rewards': '新米',
    '/staff': '最終ログイン',
    '/auditLog': '状態: 公開中',
    '/settings': '第1版',
  };
  for (const [path, text] of Object.entries(textsByPath)) {
    await visitBackoffice(page, server, path);
    await expect(page.getByText(text)).toBeVisible();
    await page.setViewportSize({width: 320, height: 640});
    await expect
      .poll(() => page.evaluate(() => document.documentElement.scrollWidth))
      .toBe(320);
  }
});

test("a narrow list shows a row's last column without scrolling sideways", async ({
  page,
  server,
}) => {
  await (await createContentClient(server, 'rewards')).create();
  await openBackoffice(page, server, {path: '/rewards'});
  await page.setViewportSize({width: 320, height: 1200});
  await expect(
    page.getByRole('row', {name: '新米'}).getByRole('cell').last(),
  ).toBeInViewport({ratio: 1});
});
