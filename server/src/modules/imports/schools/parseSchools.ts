import {
  importedSchoolSchema,
  MAX_IMPORTED_NAME_LENGTH,
  type ImportedSchool,
  type SkipReason,
} from '@michikusa/core/contract/staff/imports';
import {readTable} from '../files/readTable';
import {findWard, splitPrefecture, type PlaceName} from './placeNames';
import {assertSingleCity, isInOtherCity, isRunByCity} from './cityFilter';
import {findSchoolType, isSchoolClosed} from './classifySchool';
import {
  readSchoolRow,
  SCHOOL_HEADER_PATTERNS,
  type SchoolField,
  type SchoolRow,
} from './schoolRow';

function parseSchool(
  row: SchoolRow,
  city: PlaceName | undefined,
): ImportedSchool | SkipReason {
  if (!row.name) {
    return 'missingName';
  }
  if (row.name.length > MAX_IMPORTED_NAME_LENGTH) {
    return 'textTooLong';
  }
  if (city && isInOtherCity(row, city)) {
    return 'otherCity';
  }
  const type = findSchoolType(row);
  if (!type) {
    return 'otherKind';
  }
  if (isSchoolClosed(row)) {
    return 'closed';
  }
  if (city && !isRunByCity(row, city)) {
    return 'notCityRun';
  }
  const {data: school} = importedSchoolSchema.safeParse({
    code: row.code || null,
    name: row.name,
    nameKana: row.nameKana || null,
    type,
    ward: findWard(row.address) ?? (row.ward || null),
    address: row.address || null,
  });
  return school ?? 'textTooLong';
}

/** With `cityName`, which may start with a prefecture, only the schools that the city itself runs are accepted. */
export async function parseSchools(bytes: Uint8Array, cityName?: string) {
  const city = cityName ? splitPrefecture(cityName) : undefined;
  const table = await readTable<SchoolField, ImportedSchool>(bytes, {
    headerPatterns: SCHOOL_HEADER_PATTERNS,
    parseRow: readCell => parseSchool(readSchoolRow(readCell), city),
  });
  if (city) {
    assertSingleCity(
      table.rows.map(row => row.record),
      city,
    );
  }
  return table;
}
