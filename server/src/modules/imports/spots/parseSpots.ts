import {ApiError} from '@michikusa/core/contract/errors';
import {
  MAX_IMPORTED_DESCRIPTION_LENGTH,
  MAX_IMPORTED_NAME_LENGTH,
  type ImportedSpot,
  type SkipReason,
} from '@michikusa/core/contract/staff/imports';
import {cleanCell} from '../files/cells';
import {readTable, type CellReader} from '../files/readTable';
import {cleanParagraph} from '../files/text';
import {parsePosition, splitPosition} from './parsePosition';

const SPOT_HEADER_PATTERNS = {
  name: [
    /^(名称|(観光)?スポット名称?|(spot)?name)(\((漢字|日本語)\))?$/,
    /^(施設|公園|文化財|史跡|観光地|地点|店舗)等?の?名称?(\((漢字|日本語)\))?$/,
    /^(名前|タイトル|title|label|(facility|place|park)name|nameja)$/,
    /^(?!.*(都道府県|市区?町村?|自治体|団体|法人|区|町|字|者|課|分類|カテゴリー?|種別|ファイル|画像|英語|仮|別)名).{1,12}名称?$/,
    /^(スポット|施設|場所|地点|事業者名|屋号|spot|place)$/,
  ],
  lat: [
    /^(緯度|北緯|lat|latitude)(\(.*\))?$/,
    /^[^経]{0,12}緯度[^経]{0,16}$/,
    /^(y|y座標|座標y)$/,
  ],
  lng: [
    /^(経度|東経|lng|lon|long|longitude)(\(.*\))?$/,
    /^[^緯]{0,12}経度[^緯]{0,16}$/,
    /^(x|x座標|座標x)$/,
  ],
  position: [
    /^(緯度[,、/]?経度|経度[,、/]?緯度|経緯度|座標|位置情報|latlng|latlon|coordinates|wkt)$/,
  ],
  description: [/^(説明文?|description)(\(日本語\))?$/, /(説明|紹介|解説)文?$/],
  summary: [/^(概要|内容|summary)$/],
};

type SpotField = keyof typeof SPOT_HEADER_PATTERNS;

function parseSpot(readCell: CellReader<SpotField>): ImportedSpot | SkipReason {
  const readLine = (field: SpotField) => cleanCell(readCell(field));
  const name = readLine('name');
  if (!name) {
    return 'missingName';
  }
  if (name.length > MAX_IMPORTED_NAME_LENGTH) {
    return 'textTooLong';
  }
  const [latText, lngText] = readLine('lat')
    ? [readLine('lat'), readLine('lng')]
    : splitPosition(readLine('position'));
  const position = parsePosition(latText, lngText);
  if (typeof position === 'string') {
    return position;
  }
  const description =
    [readCell('description'), readCell('summary')].find(cleanCell) ?? '';
  return {
    name,
    description: cleanParagraph(description, MAX_IMPORTED_DESCRIPTION_LENGTH),
    ...position,
  };
}

export async function parseSpots(bytes: Uint8Array) {
  const table = await readTable<SpotField, ImportedSpot>(bytes, {
    headerPatterns: SPOT_HEADER_PATTERNS,
    parseRow: parseSpot,
  });
  const {lat, lng, position} = table.columns;
  if (!(lat && lng) && !position) {
    throw new ApiError(
      'import_position_column_missing',
      'The header has no latitude and longitude columns (緯度 and 経度, or latitude and longitude)',
    );
  }
  return table;
}
