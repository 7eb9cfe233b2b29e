import {
  normalizeCode,
  normalizeSearchText,
  parseTypedDecimal,
  parseTypedInteger,
  UNAMBIGUOUS_ALPHABET,
} from '@michikusa/core/rules/typedText';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {toFullWidth} from '../../support/toFullWidth';

test('a code is read in any width and case, with any separators', () => {
  const keystrokeArbitrary = fc.record({
    character: fc.constantFrom(...UNAMBIGUOUS_ALPHABET),
    format: fc.constantFrom(
      String,
      toFullWidth,
      text => text.toLowerCase(),
      text => toFullWidth(text.toLowerCase()),
    ),
    separator: fc.constantFrom(
      '',
      ' ',
      '\u3000',
      '-',
      '－',
      'ー',
      'ｰ',
      '−',
      '\u200b',
      '\u202d',
    ),
  });
  fc.assert(
    fc.property(fc.array(keystrokeArbitrary), keystrokes => {
      const typedCode = keystrokes
        .map(({character, format, separator}) => format(character) + separator)
        .join('');
      expect(normalizeCode(typedCode)).toBe(
        keystrokes.map(keystroke => keystroke.character).join(''),
      );
    }),
  );
});

test('the code alphabet has no look-alike characters', () => {
  expect(UNAMBIGUOUS_ALPHABET).not.toMatch(/[0O1IL2Z5S8BUV]/);
});

test.for([
  ['サクラダイ', 'さくらだい'],
  ['ｻｸﾗﾀﾞｲ', 'さくらだい'],
  ['桜台\u3000小学校', '桜台小学校'],
  ['ＫＩＴＡ', 'kita'],
  ['緑ヶ丘', '緑ケ丘'],
])('a search for %s matches %s', ([query, name]) => {
  expect(normalizeSearchText(query)).toBe(normalizeSearchText(name));
});

test('a search for any part of a name matches the name', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'緑丘ヶケがさダーＡb１ '),
  });
  fc.assert(
    fc.property(
      textArbitrary,
      textArbitrary,
      textArbitrary,
      (prefix, query, suffix) => {
        expect(normalizeSearchText(prefix + query + suffix)).toContain(
          normalizeSearchText(query),
        );
      },
    ),
  );
});

test('an integer is read in any width, with or without grouping', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.constantFrom('', ',', '、'),
      fc.constantFrom(String, toFullWidth),
      (value, separator, format) => {
        const text = value.toLocaleString('en-US').replaceAll(',', separator);
        expect(parseTypedInteger(` ${format(text)} `)).toBe(value);
      },
    ),
  );
});

test.for(['', '-1', '1.5', '1e3', '0x10', '12,34', '百'])(
  '%j is not an integer',
  text => {
    expect(parseTypedInteger(text)).toBeNull();
  },
);

test('a decimal is read in any width, with any decimal mark', () => {
  fc.assert(
    fc.property(
      fc.nat(3000),
      fc.constantFrom(...'.,、。'),
      fc.constantFrom(String, toFullWidth),
      (tenths, mark, format) => {
        const text = (tenths / 10).toFixed(1).replace('.', mark);
        expect(parseTypedDecimal(format(text))).toBe(tenths / 10);
      },
    ),
  );
});

test.for(['', '.', '-65', '6.5.0', '1e2', 'Infinity'])(
  '%j is not a decimal',
  text => {
    expect(parseTypedDecimal(text)).toBeNull();
  },
);
