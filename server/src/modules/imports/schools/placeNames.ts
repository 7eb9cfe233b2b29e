const POSTAL_CODE = /^(日本、?)?〒?\d{3}[-‐−ー]?\d{4}/;
const PREFECTURE =
  /^(北海道|東京都|京都府|大阪府|(神奈川|和歌山|鹿児島|[^市区町村]{2})県)/;
const WARD = /^(?:[^区]{1,6}市)?([^\d区市]{1,4}区)/;
/** Land divisions that end in 区 but are not wards. */
const LAND_DIVISION = /[地街工学校一二三四五六七八九十]区$|[町字]/;

export interface PlaceName {
  /** Empty where the text names no prefecture. */
  prefecture: string;
  /** Everything after the prefecture. */
  locality: string;
}

/** Folds width, spaces and the two spellings in 茅ヶ崎 and 茅ケ崎. */
export function normalizeSpelling(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').replaceAll('ヶ', 'ケ');
}

export function splitPrefecture(text: string): PlaceName {
  const address = normalizeSpelling(text).replace(POSTAL_CODE, '');
  const prefecture = PREFECTURE.exec(address)?.[0] ?? '';
  return {prefecture, locality: address.slice(prefecture.length)};
}

export function findWard(address: string): string | null {
  const ward = WARD.exec(splitPrefecture(address).locality)?.[1];
  return ward && !LAND_DIVISION.test(ward) ? ward : null;
}

/** Splits 川崎市立殿町小学校 into 川崎市 and 殿町小学校. A bare 市立 names no municipality. */
export function splitSchoolName(name: string) {
  const fullName = normalizeSpelling(name);
  const [prefix = '', founder = ''] = /^(.*?[市区町村])立/.exec(fullName) ?? [];
  return {
    municipality: founder.length > 1 ? founder : '',
    shortName: fullName.slice(prefix.length),
  };
}
