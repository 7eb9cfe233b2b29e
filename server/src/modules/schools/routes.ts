import {schoolRoutes} from '@michikusa/core/contract/schools';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';

export function registerSchoolRoutes(
  app: FastifyInstance,
  {db}: ServerContext,
): void {
  addRoute(app, schoolRoutes.listSchools, async () => ({
    schools: await db
      .selectFrom('schools')
      .select(['id', 'name', 'nameKana', 'type', 'ward'])
      .where('isActive', '=', true)
      .orderBy(eb => eb.fn.coalesce('nameKana', 'name'))
      .execute(),
  }));
}
