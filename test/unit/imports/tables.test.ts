import fc from 'fast-check';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {parseSpots} from '../../../server/src/modules/imports/spots/parseSpots';
import {
  buildTextFile,
  buildWorkbook,
  encodeShiftJis,
} from '../../support/importFiles';

const HEADER = '名称,緯度,経度';
const ROW = '桜台公園,35.5,139.25';
const EXPECTED_SPOT = {
  name: '桜台公園',
  description: '',
  lat: 35.5,
  lng: 139.25,
};

async function readSpots(bytes) {
  const {rows} = await parseSpots(bytes);
  return rows.map(row => row.record);
}

test.each([
  ['UTF-8 with a byte-order mark', buildTextFile(`\ufeff${HEADER}`, ROW)],
  ['Shift_JIS', encodeShiftJis(`${HEADER}\r\n${ROW}`)],
  [
    "Excel's Unicode text",
    Buffer.from(`\ufeff${HEADER}\n${ROW}`.replaceAll(',', '\t'), 'utf16le'),
  ],
  [
    'tabs, with a tab inside a quoted cell',
    buildTextFile('名称\t緯度\t経度', '"\t桜台公園"\t35.5\t139.25'),
  ],
  [
    'semicolons under a title with commas',
    buildTextFile('公園, 緑地, 広場', '名称;緯度;経度', '桜台公園;35,5;139,25'),
  ],
  [
    'mixed line endings and blank rows',
    Buffer.from(`\r\n${HEADER}\r,,\n${ROW}\r\n\r\n`),
  ],
  ['a repeated header', buildTextFile(HEADER, ROW, HEADER)],
  [
    'a stray control character',
    buildTextFile(HEADER, '桜台\x03公園,35.5,139.25'),
  ],
  [
    'English headers',
    buildTextFile(
      '#property,Latitude,Longitude,Name',
      '1,35.5,139.25,桜台公園',
    ),
  ],
  [
    'other name columns first',
    buildTextFile(`市区町村名,場所名称,${HEADER}`, `テスト市,北地区,${ROW}`),
  ],
  [
    "a city's own headers",
    buildTextFile(
      '都道府県名,広場名,緯度（世界測地系）,経度（世界測地系）',
      `神奈川県,${ROW}`,
    ),
  ],
  ['swapped coordinates', buildTextFile(HEADER, '桜台公園,139.25,35.5')],
  [
    'full-width digits',
    buildTextFile(HEADER, '桜台公園,３５．５,１３９．２５'),
  ],
  [
    'degrees, minutes and seconds',
    buildTextFile(HEADER, '桜台公園,北緯35度30分0秒,139°15′00″E'),
  ],
  [
    'both coordinates in one cell',
    buildTextFile('名称,緯度・経度', '桜台公園,"35.5, 139.25"'),
  ],
  ['a WKT point', buildTextFile('WKT,名前', 'POINT (139.25 35.5),桜台公園')],
  [
    'a workbook with a cover sheet',
    buildWorkbook({
      表紙: [['公園一覧']],
      一覧: [HEADER.split(','), ['桜台公園', 35.5, 139.25]],
    }),
  ],
])('reads %s', async (_description, bytes) => {
  expect(await readSpots(bytes)).toEqual([EXPECTED_SPOT]);
});

test('reads the Windows extensions of Shift_JIS', async () => {
  const bytes = Buffer.concat([
    encodeShiftJis(`${HEADER}\n`),
    Buffer.from('fbfc8bb48740', 'hex'),
    Buffer.from(',35.5,139.25'),
  ]);
  expect(await readSpots(bytes)).toMatchObject([{name: '髙橋①'}]);
});

test.each([
  [',35.5,139.25', 'missingName'],
  [`${'長'.repeat(101)},35.5,139.25`, 'textTooLong'],
  ['石碑,,', 'missingPosition'],
  ['石碑,-,-', 'missingPosition'],
  ['石碑,0,0', 'missingPosition'],
  ['石碑,35.5.1,139.25', 'invalidPosition'],
  ['石碑,3.55,139.25', 'outsideJapan'],
])('skips row %s as %s', async (row, reason) => {
  const {skippedRows} = await parseSpots(buildTextFile(HEADER, row));
  expect(skippedRows).toMatchObject([{rowNumber: 2, reason}]);
});

test('numbers rows as a spreadsheet does', async () => {
  const {rows} = await parseSpots(
    buildTextFile('公園一覧', '', HEADER, '"桜台\n公園",35.5,139.25', '', ROW),
  );
  expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

test('reads every sheet that has a header, and names it', async () => {
  const sheet = [HEADER.split(','), ROW.split(',')];
  const {rows} = await parseSpots(buildWorkbook({北区: sheet, 南区: sheet}));
  expect(rows.map(row => row.sheetName)).toEqual(['北区', '南区']);
});

test('converts an HTML description to plain text', async () => {
  const bytes = buildTextFile(
    `${HEADER},説明`,
    `${ROW},<b>桜</b>の名所<br>池あり`,
  );
  expect(await readSpots(bytes)).toMatchObject([
    {description: '桜の名所\n池あり'},
  ]);
});

test.each([
  [
    'import_name_column_missing',
    buildTextFile('番号,緯度,経度', '1,35.5,139.25'),
  ],
  [
    'import_position_column_missing',
    buildTextFile('名称,住所', '桜台公園,北区'),
  ],
  ['import_format_unsupported', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['import_file_malformed', buildWorkbook({一覧: [['名称']]}).subarray(0, 200)],
])('refuses a file with %s', async (code, bytes) => {
  await expect(parseSpots(bytes)).rejects.toMatchObject({code});
});

test('names the row of an unclosed quote instead of losing the rows after it', async () => {
  const bytes = buildTextFile(HEADER, ROW, '"港公園,35.4,139.2', ROW);
  await expect(parseSpots(bytes)).rejects.toMatchObject({
    code: 'import_quote_unclosed',
    details: {rowNumber: 3},
  });
});

test('returns the written spots for any delimiter, encoding and column order', async () => {
  const spotArbitrary = fc.record({
    name: fc.stringMatching(/^公園[桜台表ソ,;|"=1a]{0,10}$/),
    lat: fc.double({min: 24, max: 45, noNaN: true}),
    lng: fc.double({min: 123, max: 146, noNaN: true}),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(spotArbitrary, {minLength: 1}),
      fc.constantFrom(',', '\t', ';'),
      fc.constantFrom(buildTextFile, encodeShiftJis),
      fc.shuffledSubarray(['name', 'lat', 'lng'], {minLength: 3}),
      async (spots, delimiter, encodeText, columns) => {
        const bytes = encodeText(Papa.unparse(spots, {delimiter, columns}));
        expect(await readSpots(bytes)).toMatchObject(spots);
      },
    ),
  );
});
