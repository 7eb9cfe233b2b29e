import {
  importedSchoolSchema,
  type ImportedSchool,
} from '@michikusa/core/contract/staff/imports';
import {compareField, type ImportRules} from '../planImport';
import {
  normalizeSpelling,
  splitPrefecture,
  splitSchoolName,
} from './placeNames';

const SCHOOL_FIELDS = importedSchoolSchema.keyof().options;

export type StoredSchool = ImportedSchool & {id: string};

function getNameKey(school: ImportedSchool): string {
  return normalizeSpelling(school.name);
}

function getNameAndAddressKey(school: ImportedSchool): string {
  const {locality} = splitPrefecture(school.address ?? school.ward ?? '');
  return `${getNameKey(school)}\n${locality}`;
}

/** Two different codes are two schools, whatever their names. */
function lacksCode(first: ImportedSchool, second: ImportedSchool): boolean {
  return first.code === null || second.code === null;
}

export const SCHOOL_RULES: ImportRules<ImportedSchool, StoredSchool> = {
  getDuplicateKey: school => school.code ?? getNameAndAddressKey(school),
  matchRules: [
    {getKey: school => school.code},
    {getKey: getNameAndAddressKey, isMatch: lacksCode},
    {getKey: getNameKey, isMatch: lacksCode},
    {
      // The national list writes 川崎市立殿町小学校 where a city's own list writes 殿町小学校.
      getKey: school => splitSchoolName(school.name).shortName,
      isMatch: (school, stored) =>
        lacksCode(school, stored) &&
        [school, stored].some(({name}) => !splitSchoolName(name).municipality),
    },
  ],
  listChanges: (school, stored) =>
    SCHOOL_FIELDS.flatMap(field =>
      compareField(field, stored[field], school[field]),
    ),
};
