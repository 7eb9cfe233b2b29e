import type {ImportedSpot} from '@michikusa/core/contract/staff/imports';
import {calculateDistanceM} from '@michikusa/core/rules/geo';
import {normalizeSearchText} from '@michikusa/core/rules/typedText';
import {compareField, type ImportRules} from '../planImport';

/** Beyond this, a spot of the same name is another place: a city has many a 八幡神社. */
const MAX_CORRECTION_M = 500;

export type StoredSpot = ImportedSpot & {id: string};

function formatPosition({lat, lng}: ImportedSpot): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

function getNameAndPositionKey(spot: ImportedSpot): string {
  return `${normalizeSearchText(spot.name)}\n${formatPosition(spot)}`;
}

export const SPOT_RULES: ImportRules<ImportedSpot, StoredSpot> = {
  getDuplicateKey: getNameAndPositionKey,
  matchRules: [
    {getKey: getNameAndPositionKey},
    {
      getKey: spot => normalizeSearchText(spot.name),
      isMatch: (spot, stored) =>
        calculateDistanceM(spot, stored) <= MAX_CORRECTION_M,
    },
    {getKey: formatPosition},
  ],
  listChanges: (spot, stored) => [
    ...compareField('name', stored.name, spot.name),
    ...compareField('description', stored.description, spot.description),
    ...compareField('position', formatPosition(stored), formatPosition(spot)),
  ],
};
