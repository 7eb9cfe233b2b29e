import {createImage} from '../support/publishingRecords';
import {
  clickButton,
  expectNoWcagViolations,
  fillFields,
  openBackoffice,
} from './support/backoffice';
import {expect, test} from './support/browserTest';

const EVENT_PERIOD = {
  開始日時: '2026-10-14T09:00',
  終了日時: '2026-10-31T17:00',
};

function openCreatePage(page, server, resource) {
  return openBackoffice(page, server, {
    role: 'editor',
    path: `/${resource}/create`,
  });
}

async function saveForm(page, title) {
  await expectNoWcagViolations(page);
  await clickButton(page, '保存');
  await expect(page.getByRole('row', {name: title})).toBeVisible();
}

async function publishForm(page, title) {
  await fillFields(page, {タイトル: title});
  await page.getByRole('radio', {name: '公開する'}).check();
  await saveForm(page, title);
  await expect(page.getByRole('row', {name: title})).toContainText('公開中');
}

async function uploadImage(scope) {
  const buffer = await createImage().png().toBuffer();
  await scope
    .locator('input[type=file]')
    .setInputFiles({name: '写真.png', mimeType: 'image/png', buffer});
  await expect(scope.getByRole('img', {name: '選んだ画像'})).toBeVisible();
}

async function centerMap(page) {
  await clickButton(page, '座標を指定して移動');
  await fillFields(page.getByRole('dialog'), {緯度: '35', 経度: '139'});
  await clickButton(page, '移動');
}

function getOnlyRow(server, table) {
  return server.db.selectFrom(table).selectAll().executeTakeFirstOrThrow();
}

test('a notice is published with an image', async ({page, server}) => {
  await openCreatePage(page, server, 'notices');
  await fillFields(page, {本文: '11月は歩こう月間です。'});
  await uploadImage(page);
  await publishForm(page, '歩こう月間');
  expect((await getOnlyRow(server, 'notices')).imageId).not.toBeNull();
});

test('an event is published with Japan times, a code and a place', async ({
  page,
  server,
}) => {
  await openCreatePage(page, server, 'events');
  await fillFields(page, {
    本文: '公園に集合',
    ...EVENT_PERIOD,
    参加ポイント: '５０',
    会場で配るコード: 'aki-26',
  });
  await page.getByLabel('会場の位置でチェックイン').check();
  await centerMap(page);
  await clickButton(page, '地図の中心に置く');
  await publishForm(page, '秋のウォーク');
  expect(await getOnlyRow(server, 'events')).toMatchObject({
    startsAt: new Date('2026-10-14T00:00:00Z'),
    joinCode: 'AKI26',
    lat: 35,
    lng: 139,
    points: 50,
  });
});

test("a rally's spot is placed and dragged on the map", async ({
  page,
  server,
}) => {
  await openCreatePage(page, server, 'events');
  await fillFields(page, {本文: '名所を巡ります', ...EVENT_PERIOD});
  await page.getByLabel('スタンプラリーにする').check();
  await centerMap(page);
  const map = page.getByRole('application');
  await map.click();
  await page
    .getByRole('button', {name: 'ピン1'})
    .dragTo(map, {targetPosition: {x: 60, y: 60}, steps: 5});
  await fillFields(page, {名前: '大けやき'});
  await publishForm(page, '名所ラリー');
  const spot = await getOnlyRow(server, 'rallySpots');
  expect(spot.lat).toBeGreaterThan(35.001);
  expect(spot.lng).toBeLessThan(138.999);
});

test('a course is drawn with the keyboard', async ({page, server}) => {
  await openCreatePage(page, server, 'courses');
  await centerMap(page);
  const placeButton = page.getByRole('button', {name: '地図の中心に置く'});
  await placeButton.press('Enter');
  await fillFields(page, {名前: '駅前広場'});
  await page.getByRole('radio', {name: 'ルートを描く'}).press('Space');
  await placeButton.press('Enter');
  await placeButton.press('Enter');
  await page.getByRole('button', {name: 'ルートの点2'}).focus();
  for (let count = 0; count < 10; count++) {
    await page.keyboard.press('ArrowUp');
  }
  // 50 pixels at zoom 16 and latitude 35.
  await expect(page.getByLabel('距離')).toHaveValue('98');
  await publishForm(page, '駅前さんぽ');
});

test('a virtual course is published with a milestone picture', async ({
  page,
  server,
}) => {
  await openCreatePage(page, server, 'virtualCourses');
  await fillFields(page, {距離: '10,000'});
  await clickButton(page, '見どころを追加');
  const milestone = page.getByRole('group', {name: '見どころ1'});
  await fillFields(milestone, {名前: '峠の茶屋', スタートからの距離: '3000'});
  await uploadImage(milestone);
  await publishForm(page, '街道の旅');
  expect((await getOnlyRow(server, 'courses')).milestones).toMatchObject([
    {atM: 3000, imageId: expect.any(String)},
  ]);
});

test('a survey is built question by question', async ({page, server}) => {
  await openCreatePage(page, server, 'surveys');
  await fillFields(page, {回答の締切: '2026-11-30T17:00', 質問文: 'ご意見'});
  await page.getByLabel('回答の形式').selectOption('自由記述');
  await page.getByLabel('回答を必須にする').uncheck();
  await clickButton(page, '質問を追加');
  await fillFields(page.getByRole('group', {name: '質問2'}), {
    質問文: '歩く時間帯',
    選択肢: '早朝\n\n夕方\n',
  });
  await clickButton(page, '質問2を上へ');
  await publishForm(page, '歩く習慣');
  expect((await getOnlyRow(server, 'surveys')).questions).toEqual([
    {
      type: 'singleChoice',
      prompt: '歩く時間帯',
      isRequired: true,
      options: ['早朝', '夕方'],
    },
    {type: 'text', prompt: 'ご意見', isRequired: false},
  ]);
});

test('a reward is published', async ({page, server}) => {
  await openCreatePage(page, server, 'rewards');
  await fillFields(page, {
    説明: '市内産です',
    抽選日時: '2026-12-01T12:00',
    当選人数: '3',
  });
  await publishForm(page, '新米5kg');
});

test('a school is added', async ({page, server}) => {
  await openCreatePage(page, server, 'schools');
  await fillFields(page, {学校名: '青葉小学校'});
  await page.getByLabel('地区').selectOption('南区');
  await saveForm(page, '青葉小学校');
});

test('a company is added with a join code', async ({page, server}) => {
  await openCreatePage(page, server, 'companies');
  await fillFields(page, {企業名: 'みどり製作所'});
  await saveForm(page, 'みどり製作所');
  const {joinCode} = await getOnlyRow(server, 'groups');
  await expect(page.getByRole('cell', {name: joinCode})).toBeVisible();
});
