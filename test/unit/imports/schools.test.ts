import {expect, test} from 'vitest';
import {parseSchools} from '../../../server/src/modules/imports/schools/parseSchools';
import {findWard} from '../../../server/src/modules/imports/schools/placeNames';
import {buildNationalList, buildTextFile} from '../../support/importFiles';

/** Returns the type of the one row's school, or the reason that it was skipped. */
async function classifyRow(header, row, cityName = undefined) {
  const {rows, skippedRows} = await parseSchools(
    buildTextFile(header, row),
    cityName,
  );
  return rows[0]?.record.type ?? skippedRows[0].reason;
}

test('accepts every open elementary and special-needs school without a city', async () => {
  const {rows} = await parseSchools(buildNationalList());
  expect(rows.map(row => row.rowNumber)).toEqual([3, 4, 7, 8, 9]);
});

test("filters the national list to the city's own schools", async () => {
  const {rows, skippedRows} = await parseSchools(
    buildNationalList(),
    'テスト市',
  );
  expect(rows.map(row => row.record)).toMatchObject([
    {code: 'B114299000011', type: 'elementary', ward: '北区'},
    {code: 'E114299000012', type: 'special', ward: '南区'},
  ]);
  expect(skippedRows.map(row => row.reason)).toEqual([
    'closed',
    'otherKind',
    'notCityRun',
    'notCityRun',
    'otherCity',
  ]);
});

test('reads prefixed headers and an address split over columns', async () => {
  const header = [
    '学校名',
    '本校学校名',
    '学校名カナ表記',
    '学校所在地（市区町村）',
    '学校所在地（町字）',
    '学校所在地（番地以下）',
  ];
  const {rows} = await parseSchools(
    buildTextFile(
      header.map(name => `教育機関_${name}`).join(),
      '桜台小学校谷戸分校,桜台小学校,ｻｸﾗﾀﾞｲ,テスト市北区,谷戸,1-2',
    ),
  );
  expect(rows[0].record).toEqual({
    code: null,
    name: '桜台小学校谷戸分校',
    nameKana: 'サクラダイ',
    type: 'elementary',
    ward: '北区',
    address: 'テスト市北区谷戸1-2',
  });
});

test.each([
  ['B114299000011,C1,桜台学園', 'elementary'],
  ['ｂ１１４２９９００００１１,C1,桜台学園', 'elementary'],
  ['A114299000011,B1,桜台小学校附属園', 'otherKind'],
  ['12,C1,桜台小学校', 'elementary'],
  [',B1,桜台中学校', 'otherKind'],
  [',,桜台小', 'elementary'],
  [',,市立盲学校', 'special'],
  [',,みなと養護学校', 'special'],
  [',小学校,桜台', 'elementary'],
  [',,桜台小学校放課後児童クラブ', 'otherKind'],
  [',,ひまわり教室（桜台小学校内）', 'otherKind'],
])('classifies code, type and name %s as %s', async (row, expected) => {
  expect(await classifyRow('学校コード,学校種,学校名', row)).toBe(expected);
});

test.each([
  ['島小学校\u3000（休校中）,,,', 'closed'],
  ['旧島小学校,,,', 'closed'],
  ['島小学校,9,,', 'closed'],
  ['島小学校,1,2024/3/31,', 'closed'],
  ['島小学校,1,,令和5年4月から休校', 'closed'],
  ['島小学校,2,-,土日は休校', 'elementary'],
])('treats %s as %s', async (row, expected) => {
  expect(await classifyRow('名称,本分校,廃止年月日,備考', row)).toBe(expected);
});

test.each([
  ['桜台小学校,北区桜台1,', 'テスト市', 'elementary'],
  ['桜台小学校,今市町1,', 'テスト市', 'elementary'],
  ['市立桜台小学校,,', 'テスト市', 'elementary'],
  ['テスト市立臨海小学校,千葉県隣野市浜1,', 'テスト市', 'elementary'],
  ['桜台小学校,山口県大島郡テスト町1,', 'テスト町', 'elementary'],
  ['桜台小学校,神奈川県茅ケ崎市1,', '茅ヶ崎市', 'elementary'],
  ['桜台小学校,隣野市桜台1,', 'テスト市', 'otherCity'],
  ['桜台小学校,大阪府東大阪市1,', '大阪市', 'otherCity'],
  ['桜台小学校,大阪府大阪市港区1,', '港区', 'otherCity'],
  ['テスト大学教育学部附属小学校,テスト市桜台1,', 'テスト市', 'notCityRun'],
  ['北海道テスト養護学校,北海道テスト市1,', 'テスト市', 'notCityRun'],
  ['みなと支援学校,テスト市1,神奈川県', 'テスト市', 'notCityRun'],
])('treats %s for %s as %s', async (row, cityName, expected) => {
  expect(await classifyRow('名称,住所,設置者', row, cityName)).toBe(expected);
});

const SAME_NAME_CITIES = buildTextFile(
  '名称,住所',
  '府中市立東小学校,東京都府中市1',
  '府中市立西小学校,広島県府中市1',
);

test('refuses a city name that two prefectures share', async () => {
  await expect(parseSchools(SAME_NAME_CITIES, '府中市')).rejects.toMatchObject({
    code: 'import_city_ambiguous',
    details: {candidates: '東京都府中市, 広島県府中市'},
  });
});

test('tells cities of one name apart by prefecture', async () => {
  const {rows} = await parseSchools(SAME_NAME_CITIES, '広島県府中市');
  expect(rows.map(row => row.record.name)).toEqual(['府中市立西小学校']);
});

test.each([
  ['神奈川県川崎市川崎区殿町１', '川崎区'],
  ['〒604-0000 京都府京都市中京区1', '中京区'],
  ['中原区井田1', '中原区'],
  ['東京都新宿区市谷1', '新宿区'],
  ['静岡県焼津市上泉1', null],
  ['テスト市中央地区1', null],
  ['テスト市桜台12街区', null],
  ['', null],
])('finds the ward of %s', (address, expectedWard) => {
  expect(findWard(address)).toBe(expectedWard);
});
