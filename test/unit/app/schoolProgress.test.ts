import {expect, test} from 'vitest';
import {sortFurthestFirst} from '../../../src/utils/helpers/schoolProgress';

test('sorts by the fraction of the target reached, with no target last', () => {
  const schools = [
    {id: 'none', estimatedYen: 0, targetYen: null},
    {id: 'passed', estimatedYen: 30, targetYen: 20},
    {id: 'half', estimatedYen: 50, targetYen: 100},
    {id: 'tenth', estimatedYen: 90, targetYen: 900},
  ];
  expect(sortFurthestFirst(schools).map(school => school.id)).toEqual([
    'tenth',
    'half',
    'passed',
    'none',
  ]);
});
