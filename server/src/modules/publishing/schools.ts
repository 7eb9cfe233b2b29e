import {ApiError} from '@michikusa/core/contract/errors';
import {staffSchoolRoutes} from '@michikusa/core/contract/staff/schools';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {mapViolation, UNIQUE_VIOLATION} from '../../db/constraintErrors';
import type {Database} from '../../db/database';
import {matchSearchText, selectPage} from '../../db/paging';
import {addContentRoutes} from './addContentRoutes';
import {selectUsageCount} from './selectUsageCount';

const SEARCH_COLUMNS = ['name', 'nameKana', 'code', 'ward', 'address'];

const mapDuplicateCode = mapViolation(
  UNIQUE_VIOLATION,
  () => new ApiError('school_code_taken', 'code belongs to another school'),
);

function selectSchools(db: Database) {
  return db
    .selectFrom('schools')
    .selectAll()
    .select(selectUsageCount('schools', 'donations', 'schoolId'));
}

export function addSchoolRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addContentRoutes(app, context, staffSchoolRoutes, {
    resource: 'schools',
    table: 'schools',

    list(db, query) {
      const matches = selectSchools(db).where(
        matchSearchText(SEARCH_COLUMNS, query.q),
      );
      return selectPage(
        db,
        query.type ? matches.where('type', '=', query.type) : matches,
        query,
      );
    },

    find: (db, id) => selectSchools(db).where('id', '=', id).executeTakeFirst(),

    insert: (trx, id, input) =>
      trx
        .insertInto('schools')
        .values({...input, id})
        .execute()
        .catch(mapDuplicateCode),

    update: (trx, {id}, input) =>
      trx
        .updateTable('schools')
        .set(input)
        .where('id', '=', id)
        .execute()
        .catch(mapDuplicateCode),
  });
}
