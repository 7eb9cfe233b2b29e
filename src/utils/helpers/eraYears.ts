import {parseTypedInteger} from '@michikusa/core/rules/typedText';

const ERAS = [
  {era: 'showa', firstYear: 1926, lastYear: 1989},
  {era: 'heisei', firstYear: 1989, lastYear: 2019},
] as const;

/** The Gregorian years that `text` can mean as a year of a Japanese era: `29` is 1954 or 2017. */
export function listEraYears(text: string) {
  const eraYear = parseTypedInteger(text);
  if (!eraYear) {
    return [];
  }
  return ERAS.flatMap(({era, firstYear, lastYear}) => {
    const year = firstYear + eraYear - 1;
    return year <= lastYear ? [{era, eraYear, year}] : [];
  });
}
