import fc from 'fast-check';
import {expect, test} from 'vitest';
import {listDonationPresets} from '../../../src/utils/helpers/amountPresets';

test.each([
  [50, [50]],
  [100, [100]],
  [350, [100, 200, 300, 350]],
  [1250, [100, 200, 300, 500, 1000, 1200, 1250]],
])('a balance of %i offers %j', (balance, expectedPresets) => {
  expect(listDonationPresets(balance)).toEqual(expectedPresets);
});

test('presets are distinct multiples of 100 below the balance, then the balance', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 20_000}), balance => {
      const presets = listDonationPresets(balance);
      const multiples = presets.filter(
        points => points % 100 === 0 && points > 0 && points < balance,
      );
      expect(presets).toEqual([...new Set(multiples), balance]);
    }),
  );
});
