import {
  staffCompanyRoutes,
  type CompanyDetail,
} from '@michikusa/core/contract/staff/companies';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {matchSearchText, selectPage} from '../../db/paging';
import {addRoute} from '../../http/router';
import {generateUnusedJoinCode} from '../groups/joinCodes';
import {addContentRoutes} from './addContentRoutes';
import {createContentChanges} from './contentChanges';
import type {ContentStore} from './contentStore';
import {selectUsageCount} from './selectUsageCount';

function selectCompanies(db: Database) {
  return db
    .selectFrom('groups')
    .select(['id', 'name', 'joinCode', 'version'])
    .select(selectUsageCount('groups', 'memberships', 'groupId'))
    .where('kind', '=', 'company');
}

const companyStore: ContentStore<
  {name: string; joinCode?: string},
  CompanyDetail
> = {
  resource: 'companies',
  table: 'groups',

  find: (db, id) => selectCompanies(db).where('id', '=', id).executeTakeFirst(),

  async insert(trx, id, {name}, now) {
    const joinCode = await generateUnusedJoinCode(trx);
    await trx
      .insertInto('groups')
      .values({id, name, kind: 'company', joinCode, createdAt: now})
      .execute();
  },

  update: (trx, {id}, columns) =>
    trx.updateTable('groups').set(columns).where('id', '=', id).execute(),
};

export function addCompanyRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addContentRoutes(app, context, staffCompanyRoutes, {
    ...companyStore,
    list: (db, query) =>
      selectPage(
        db,
        selectCompanies(db).where(
          matchSearchText(['name', 'joinCode'], query.q),
        ),
        query,
      ),
  });

  const {getContent, updateContent} = createContentChanges(
    context,
    companyStore,
  );
  addRoute(
    app,
    staffCompanyRoutes.renewJoinCode,
    async ({staff, params, body}) => {
      const {name} = await getContent(context.db, params.id);
      const columns = {
        name,
        joinCode: await generateUnusedJoinCode(context.db),
      };
      return updateContent(staff.id, {...params, ...body}, columns);
    },
  );
}
