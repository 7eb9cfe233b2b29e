// Japanese keyboards produce many characters that look like a hyphen, the long-vowel mark included.
const SEPARATORS = /[\s\-\u2010-\u2015\u2212\u30fc]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** For codes that people copy by eye: no 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V. */
export const UNAMBIGUOUS_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

/** Folds width and case and drops separators: `ａｂ－１２` becomes `AB12`. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
}

/** Folds width, case, spaces and katakana, so that a query matches however it was typed. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(KATAKANA, character =>
      String.fromCharCode(
        character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
      ),
    );
}

/** Reads `1200`, `1,200` and `１２００`. Returns null for anything else. */
export function parseTypedInteger(text: string): number | null {
  const normalized = text.normalize('NFKC').trim();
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
