import {getDateParts, toJapanDate} from './calendar';

export const AFFILIATIONS = ['resident', 'worker', 'student', 'none'] as const;
type Affiliation = (typeof AFFILIATIONS)[number];

export const MIN_DRAW_AGE = 18;

export const DRAW_ELIGIBILITIES = [
  'eligible',
  'needsAgeConfirmation',
  'underAge',
  'notAffiliated',
] as const;
export type DrawEligibility = (typeof DRAW_ELIGIBILITIES)[number];

/** The age reached during the calendar year of `instant`; only the birth year is known. */
export function calculateAge(birthYear: number, instant: Date): number {
  return getDateParts(toJapanDate(instant)).year - birthYear;
}

export function getDrawEligibility(
  profile: {birthYear: number; affiliation: Affiliation},
  drawAt: Date,
): DrawEligibility {
  const age = calculateAge(profile.birthYear, drawAt);
  if (age < MIN_DRAW_AGE) {
    return 'underAge';
  }
  if (profile.affiliation === 'none') {
    return 'notAffiliated';
  }
  return age === MIN_DRAW_AGE ? 'needsAgeConfirmation' : 'eligible';
}
