import {ApiError} from '@michikusa/core/contract/errors';
import type {ImportedSchool} from '@michikusa/core/contract/staff/imports';
import {
  normalizeSpelling,
  splitPrefecture,
  splitSchoolName,
  type PlaceName,
} from './placeNames';
import type {SchoolRow} from './schoolRow';

const COUNTY = /^.{1,4}?郡/;
const NATIONAL_OR_PRIVATE_CATEGORY = /^[13国私]|[都道府県]立/;
const OTHER_FOUNDER = /^国$|国立$|私立|法人|組合|[都道府県](立|教育委員会)?$/;
/** 国立第一小学校 is named after the city of Kunitachi. */
const OTHER_FOUNDER_IN_NAME =
  /^国立(?!第)|^(私|.{0,3}[都道府県]|.*組合)立|大学.*[附付]属/;

function startsWithCity(locality: string, city: PlaceName): boolean {
  return (
    locality.startsWith(city.locality) ||
    locality.replace(COUNTY, '').startsWith(city.locality)
  );
}

function hasCityPrefix(row: SchoolRow, city: PlaceName): boolean {
  const {locality} = splitPrefecture(row.name);
  return startsWithCity(locality, city) && !locality.includes('組合立');
}

/** A city's own list often starts addresses at the ward or the town, so only a named municipality excludes a row. */
export function isInOtherCity(row: SchoolRow, city: PlaceName): boolean {
  const {prefecture, locality} = splitPrefecture(row.region || row.address);
  if (startsWithCity(locality, city)) {
    return Boolean(
      city.prefecture && prefecture && city.prefecture !== prefecture,
    );
  }
  const municipalityPattern = city.locality.endsWith('区')
    ? /^\D{1,6}[市郡区]/
    : /^[^\d区]{1,6}[市郡](?![町場\d])/;
  const namesMunicipality =
    Boolean(prefecture) ||
    /[町村]$/.test(row.region) ||
    municipalityPattern.test(locality);
  // Some cities run a school outside their own boundary.
  return namesMunicipality && !hasCityPrefix(row, city);
}

/** Many city lists name no founder, so a school is the city's own unless something shows otherwise. */
export function isRunByCity(row: SchoolRow, city: PlaceName): boolean {
  const founder = normalizeSpelling(row.founder);
  if (hasCityPrefix(row, city) || founder.includes(city.locality)) {
    return true;
  }
  const name = normalizeSpelling(row.name);
  return !(
    NATIONAL_OR_PRIVATE_CATEGORY.test(normalizeSpelling(row.founderCategory)) ||
    OTHER_FOUNDER.test(founder) ||
    OTHER_FOUNDER_IN_NAME.test(name) ||
    splitSchoolName(name).municipality ||
    // Hokkaido and Nagano name their schools without 立, as in 北海道札幌養護学校.
    splitPrefecture(name).prefecture
  );
}

/** Refuses to mix two municipalities of one name, such as 府中市 in Tokyo and in Hiroshima. */
export function assertSingleCity(
  schools: ImportedSchool[],
  city: PlaceName,
): void {
  const fullNames = new Set(
    schools
      .map(school => splitPrefecture(school.address ?? ''))
      .filter(place => place.prefecture && startsWithCity(place.locality, city))
      .map(place => place.prefecture + city.locality),
  );
  if (fullNames.size > 1) {
    const candidates = [...fullNames].join(', ');
    throw new ApiError(
      'import_city_ambiguous',
      `City ${city.locality} is ambiguous. Use one of: ${candidates}`,
      {candidates},
    );
  }
}
