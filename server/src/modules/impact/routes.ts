import {impactRoutes} from '@michikusa/core/contract/impact';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getSchoolPage} from './getSchoolPage';
import {listDonations, listGivingYears} from './giving';
import {getSchoolReport} from './reports';
import {getStandingDonation, replaceStandingDonation} from './standingDonation';

export function registerImpactRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, impactRoutes.getSchoolPage, ({walkerId, params}) =>
    getSchoolPage(context, walkerId, params.id),
  );
  addRoute(app, impactRoutes.getSchoolReport, ({params}) =>
    getSchoolReport(context, params.id),
  );
  addRoute(app, impactRoutes.listGivingYears, async ({walkerId}) => ({
    years: await listGivingYears(context, walkerId),
  }));
  addRoute(app, impactRoutes.listDonations, ({walkerId, params, query}) =>
    listDonations(context.db, walkerId, params.fiscalYear, query.beforeId),
  );
  addRoute(app, impactRoutes.getStandingDonation, ({walkerId}) =>
    getStandingDonation(context.db, walkerId),
  );
  addRoute(app, impactRoutes.saveStandingDonation, ({walkerId, body}) =>
    replaceStandingDonation(context, walkerId, body),
  );
  addRoute(app, impactRoutes.deleteStandingDonation, ({walkerId}) =>
    replaceStandingDonation(context, walkerId, null),
  );
}
