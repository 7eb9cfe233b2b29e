import {
  AFFILIATIONS,
  calculateAge,
  getDrawEligibility,
} from '@michikusa/core/rules/eligibility';
import fc from 'fast-check';
import {expect, test} from 'vitest';

const CITY_AFFILIATIONS = ['resident', 'worker', 'student'];

test('the age rises at midnight on 1 January in Japan', () => {
  expect(calculateAge(2009, new Date('2026-12-31T14:59:59.999Z'))).toBe(17);
  expect(calculateAge(2009, new Date('2026-12-31T15:00:00Z'))).toBe(18);
});

test.for([
  {ages: {min: 0, max: 17}, affiliations: AFFILIATIONS, expected: 'underAge'},
  {
    ages: {min: 18, max: 120},
    affiliations: ['none'],
    expected: 'notAffiliated',
  },
  {
    ages: {min: 18, max: 18},
    affiliations: CITY_AFFILIATIONS,
    expected: 'needsAgeConfirmation',
  },
  {
    ages: {min: 19, max: 120},
    affiliations: CITY_AFFILIATIONS,
    expected: 'eligible',
  },
])(
  'ages $ages.min to $ages.max with $affiliations give $expected',
  ({ages, affiliations, expected}) => {
    fc.assert(
      fc.property(
        fc.integer({min: 2020, max: 2100}),
        fc.integer(ages),
        fc.constantFrom(...affiliations),
        (drawYear, age, affiliation) => {
          const drawAt = new Date(`${drawYear}-01-01T00:00:00+09:00`);
          expect(
            getDrawEligibility(
              {birthYear: drawYear - age, affiliation},
              drawAt,
            ),
          ).toBe(expected);
        },
      ),
    );
  },
);
