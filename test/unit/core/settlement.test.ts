import {
  apportionYen,
  calculateDonationYen,
  projectYearEndPoints,
} from '@michikusa/core/rules/settlement';
import fc from 'fast-check';
import {expect, test} from 'vitest';

const UNCAPPED = {pointsPerYen: 10, budgetYen: null};

function buildSchool(id, points, isActive = true) {
  return {id, points, isActive};
}

function listShares(schools, undesignatedPoints, terms) {
  return apportionYen(schools, undesignatedPoints, terms).schools.map(
    school => school.yen,
  );
}

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

const pointsArbitrary = fc.oneof(
  fc.nat(30),
  fc.integer({min: 0, max: 8_000_000_000}),
);
const yearArbitrary = fc.record({
  schools: fc
    .array(fc.tuple(pointsArbitrary, fc.boolean()), {
      minLength: 1,
      maxLength: 60,
    })
    .map(rows =>
      rows.map(([points, isActive], index) =>
        buildSchool(`school-${index}`, points, isActive || index === 0),
      ),
    ),
  undesignatedPoints: pointsArbitrary,
  terms: fc.record({
    pointsPerYen: fc.integer({min: 1, max: 1000}),
    budgetYen: fc.oneof(fc.nat(50), fc.nat(2_000_000_000)),
  }),
});

function assertForEveryYear(check) {
  fc.assert(
    fc.property(yearArbitrary, year => {
      const {schools, undesignatedPoints, terms} = year;
      check({
        ...year,
        totalPoints:
          undesignatedPoints + sumValues(schools.map(school => school.points)),
        shares: listShares(schools, undesignatedPoints, terms),
      });
    }),
    {numRuns: 500},
  );
}

test('shares are whole, non-negative yen', () => {
  assertForEveryYear(({shares}) => {
    expect(shares.filter(yen => !Number.isInteger(yen) || yen < 0)).toEqual([]);
  });
});

test('shares sum exactly to the value of the points, and never exceed the budget', () => {
  assertForEveryYear(({shares, totalPoints, terms}) => {
    expect(sumValues(shares)).toBe(
      Math.min(Math.floor(totalPoints / terms.pointsPerYen), terms.budgetYen),
    );
  });
});

test('each share is within one yen of its exact proportion', () => {
  assertForEveryYear(({schools, undesignatedPoints, totalPoints, shares}) => {
    const evenPoints =
      undesignatedPoints / schools.filter(school => school.isActive).length;
    const yenPerPoint = sumValues(shares) / Math.max(totalPoints, 1);
    const errors = schools.map(({points, isActive}, index) =>
      Math.abs(
        shares[index] - (points + (isActive ? evenPoints : 0)) * yenPerPoint,
      ),
    );
    expect(Math.max(...errors)).toBeLessThan(1);
  });
});

test('the order of the schools does not affect their shares', () => {
  assertForEveryYear(({schools, undesignatedPoints, terms, shares}) => {
    expect(listShares(schools.toReversed(), undesignatedPoints, terms)).toEqual(
      shares.toReversed(),
    );
  });
});

test.each([
  [1000, [105, 5, 50]],
  [100, [65, 3, 32]],
])(
  'matches the documented example with a budget of %i',
  (budgetYen, expected) => {
    const schools = [
      buildSchool('a', 1000),
      buildSchool('b', 0),
      buildSchool('c', 505, false),
    ];
    expect(listShares(schools, 101, {pointsPerYen: 10, budgetYen})).toEqual(
      expected,
    );
  },
);

test('equal remainders go to the lower id', () => {
  const schools = ['c', 'a', 'b'].map(id => buildSchool(id, 0));
  expect(listShares(schools, 110, UNCAPPED)).toEqual([3, 4, 4]);
});

test('donations with no school are not paid when no school is active', () => {
  expect(listShares([buildSchool('a', 200, false)], 900, UNCAPPED)).toEqual([
    20,
  ]);
});

test('a city with no schools settles to zero', () => {
  expect(apportionYen([], 900, UNCAPPED)).toEqual({
    uncappedYen: 0,
    totalYen: 0,
    schools: [],
  });
});

test.each([
  [null, 25],
  [100, 25],
  [50, 12],
  [0, 0],
])(
  'with a budget of %s, 259 of 1,000 points are worth %i yen',
  (budgetYen, expected) => {
    expect(calculateDonationYen(259, 1000, {pointsPerYen: 10, budgetYen})).toBe(
      expected,
    );
  },
);

test.each([
  ['2026-04-01', 36_500],
  ['2026-06-12', 500],
  ['2027-03-31', 100],
  ['2028-01-01', 100],
])('100 points by %s project to %i', (today, expected) => {
  expect(projectYearEndPoints(100, 2026, today)).toBe(expected);
});
