import {expect, test} from 'vitest';
import {listEraYears} from '../../src/utils/helpers/eraYears';

test.each([
  ['1', [1926, 1989]],
  ['２９', [1954, 2017]],
  ['31', [1956, 2019]],
  ['32', [1957]],
  ['64', [1989]],
])('era year %s can mean %j', (text, expectedYears) => {
  expect(listEraYears(text).map(({year}) => year)).toEqual(expectedYears);
});

test.each(['', '0', '65', '1954', 'abc'])('"%s" is not an era year', text => {
  expect(listEraYears(text)).toEqual([]);
});
