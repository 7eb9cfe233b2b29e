import {
  UNSAVED_VERSION,
  type CitySettingsInput,
} from '@michikusa/core/contract/staff/citySettings';
import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../../db/database';
import {assertCurrentVersion} from '../../http/assertCurrentVersion';
import {listChangedFields} from '../auditLog/listChangedFields';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {
  getCitySettings,
  getCurrentLegalTexts,
  listAreas,
} from '../city/queries';
import {saveAreas} from './saveAreas';

export async function getEditableSettings(db: Database) {
  return {
    ...(await getCitySettings(db)),
    ...(await getCurrentLegalTexts(db)),
    areas: await listAreas(db),
  };
}

async function lockSettings(trx: DatabaseTransaction) {
  // Before the first set-up there is no row to lock.
  await sql`select pg_advisory_xact_lock(hashtext('city_settings'))`.execute(
    trx,
  );
  const row = await trx
    .selectFrom('citySettings')
    .select('version')
    .executeTakeFirst();
  return row && getEditableSettings(trx);
}

export async function saveSettings(
  trx: DatabaseTransaction,
  staffId: string,
  input: CitySettingsInput,
  now: Date,
) {
  const previous = await lockSettings(trx);
  assertCurrentVersion(previous?.version ?? UNSAVED_VERSION, input.version);
  const fieldNames = Object.keys(input);
  const changedFields = previous
    ? listChangedFields<CitySettingsInput>(previous, input, fieldNames)
    : fieldNames;

  const {areas, terms, privacy, termsEn, privacyEn, ...settings} = input;
  const columns = {...settings, version: input.version + 1};
  await trx
    .insertInto('citySettings')
    .values(columns)
    .onConflict(conflict => conflict.column('isSingleton').doUpdateSet(columns))
    .execute();
  if (changedFields.includes('areas')) {
    await saveAreas(trx, areas);
  }
  const legalTexts = {terms, privacy, termsEn, privacyEn};
  if (changedFields.some(name => name in legalTexts)) {
    const termsVersion = (previous?.termsVersion ?? 0) + 1;
    await trx
      .insertInto('legalTexts')
      .values({...legalTexts, termsVersion, createdAt: now})
      .execute();
  }

  await recordAuditEvent(
    trx,
    previous
      ? {
          staffId,
          action: 'citySettings.update',
          details: {changedFields: changedFields.join()},
        }
      : {staffId, action: 'citySettings.create', targetLabel: input.name},
    now,
  );
  return getEditableSettings(trx);
}
