import {grantTickets} from '../support/givingRecords';
import {createImage} from '../support/publishingRecords';
import {grantPoints} from '../support/records';
import {buildFix, getBalance} from '../support/walkRecords';
import {
  clickButton,
  expectNoWcagViolations,
  fillFields,
  openBackoffice,
} from './support/backoffice';
import {expect, test as browserTest} from './support/browserTest';
import {
  openDonationConfirmation,
  openEntryConfirmation,
} from './support/giving';
import {createPhone} from './support/phone';

// `page` is the back office, so the phone needs a browser context of its own.
const test = browserTest.extend({
  phone: async ({openIsolatedPage, server}, provide) =>
    provide(createPhone(await openIsolatedPage(), server)),
});

const MAP_CENTER = {lat: 35, lng: 139};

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
  await fillFields(page.getByRole('dialog'), {
    緯度: String(MAP_CENTER.lat),
    経度: String(MAP_CENTER.lng),
  });
  await clickButton(page, '移動');
}

function getOnlyRow(server, table) {
  return server.db.selectFrom(table).selectAll().executeTakeFirstOrThrow();
}

test('a notice is published with an image, and read', async ({
  page,
  server,
  phone,
  walker,
}) => {
  await openCreatePage(page, server, 'notices');
  await fillFields(page, {本文: '11月は歩こう月間です。'});
  await uploadImage(page);
  await publishForm(page, '歩こう月間');
  expect((await getOnlyRow(server, 'notices')).imageId).not.toBeNull();

  await phone.launch({walker});
  await phone.pressButton('お知らせ（未読1件）');
  await phone
    .getButton(/歩こう月間/)
    .last()
    .click();
  await expect(
    phone.page.getByRole('heading', {name: '歩こう月間'}),
  ).toBeVisible();
});

test('an event is published with a code and a place, and joined', async ({
  page,
  server,
  phone,
  walker,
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
  await expectNoWcagViolations(page);
  await publishForm(page, '秋のウォーク');
  expect(await getOnlyRow(server, 'events')).toMatchObject({
    startsAt: new Date('2026-10-14T00:00:00Z'),
    joinCode: 'AKI26',
    lat: 35,
    lng: 139,
    points: 50,
  });

  await phone.launch({walker, position: buildFix(MAP_CENTER)});
  await phone.pressButton(/秋のウォーク/);
  await phone.pressButton('チェックイン');
  await expect(phone.getText('+50 ポイント')).toBeVisible();
});

test("a rally's spot is dragged on the map, and stamped there", async ({
  page,
  server,
  phone,
  walker,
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
  await expectNoWcagViolations(page);
  await publishForm(page, '名所ラリー');
  const spot = await getOnlyRow(server, 'rallySpots');
  expect(spot.lat).toBeGreaterThan(35.001);
  expect(spot.lng).toBeLessThan(138.999);

  await phone.launch({
    walker,
    path: `events/${spot.eventId}`,
    position: buildFix(spot),
  });
  await phone.pressButton('スタンプを押す');
  await expect(phone.getText('+1 ポイント')).toBeVisible();
});

test('a course is drawn with the keyboard, and walked', async ({
  page,
  server,
  phone,
  walker,
}) => {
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

  await phone.launch({walker, path: 'walk', position: buildFix(MAP_CENTER)});
  await phone.pressButton(/駅前さんぽ/);
  await phone.pressButton('歩きはじめる');
  await expect(phone.getText('+30 ポイント')).toBeVisible();
});

test('a virtual course is published with a milestone picture, and completed', async ({
  page,
  server,
  phone,
  walker,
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

  await phone.launch({walker, path: 'walk'});
  await phone.openTab('バーチャル');
  await phone.pressButton(/街道の旅/);
  await phone.pressButton('このコースに参加する');
  await phone.pressButton('参加する');
  await expect(phone.page.getByTestId('virtual-progress')).toBeVisible();
  await phone.setSteps(14_000);
  await expect(phone.getText('ゴールしました')).toBeVisible();
  expect(await getBalance(walker)).toBe(20 + 30);
});

test('a survey is built question by question, and answered', async ({
  page,
  server,
  phone,
  walker,
}) => {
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

  await phone.launch({walker});
  await phone.pressButton(/歩く習慣/);
  await phone.page.getByRole('radio', {name: '夕方'}).click();
  await phone.pressButton('回答を送る');
  await expect(phone.getText('+20 ポイント')).toBeVisible();
});

test('a reward is published, and entered', async ({
  page,
  server,
  phone,
  walker,
}) => {
  await openCreatePage(page, server, 'rewards');
  await fillFields(page, {
    説明: '市内産です',
    抽選日時: '2026-12-01T12:00',
    当選人数: '3',
  });
  await publishForm(page, '新米5kg');

  await grantTickets(server, walker, 1);
  await phone.launch({walker, path: 'rewards'});
  await phone.pressButton(/新米5kg/);
  await openEntryConfirmation(phone, 1);
  await phone.pressButton('応募する');
  await expect(phone.getText('応募券1枚で応募しました')).toBeVisible();
});

test('a school is added, and donated to', async ({
  page,
  server,
  phone,
  walker,
}) => {
  await openCreatePage(page, server, 'schools');
  await fillFields(page, {学校名: '桜台小学校'});
  await page.getByLabel('地区').selectOption('南区');
  await saveForm(page, '桜台小学校');

  await grantPoints(server, walker.id, 100);
  await phone.launch({walker, path: 'give'});
  await openDonationConfirmation(phone, 100);
  await phone.pressButton('寄付する');
  await expect(phone.page.getByTestId('tickets-issued')).toHaveText('1 枚');
});

test('a company is added, and joined with its code', async ({
  page,
  server,
  phone,
  walker,
}) => {
  await openCreatePage(page, server, 'companies');
  await fillFields(page, {企業名: 'みどり製作所'});
  await saveForm(page, 'みどり製作所');
  const {joinCode} = await getOnlyRow(server, 'groups');
  await expect(page.getByRole('cell', {name: joinCode})).toBeVisible();

  await phone.launch({walker, path: `groups/join/${joinCode}`});
  await phone.pressButton('参加する');
  await expect
    .poll(() => walker.api.groups.listGroups())
    .toMatchObject({groups: [{name: 'みどり製作所'}]});
});
