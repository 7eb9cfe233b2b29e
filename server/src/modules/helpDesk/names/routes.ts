import {reportedNameRoutes} from '@michikusa/core/contract/staff/moderation';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../../context';
import {addRoute} from '../../../http/router';
import {readWithAudit} from '../walkerAudit';
import {listReportedNames} from './listReportedNames';
import {dismissReports, resetName} from './resolveReports';

export function registerReportedNameRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, reportedNameRoutes.list, ({staff, query}) =>
    readWithAudit(
      context,
      {staffId: staff.id, action: 'reportedNames.list'},
      () => listReportedNames(context.db, query),
    ),
  );

  addRoute(app, reportedNameRoutes.resetName, async ({staff, body}) => {
    await resetName(context, staff.id, body);
    return {};
  });

  addRoute(app, reportedNameRoutes.dismissReports, async ({staff, body}) => {
    await dismissReports(context, staff.id, body);
    return {};
  });
}
