import {expect, test} from 'vitest';
import {getDrawOutcome} from '../../../src/screens/draws/drawOutcome';

test.for([
  [2, {status: 'unclaimed'}, 'won'],
  [3, {status: 'unclaimed'}, 'wonAsAlternate'],
  [3, {status: 'claimed'}, 'claimed'],
  [1, {status: 'forfeited'}, 'forfeited'],
  [3, null, 'lost'],
  [null, null, 'excluded'],
])(
  'with two winners, position %j and prize %j give %s',
  ([position, prize, expected]) => {
    expect(getDrawOutcome({winnerCount: 2, position, prize})).toBe(expected);
  },
);
