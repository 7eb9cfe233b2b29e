import {
  BYTES_PER_MB,
  MAX_IMPORT_FILE_MB,
} from '@michikusa/core/contract/staff/imports';
import {
  buildArchive,
  buildKml,
  buildNationalList,
  buildPlacemark,
  buildPosition,
  buildTextFile,
  buildWorkbook,
  encodeShiftJis,
} from '../support/importFiles';
import {insertEmptyRally, listTableRows} from '../support/importRecords';
import {insertSchool} from '../support/records';
import {
  clickButton,
  clickLink,
  expectNoWcagViolations,
  openBackoffice,
} from './support/backoffice';
import {expect, test} from './support/browserTest';

function openAsEditor(page, server, path) {
  return openBackoffice(page, server, {role: 'editor', path});
}

function chooseFile(page, name, buffer) {
  return page
    .locator('input[type=file]')
    .setInputFiles({name, buffer, mimeType: ''});
}

test('the selected schools of a Shift_JIS national list join the school list', async ({
  page,
  server,
}) => {
  await openAsEditor(page, server, '/schools');
  await clickLink(page, '学校を取り込む');
  await chooseFile(
    page,
    '学校コード.csv',
    encodeShiftJis(buildNationalList().toString()),
  );
  await page.getByRole('checkbox', {name: 'テスト市立ひびき学園'}).uncheck();
  await expectNoWcagViolations(page);

  await clickButton(page, '選んだ1件を取り込む');
  await clickLink(page, '学校の一覧を開く');

  await expect(
    page.getByRole('row', {name: 'テスト市立桜台小学校'}),
  ).toContainText('北区');
  await expect(page.getByRole('row', {name: 'ひびき学園'})).toBeHidden();
});

test('skipped rows show their row number and reason', async ({
  page,
  server,
}) => {
  await openAsEditor(page, server, '/imports/schools');
  await chooseFile(page, '学校コード.csv', buildNationalList());

  await page.getByRole('tab', {name: '対象外（5）'}).click();
  await clickButton(page, '廃校・休校（1）');

  await expect(page.getByRole('cell')).toHaveText([
    '5',
    'テスト市立谷戸小学校',
    '廃校・休校',
  ]);
});

test('an outdated preview is refused and can be loaded again', async ({
  page,
  server,
}) => {
  await openAsEditor(page, server, '/imports/schools');
  await chooseFile(
    page,
    '学校.csv',
    buildTextFile('学校名,住所', '桜台小学校,南区桜台1'),
  );
  const row = page.getByRole('row', {name: '桜台小学校'});
  await expect(row).toContainText('追加');
  await insertSchool(server.db);

  await clickButton(page, '選んだ1件を取り込む');
  await expect(page.getByRole('alert')).toContainText('保存していません');
  await page.getByRole('alert').getByRole('button').click();

  await expect(row).toContainText('地区：北区 → 南区');
});

test('spots found by a search in a workbook go into the chosen rally', async ({
  page,
  server,
}) => {
  await insertEmptyRally(server.db);
  const rally = await insertEmptyRally(server.db, {
    title: '神社めぐり',
    startsAt: '2026-09-01T00:00:00+09:00',
  });
  const parks = Array.from({length: 30}, (_value, index) => [
    `第${index + 1}公園`,
    35.5,
    139.5,
  ]);
  await openAsEditor(page, server, '/imports/spots');
  await page.getByRole('combobox', {name: '取り込み先'}).click();
  await page.getByRole('option', {name: '神社めぐり'}).click();
  await chooseFile(
    page,
    '名所.xlsx',
    buildWorkbook({
      一覧: [['名称', '緯度', '経度'], ...parks, ['八幡神社', 35.4, 139.6]],
    }),
  );

  await page.getByRole('checkbox', {name: 'すべて選ぶ'}).uncheck();
  await page.getByRole('searchbox', {name: '名称で探す'}).fill('神社');
  await page.getByRole('checkbox', {name: 'すべて選ぶ'}).check();
  await clickButton(page, '選んだ1件を取り込む');
  await clickLink(page, 'スタンプラリーを開く');

  await expect(
    page.getByRole('application').getByRole('button', {name: '八幡神社'}),
  ).toBeVisible();
  expect(await listTableRows(server.db, 'rallySpots')).toMatchObject([
    {eventId: rally.id},
  ]);
});

test('without a rally, the spots tab leads to a new rally', async ({
  page,
  server,
}) => {
  await openAsEditor(page, server, '/imports/spots');

  await clickLink(page, 'スタンプラリーを作る');

  await expect(page.getByLabel(/^スタンプラリー/)).toBeChecked();
});

test('a KMZ becomes a draft that the course editor publishes', async ({
  page,
  server,
}) => {
  const kml = buildKml(
    '川沿いコース',
    buildPlacemark('コース', buildPosition(0), buildPosition(1000)),
    buildPlacemark('めがね橋', buildPosition(400, 20)),
  );
  await openAsEditor(page, server, '/imports/courses');
  await chooseFile(page, '川沿い.kmz', buildArchive({'doc.kml': kml}));
  await clickButton(page, '地図で見る');
  await expect(page.getByRole('img', {name: 'めがね橋'})).toBeVisible();
  await expectNoWcagViolations(page);
  await clickButton(page, '閉じる');

  await clickButton(page, '選んだ1件を取り込む');
  await clickLink(page, '川沿いコース');
  await page.getByRole('radio', {name: '公開する'}).check();
  await clickButton(page, '保存');

  await expect(page.getByRole('row', {name: '川沿いコース'})).toContainText(
    '公開中',
  );
});

test('a malformed file is refused with the row to correct', async ({
  page,
  server,
}) => {
  await openAsEditor(page, server, '/imports/schools');

  await chooseFile(page, '学校.csv', buildTextFile('学校名', '"桜台小学校'));

  await expect(page.getByRole('alert')).toContainText(
    '2行目に、閉じていない引用符',
  );
});

test('an oversized file is refused with the limit', async ({page, server}) => {
  const maxMb = MAX_IMPORT_FILE_MB.courses;
  await openAsEditor(page, server, '/imports/courses');

  await chooseFile(page, '記録.gpx', Buffer.alloc(maxMb * BYTES_PER_MB + 1));

  await expect(page.getByRole('alert')).toContainText(`上限の${maxMb} MB`);
});
