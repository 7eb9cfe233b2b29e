import {
  calculateCorrection,
  EARNING_STATUSES,
} from '@michikusa/core/rules/corrections';
import {calculateStepPoints} from '@michikusa/core/rules/steps';
import fc from 'fast-check';
import {expect, test} from 'vitest';

function assertForCorrections(earningStatuses, checkCorrection) {
  const dayArbitrary = fc.record({
    earningStatus: fc.constantFrom(...earningStatuses),
    creditedPoints: fc.nat(20),
  });
  fc.assert(
    fc.property(
      dayArbitrary,
      fc.nat(10_000),
      fc.nat(30),
      (day, steps, balance) => {
        checkCorrection({
          ...day,
          steps,
          balance,
          ...calculateCorrection(day, steps, balance),
        });
      },
    ),
  );
}

test('a corrected day is credited with the points of its total, plus any shortfall', () => {
  assertForCorrections(
    ['earning'],
    ({creditedPoints, amount, shortfall, steps}) =>
      expect(creditedPoints + amount).toBe(
        calculateStepPoints(steps) + shortfall,
      ),
  );
});

test('a correction never overdraws the balance', () => {
  assertForCorrections(EARNING_STATUSES, ({balance, amount}) =>
    expect(balance + amount).toBeGreaterThanOrEqual(0),
  );
});

test('a shortfall arises only once the balance is empty', () => {
  assertForCorrections(EARNING_STATUSES, ({shortfall, balanceAfter}) =>
    expect(Math.min(shortfall, balanceAfter)).toBe(0),
  );
});

test('a day that cannot earn gains no points', () => {
  assertForCorrections(['yearClosed', 'earnedByDeletedAccount'], ({amount}) =>
    expect(amount).toBeLessThanOrEqual(0),
  );
});
