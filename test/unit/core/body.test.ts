import {
  calculateBmi,
  calculateKcal,
  calculateStrideM,
  calculateWalkedDistanceM,
  summarizeActivity,
} from '@michikusa/core/rules/body';
import fc from 'fast-check';
import {expect, test} from 'vitest';

const heightTenthsArbitrary = fc.integer({min: 800, max: 2500});
const weightTenthsArbitrary = fc.integer({min: 200, max: 3000});
const stepsArbitrary = fc.nat(200_000);

test('65.0 kg at 170 cm is a BMI of 22.5', () => {
  expect(calculateBmi(65, 170)).toBe(22.5);
});

test('a BMI of exactly 22.45 rounds up', () => {
  expect(calculateBmi(89.8, 200)).toBe(22.5);
});

test('BMI agrees with exact integer arithmetic', () => {
  fc.assert(
    fc.property(
      weightTenthsArbitrary,
      heightTenthsArbitrary,
      (weightTenths, heightTenths) => {
        const bmiHundredths =
          (BigInt(weightTenths) * 10_000_000n) / BigInt(heightTenths) ** 2n;
        expect(calculateBmi(weightTenths / 10, heightTenths / 10)).toBe(
          Number((bmiHundredths + 5n) / 10n) / 10,
        );
      },
    ),
  );
});

test('the stride is 45% of the height', () => {
  expect(calculateStrideM(160)).toBeCloseTo(0.72);
});

test('the distance is the nearest whole metre', () => {
  fc.assert(
    fc.property(
      stepsArbitrary,
      heightTenthsArbitrary,
      (steps, heightTenths) => {
        const distanceM = calculateWalkedDistanceM(steps, heightTenths / 10);
        expect(distanceM).toSatisfy(Number.isInteger);
        expect(
          Math.abs(distanceM * 100_000 - steps * heightTenths * 45),
        ).toBeLessThanOrEqual(50_000);
      },
    ),
  );
});

test('kcal is steps times weight over 1,500', () => {
  fc.assert(
    fc.property(
      stepsArbitrary,
      weightTenthsArbitrary,
      (steps, weightTenths) => {
        expect(calculateKcal(steps, weightTenths / 10)).toBeCloseTo(
          (steps * weightTenths) / 15_000,
          6,
        );
      },
    ),
  );
});

test('a walker with no recorded weight counts as 60 kg', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      expect(calculateKcal(steps, null)).toBe(calculateKcal(steps, 60));
    }),
  );
});

test('14,000 steps at 166.7 cm and 65 kg are 10.5 km and 607 kcal', () => {
  expect(
    summarizeActivity(14_000, {heightCm: 166.7, latestWeightKg: 65}),
  ).toEqual({steps: 14_000, distanceM: 10_502, kcal: 607});
});
