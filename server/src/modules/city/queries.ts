import {ApiError} from '@michikusa/core/contract/errors';
import type {Database} from '../../db/database';

function createNotConfiguredError(): ApiError {
  return new ApiError(
    'city_not_configured',
    'An administrator has not yet saved the city settings',
  );
}

function selectCurrentLegalTexts(db: Database) {
  return db.selectFrom('legalTexts').orderBy('termsVersion', 'desc').limit(1);
}

export function getCitySettings(db: Database) {
  return db
    .selectFrom([
      'citySettings',
      selectCurrentLegalTexts(db).select('termsVersion').as('legal'),
    ])
    .selectAll()
    .executeTakeFirstOrThrow(createNotConfiguredError);
}

export function getCurrentLegalTexts(db: Database) {
  return selectCurrentLegalTexts(db)
    .selectAll()
    .executeTakeFirstOrThrow(createNotConfiguredError);
}

export function listAreas(db: Database) {
  return db
    .selectFrom('areas')
    .select(['id', 'name', 'nameEn'])
    .orderBy('sortOrder')
    .orderBy('name')
    .execute();
}
