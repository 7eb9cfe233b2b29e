import {addDays} from '@michikusa/core/rules/calendar';
import {
  getAgeBand,
  getPeriodDates,
  RANKING_PERIODS,
} from '@michikusa/core/rules/rankings';
import fc from 'fast-check';
import {expect, test} from 'vitest';

test.each([
  [0, 10],
  [19, 10],
  [20, 20],
  [29, 20],
  [79, 70],
  [80, 80],
  [104, 80],
])('age %i is in band %i', (age, band) => {
  expect(getAgeBand(age)).toBe(band);
});

test('a week runs from Monday to Sunday', () => {
  expect(getPeriodDates('week', '2026-11-01')).toEqual({
    firstDate: '2026-10-26',
    lastDate: '2026-11-01',
  });
});

test('consecutive periods have no gap and no overlap', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...RANKING_PERIODS),
      fc.nat(4000),
      (period, dayOffset) => {
        const {lastDate} = getPeriodDates(
          period,
          addDays('2024-01-01', dayOffset),
        );
        const nextDate = addDays(lastDate, 1);
        expect(getPeriodDates(period, nextDate).firstDate).toBe(nextDate);
      },
    ),
  );
});
