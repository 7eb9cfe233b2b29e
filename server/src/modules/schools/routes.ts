import {schoolRoutes} from '@michikusa/core/contract/schools';
import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {estimateShares} from '../settlement/schoolTotals';

export function registerSchoolRoutes(
  app: FastifyInstance,
  {db, clock}: ServerContext,
): void {
  addRoute(app, schoolRoutes.listSchools, async () => ({
    schools: await db
      .selectFrom('schools')
      .select(['id', 'name', 'nameKana', 'type', 'ward'])
      .where('isActive', '=', true)
      .orderBy(eb => eb.fn.coalesce('nameKana', 'name'))
      .execute(),
  }));

  addRoute(app, schoolRoutes.listSchoolProgress, async () => {
    const {schools} = await estimateShares(db, getFiscalYearAt(clock.now()));
    return {schools: schools.filter(school => school.isActive)};
  });
}
