import {expect, test} from 'vitest';
import {readMapFiles} from '../../../server/src/modules/imports/courses/readMapFiles';
import {extractArchive} from '../../../server/src/modules/imports/files/archive';
import {MAX_TABLE_ROWS} from '../../../server/src/modules/imports/files/limits';
import {
  assertJsonDepth,
  assertXmlLimits,
} from '../../../server/src/modules/imports/files/nesting';
import {parseSchools} from '../../../server/src/modules/imports/schools/parseSchools';
import {buildArchive, buildWorkbook} from '../../support/importFiles';

const PADDING = ' '.repeat(4_000_000);
const CENTRAL_DIRECTORY_SIZE_OFFSET = 24;

test.each([
  [
    'an over-compressed workbook',
    buildWorkbook({一覧: PADDING}),
    'import_file_overcompressed',
  ],
  [
    'a row number beyond Excel',
    buildWorkbook({一覧: '<row r="2000000000"></row>'}),
    'import_too_many_rows',
  ],
  [
    'one value in the last cell of a sheet',
    buildWorkbook({
      一覧: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    }),
    'import_file_too_complex',
  ],
  [
    'a line of a million cells',
    Buffer.alloc(1_000_001, ','),
    'import_file_too_complex',
  ],
  [
    'too many rows',
    Buffer.from(`名称\n${'a\n'.repeat(MAX_TABLE_ROWS)}`),
    'import_too_many_rows',
  ],
])('refuses %s', async (_description, bytes, code) => {
  await expect(parseSchools(bytes)).rejects.toMatchObject({code});
});

test.each([
  [
    'an over-compressed KMZ',
    buildArchive({'doc.kml': PADDING}),
    'import_file_overcompressed',
  ],
  [
    'too many XML elements',
    `<kml>${'<a/>'.repeat(400_000)}</kml>`,
    'import_file_too_complex',
  ],
  [
    'deeply nested XML',
    `<kml>${'<Folder>'.repeat(100_000)}`,
    'import_file_too_complex',
  ],
  [
    'deeply nested JSON',
    `{"features":${'['.repeat(100_000)}`,
    'import_file_too_complex',
  ],
])('refuses %s', async (_description, content, code) => {
  await expect(readMapFiles(Buffer.from(content))).rejects.toMatchObject({
    code,
  });
});

test('inflates no more than an entry declares', async () => {
  const archive = buildArchive({'doc.kml': PADDING});
  archive.writeUInt32LE(
    1000,
    archive.lastIndexOf('PK\x01\x02') + CENTRAL_DIRECTORY_SIZE_OFFSET,
  );
  const entries = await extractArchive(archive, /\.kml$/, 1);
  expect(entries['doc.kml']).toHaveLength(1000);
});

test('does not expand XML entities', async () => {
  const kml =
    '<!DOCTYPE kml [<!ENTITY a "expanded">]><kml><Document><name>&a;</name></Document></kml>';
  const [file] = await readMapFiles(Buffer.from(kml));
  expect(file.name).toBe('&a;');
});

test('does not count tags inside CDATA as nesting', () => {
  expect(() =>
    assertXmlLimits(`<kml><![CDATA[${'<br>'.repeat(100)}]]></kml>`),
  ).not.toThrow();
});

test('does not count brackets inside JSON strings as nesting', () => {
  expect(() =>
    assertJsonDepth(JSON.stringify({name: '"['.repeat(200)})),
  ).not.toThrow();
});
