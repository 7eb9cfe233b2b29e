import type {ServerContext} from '../context';
import type {ROUTE_REGISTRARS} from '../modules';
import {registerAuditLogRoutes} from '../modules/auditLog/routes';
import {registerStaffDrawRoutes} from '../modules/draws/staffRoutes';
import {registerHelpDeskRoutes} from '../modules/helpDesk/routes';
import {registerImportRoutes} from '../modules/imports/routes';
import {registerPublishingRoutes} from '../modules/publishing/routes';
import {registerReconciliationRoutes} from '../modules/reconciliation/routes';
import {registerReportRoutes} from '../modules/reports/routes';
import {registerSettlementRoutes} from '../modules/settlement/routes';

type RouteRegistrar = (typeof ROUTE_REGISTRARS)[number];

/** Staff modules whose searches, reports and exports read whole tables. */
const STAFF_DATABASE_REGISTRARS: RouteRegistrar[] = [
  registerAuditLogRoutes,
  registerHelpDeskRoutes,
  registerImportRoutes,
  registerPublishingRoutes,
  registerReconciliationRoutes,
  registerReportRoutes,
  registerSettlementRoutes,
  registerStaffDrawRoutes,
];

export function getRegistrarContext(
  registrar: RouteRegistrar,
  context: ServerContext,
): ServerContext {
  return context.staffDatabase && STAFF_DATABASE_REGISTRARS.includes(registrar)
    ? {...context, ...context.staffDatabase}
    : context;
}
