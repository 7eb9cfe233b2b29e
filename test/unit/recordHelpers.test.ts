import {MAX_HISTORY_DAYS} from '@michikusa/core/contract/stepHistory';
import {addDays, listDates} from '@michikusa/core/rules/calendar';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  mergeLocalSteps,
  summarizePeriod,
} from '../../src/utils/helpers/historyDays';
import {BAR_UNITS, getHistoryPage} from '../../src/utils/helpers/historyPages';
import {
  formatWeightDifference,
  mergeWeightChanges,
} from '../../src/utils/helpers/weightLog';
import {weightFormSchema} from '../../src/utils/validation/weightForm';
import {TEST_TODAY} from '../fakes/manualClock';

const pageArbitrary = fc
  .tuple(fc.constantFrom(...BAR_UNITS), fc.integer({min: -2000, max: 2000}))
  .map(([unit, offset]) => getHistoryPage(unit, addDays(TEST_TODAY, offset)));

test.for([
  ['day', '2026-10-12', '2026-10-18'],
  ['week', '2026-09-07', '2026-10-18'],
  ['month', '2026-05-01', '2026-10-31'],
])('%s bars span %s to %s', ([unit, firstDate, lastDate]) => {
  expect(getHistoryPage(unit, TEST_TODAY)).toMatchObject({firstDate, lastDate});
});

test('the bars cover each day of a page once, within one request', () => {
  fc.assert(
    fc.property(pageArbitrary, page => {
      const dates = page.periods.flatMap(period =>
        listDates(period.firstDate, period.lastDate),
      );
      expect(dates).toEqual(listDates(page.firstDate, page.lastDate));
      expect(dates.length).toBeLessThanOrEqual(MAX_HISTORY_DAYS);
    }),
  );
});

test('the next page starts the day after this one ends', () => {
  fc.assert(
    fc.property(pageArbitrary, ({unit, lastDate, nextPageDate}) => {
      expect(getHistoryPage(unit, nextPageDate).firstDate).toBe(
        addDays(lastDate, 1),
      );
    }),
  );
});

test.for([
  [6000, null, {steps: 6000, isPending: true}],
  [3000, null, {steps: 3500, isPending: false}],
  [49_000, '誤作動', {steps: 3500, isPending: false}],
])(
  'an unsent total of %i merges with a stored 3,500 as the server would',
  ([steps, correctionReason, expected]) => {
    const days = mergeLocalSteps(
      [{date: TEST_TODAY, steps: 3500, correctionReason}],
      {accepted: [], pending: [{date: TEST_TODAY, steps}]},
    );
    expect(days).toMatchObject([expected]);
  },
);

test('the average counts only recorded days inside the period', () => {
  const days = [
    {date: '2026-10-11', steps: 20_000},
    {date: '2026-10-12', steps: 9000},
    {date: TEST_TODAY, steps: 5000},
  ];
  expect(
    summarizePeriod(days, getHistoryPage('day', TEST_TODAY)),
  ).toMatchObject({totalSteps: 14_000, averageSteps: 7000});
});

test('unsent edits and deletions apply to the stored weights', () => {
  const storedEntries = [
    {date: '2026-10-13', weightKg: 66, bmi: 22.8},
    {date: '2026-10-12', weightKg: 67, bmi: 23.2},
  ];
  const changes = [
    {date: '2026-10-13', weightKg: null},
    {date: TEST_TODAY, weightKg: 65},
  ];
  expect(mergeWeightChanges(storedEntries, changes, 170)).toEqual([
    {date: TEST_TODAY, weightKg: 65, bmi: 22.5, isPending: true},
    {date: '2026-10-12', weightKg: 67, bmi: 23.2, isPending: false},
  ]);
});

test.for(['65.0', '６５．０', '65,0', ' 65 '])('%j means 65.0 kg', text => {
  expect(weightFormSchema.shape.weightKg.parse(text)).toBe(65);
});

test('the form accepts exactly the tenths from 20.0 to 300.0', () => {
  const texts = Array.from({length: 3100}, (_value, index) =>
    (index / 10).toFixed(1),
  );
  const acceptedTexts = texts.filter(
    text => weightFormSchema.shape.weightKg.safeParse(text).success,
  );
  expect(acceptedTexts).toEqual(texts.slice(200, 3001));
});

test('a weight difference carries its sign', () => {
  expect([65.3 - 65, 63.8 - 65, 0].map(formatWeightDifference)).toEqual([
    '+0.3',
    '-1.2',
    '±0.0',
  ]);
});
