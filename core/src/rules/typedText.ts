// Japanese keyboards produce many characters that look like a hyphen, the long-vowel mark included.
const HYPHENS = /[-\u2010-\u2015\u2212\u30fc]/g;
// Zero-width and direction marks, which come along with text copied from mail or a contact card.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** For codes that people copy by eye: no 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V. */
export const UNAMBIGUOUS_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

/** Folds width and drops spaces and invisible characters. */
export function compactText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(INVISIBLE_CHARACTERS, '');
}

/** Folds width and case and drops separators: `ａｂ－１２` becomes `AB12`. */
export function normalizeCode(text: string): string {
  return compactText(text).replace(HYPHENS, '').toUpperCase();
}

/** Folds width, case, spaces and katakana, so that a query matches however it was typed. */
export function normalizeSearchText(text: string): string {
  // Place names are written with either size of ケ: 緑ヶ丘, 緑ケ丘.
  return compactText(text)
    .toLowerCase()
    .replace(/[ヶゖ]/g, 'ケ')
    .replace(KATAKANA, character =>
      String.fromCharCode(
        character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
      ),
    );
}

/** Reads `1200`, `1,200` and `１２００`. Returns null for anything else. */
export function parseTypedInteger(text: string): number | null {
  const normalized = text.normalize('NFKC').trim().replace(/、/g, ',');
  const isInteger = /^(\d+|\d{1,3}(,\d{3})+)$/.test(normalized);
  return isInteger ? Number(normalized.replace(/,/g, '')) : null;
}

/** Reads `65.0`, `65,0` and `６５．０`. Returns null for anything else. */
export function parseTypedDecimal(text: string): number | null {
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace(/[,、。]/, '.');
  return /^\d+(\.\d*)?$/.test(normalized) ? Number(normalized) : null;
}
