import {normalizeCode} from '@michikusa/core/rules/typedText';
import {cleanCell} from '../files/cells';
import type {CellReader} from '../files/readTable';

/** Type (2 characters), prefecture (2), founder category (1), serial number (7) and a check digit. */
const SCHOOL_CODE = /^[A-H]\d{12}$/;
const FOUNDER_CATEGORY_INDEX = 4;

export const SCHOOL_HEADER_PATTERNS = {
  name: [
    /^(小?学校等?の?名称?|校名|学校園名|校園名|schoolname)(\((漢字|日本語|正式名称)\))?$/,
    /^(名称|正式名称|(施設|教育機関)等?の?名称?|name|facilityname)(\((漢字|日本語)\))?$/,
    /^(.{1,8}学校名称?|小?学校|名前|タイトル|school|title|label)$/,
  ],
  nameKana: [
    /^(小?学校名称?|校名|名称|施設名称?|name)?\(?(カナ|かな|フリガナ|ふりがな|よみ(がな)?|ヨミ(ガナ)?|読み(仮名|方)?|kana)(表記)?\)?$/,
  ],
  code: [
    /^(文部科学省|文科省)?学校コード$/,
    /^(schoolcode|code|コード|学校番号|id)$/,
  ],
  type: [
    /^(学校種別?|校種|学校区分|学校分類|schooltype)$/,
    /^(施設)?(種別|種類|分類|区分|type|category)$/,
  ],
  founder: [/^(設置者(情報|名)?|設置主体|founder)$/],
  founderCategory: [/^(設置(者)?区分|国?公私立?(区分|の?別)?)$/],
  status: [/^(本分校|状態|状況|status)$/],
  closedOn: [/(廃止|廃校|閉校)(年月)?日$/],
  note: [/^(備考|notes?|remarks)$/],
  ward: [/^(区|区名|行政区名?|所在区|ward)$/],
  address: [
    /(所在地|住所)\(?連結表記\)?$/,
    /^((学校|施設)?(所在地|住所|所在地住所)1?|address)$/,
    /^(学校|施設)?(所在地|住所)\((?!都道府県|市区町村|町字|番地以下|英語|カナ)/,
  ],
  prefecture: [/^(.*(所在地|住所))?\(?都道府県名?\)?$/, /^prefecture$/],
  municipality: [
    /^(.*(所在地|住所))?\(?(市区?町村?|区市町村)名?\)?(\(郡\))?$/,
    /^city$/,
  ],
  town: [/^(.*(所在地|住所))?\(?町字\)?$/],
  street: [/^(.*(所在地|住所))?\(?番地(以下)?\)?$/],
};

export type SchoolField = keyof typeof SCHOOL_HEADER_PATTERNS;
export type SchoolRow = ReturnType<typeof readSchoolRow>;

export function readSchoolRow(readCell: CellReader<SchoolField>) {
  const readLine = (field: SchoolField) => cleanCell(readCell(field));
  const typedCode = normalizeCode(readLine('code'));
  // A city's own numbering means nothing in another file, so only national codes are kept.
  const code = SCHOOL_CODE.test(typedCode) ? typedCode : '';
  const municipality = readLine('municipality');
  const region = municipality && readLine('prefecture') + municipality;
  return {
    code,
    name: readLine('name'),
    nameKana: readLine('nameKana'),
    type: readLine('type'),
    founder: readLine('founder'),
    founderCategory:
      readLine('founderCategory') || code.charAt(FOUNDER_CATEGORY_INDEX),
    status: readLine('status'),
    closedOn: readLine('closedOn'),
    note: readLine('note'),
    ward: readLine('ward'),
    region,
    address:
      readLine('address') || region + readLine('town') + readLine('street'),
  };
}
