import {expect, test} from 'vitest';
import {parseNumericText} from '../../backoffice/src/forms/parseNumericText';

test.each([
  ['１，２００', 1200],
  ['３５．６８', 35.68],
  ['－５０', -50],
  [' ', null],
  ['約30', '約30'],
])('%j reads as %j', (text, expected) => {
  expect(parseNumericText(text)).toBe(expected);
});
