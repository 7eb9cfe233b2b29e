import {ApiError} from '@michikusa/core/contract/errors';
import type {ImportedSchool} from '@michikusa/core/contract/staff/imports';
import {mapViolation, UNIQUE_VIOLATION} from '../../../db/constraintErrors';
import type {ImportTarget} from '../runImport';
import {SCHOOL_RULES, type StoredSchool} from './schoolRules';

const mapTakenCode = mapViolation(
  UNIQUE_VIOLATION,
  () =>
    new ApiError(
      'import_outdated',
      'A school with the same code was created during the import',
    ),
);

export const SCHOOL_TARGET: ImportTarget<ImportedSchool, StoredSchool> = {
  kind: 'schools',
  rules: SCHOOL_RULES,

  listStored: db =>
    db
      .selectFrom('schools')
      .select(['id', 'code', 'name', 'nameKana', 'type', 'ward', 'address'])
      .orderBy('isActive', 'desc')
      .orderBy('id')
      .execute(),

  lockStored: trx =>
    trx
      .selectFrom('schools')
      .select('id')
      .orderBy('id')
      .forNoKeyUpdate()
      .execute(),

  async writeRecords(trx, writes) {
    await trx
      .insertInto('schools')
      .values(writes.map(({isNew, ...school}) => school))
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(eb => ({
          name: eb.ref('excluded.name'),
          type: eb.ref('excluded.type'),
          code: eb.fn.coalesce('excluded.code', 'schools.code'),
          nameKana: eb.fn.coalesce('excluded.nameKana', 'schools.nameKana'),
          ward: eb.fn.coalesce('excluded.ward', 'schools.ward'),
          address: eb.fn.coalesce('excluded.address', 'schools.address'),
          version: eb('schools.version', '+', 1),
        })),
      )
      .execute()
      .catch(mapTakenCode);
  },
};
