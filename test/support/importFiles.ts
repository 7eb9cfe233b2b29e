import Encoding from 'encoding-japanese';
import {strToU8, zipSync} from 'fflate';

/** Metres in a thousandth of a degree of latitude. */
const MILLIDEGREE_M = 111.195;

export function buildTextFile(...lines) {
  return Buffer.from(lines.join('\r\n'));
}

export function encodeShiftJis(text) {
  return Buffer.from(
    Encoding.convert(text, {from: 'UNICODE', to: 'SJIS', type: 'array'}),
  );
}

export function buildArchive(textByPath) {
  const entries = Object.entries(textByPath).map(([path, text]) => [
    path,
    strToU8(text),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

function buildSheetData(rows) {
  const buildCell = (value, reference) =>
    `<c r="${reference}" t="${typeof value === 'number' ? 'n' : 'str'}"><v>${value}</v></c>`;
  return rows
    .map((values, rowIndex) => {
      const cells = values.map((value, index) =>
        buildCell(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
      );
      return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    })
    .join('');
}

/** Each sheet is an array of rows, or the XML inside its `sheetData` element. */
export function buildWorkbook(sheetByName) {
  const names = Object.keys(sheetByName);
  const sheets = names.map(
    (name, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationships = names.map(
    (_name, index) =>
      `<Relationship Id="rId${index}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const worksheets = Object.values(sheetByName).map((sheet, index) => [
    `xl/worksheets/sheet${index}.xml`,
    `<worksheet><sheetData>${typeof sheet === 'string' ? sheet : buildSheetData(sheet)}</sheetData></worksheet>`,
  ]);
  return buildArchive({
    'xl/workbook.xml': `<workbook xmlns:r="urn:relationships"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    ...Object.fromEntries(worksheets),
  });
}

/** The national list's layout. テスト市 runs two open schools in it; `extraRowCount` more are in another city. */
export function buildNationalList(extraRowCount = 1) {
  const extraRows = Array.from(
    {length: extraRowCount},
    (_value, index) =>
      `B1222${String(index).padStart(8, '0')},B1(小学校),2(公),1(本),隣野市立第${index + 1}小学校,静岡県隣野市本町１－１,`,
  );
  return buildTextFile(
    '学校コード一覧,,,,,更新日：,2026/5/20',
    '学校コード,学校種,"設置\n区分",本分校,学校名,学校所在地,"属性情報\n廃止年月日"',
    'B114299000011,B1(小学校),2(公),1(本),テスト市立桜台小学校,神奈川県テスト市北区桜台１－２,',
    'E114299000012,E1(特支聾),2(公),2(分),テスト市立ひびき学園,神奈川県テスト市南区港町３,',
    'B114299000013,B1(小学校),2(公),9(廃),テスト市立谷戸小学校,神奈川県テスト市北区谷戸４,2025-05-01',
    'C114299000014,C1(中学校),2(公),1(本),テスト市立桜台中学校,神奈川県テスト市北区桜台５,',
    'E114299000015,E1(養護),2(公),1(本),神奈川県立みなと支援学校,神奈川県テスト市南区港町６,',
    'B114399000016,B1(小学校),3(私),1(本),若葉学園小学校,神奈川県テスト市南区若葉７,',
    extraRows.join('\r\n'),
  );
}

/** A GeoJSON position `northM` metres north and `eastM` metres east of a fixed origin. */
export function buildPosition(northM, eastM = 0) {
  const degreeM = MILLIDEGREE_M * 1000;
  return [
    139 + eastM / (degreeM * Math.cos((35 * Math.PI) / 180)),
    35 + northM / degreeM,
  ];
}

export function buildPlacemark(name, ...positions) {
  const tag = positions.length > 1 ? 'LineString' : 'Point';
  return `<Placemark><name>${name}</name><${tag}><coordinates>${positions.join(' ')}</coordinates></${tag}></Placemark>`;
}

export function buildKmlFolder(name, ...placemarks) {
  return `<Folder><name>${name}</name>${placemarks.join('')}</Folder>`;
}

export function buildKml(name, ...children) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${name}</name>${children.join('')}</Document></kml>`;
}

export function buildGpxTrack(name, ...segments) {
  const buildPoint = ([lng, lat]) => `<trkpt lat="${lat}" lon="${lng}"/>`;
  const content = segments.map(
    positions => `<trkseg>${positions.map(buildPoint).join('')}</trkseg>`,
  );
  return `<trk><name>${name}</name>${content.join('')}</trk>`;
}

export function buildGpx(...children) {
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${children.join('')}</gpx>`;
}
