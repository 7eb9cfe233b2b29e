import {
  calculateStepPoints,
  getNextThreshold,
  getReachedThresholds,
  STEP_THRESHOLDS,
} from '@michikusa/core/rules/steps';
import fc from 'fast-check';
import {expect, test} from 'vitest';

test.for([
  [0, 0],
  [1999, 0],
  [2000, 5],
  [4999, 5],
  [5000, 10],
  [7999, 10],
  [8000, 20],
])('%i steps earn %i points', ([steps, expectedPoints]) => {
  expect(calculateStepPoints(steps)).toBe(expectedPoints);
});

test('any total from 8,000 steps earns 20 points', () => {
  fc.assert(
    fc.property(fc.integer({min: 8000}), steps => {
      expect(calculateStepPoints(steps)).toBe(20);
    }),
  );
});

test('more steps never earn fewer points', () => {
  fc.assert(
    fc.property(fc.nat(10_000), fc.nat(10_000), (steps, extraSteps) => {
      expect(calculateStepPoints(steps + extraSteps)).toBeGreaterThanOrEqual(
        calculateStepPoints(steps),
      );
    }),
  );
});

test('the next threshold follows the reached ones', () => {
  fc.assert(
    fc.property(fc.nat(10_000), steps => {
      expect(getNextThreshold(steps)).toBe(
        STEP_THRESHOLDS[getReachedThresholds(steps).length],
      );
    }),
  );
});
