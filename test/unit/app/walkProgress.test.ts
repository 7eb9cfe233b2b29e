import {expect, test} from 'vitest';
import {toCityCoordinate} from '../../../dev/demo/geography';
import {findNextCheckpoint} from '../../../src/services/walks/walkProgress';

// A loop whose last checkpoint is 200 m from its first.
const LOOP = [
  [0, 0],
  [0, 800],
  [200, 800],
  [200, 0],
].map(toCityCoordinate);

function findNextIndex(passedIndexes, position) {
  const checkpoints = LOOP.map((coordinate, index) => ({
    ...coordinate,
    index,
    isPassed: passedIndexes.includes(index),
  }));
  return findNextCheckpoint(checkpoints, position)?.index;
}

test('before the first pass, the nearest checkpoint is next', () => {
  expect(findNextIndex([], LOOP[2])).toBe(2);
});

test('after the start of a loop, the route is followed although the finish is nearer', () => {
  expect(findNextIndex([0], LOOP[0])).toBe(1);
});

test('a route can be followed in reverse', () => {
  expect(findNextIndex([3], LOOP[3])).toBe(2);
});

test('a skipped checkpoint is next once the others are passed', () => {
  expect(findNextIndex([0, 2, 3], LOOP[3])).toBe(1);
});

test('without a position, the first checkpoint is next', () => {
  expect(findNextIndex([], undefined)).toBe(0);
});
