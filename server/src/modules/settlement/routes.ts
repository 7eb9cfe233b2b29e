import {settlementRoutes} from '@michikusa/core/contract/staff/settlement';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {sendCsv} from '../../http/sendCsv';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {buildSettlementCsv} from './buildSettlementCsv';
import {getForecast} from './getForecast';
import {getPlan, savePlan} from './plans';
import {addSchoolReportRoutes} from './schoolReports';
import {approveSettlement, getSettlement} from './settlements';
import {listYears} from './years';

/** Holds the largest valid list of targets. */
const PLAN_BODY_LIMIT_BYTES = 1024 * 1024;

export function registerSettlementRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;

  addSchoolReportRoutes(app, context);
  addRoute(app, settlementRoutes.listYears, async () => ({
    years: await listYears(db, clock.now()),
  }));
  addRoute(app, settlementRoutes.getPlan, ({params}) =>
    getPlan(db, params.fiscalYear),
  );
  addRoute(
    app,
    settlementRoutes.savePlan,
    ({staff, params, body}) =>
      savePlan(context, staff.id, params.fiscalYear, body),
    {bodyLimit: PLAN_BODY_LIMIT_BYTES},
  );
  addRoute(app, settlementRoutes.getForecast, ({params}) =>
    getForecast(context, params.fiscalYear),
  );
  addRoute(app, settlementRoutes.getSettlement, ({params}) =>
    getSettlement(context, params.fiscalYear),
  );
  addRoute(app, settlementRoutes.approveSettlement, ({staff, params, body}) =>
    approveSettlement(context, staff.id, params.fiscalYear, body.previewHash),
  );
  addRoute(
    app,
    settlementRoutes.exportCsv,
    async ({staff, params, query, reply}) => {
      const settlement = await getSettlement(context, params.fiscalYear);
      await recordAuditEvent(
        db,
        {
          staffId: staff.id,
          action: 'settlements.export',
          targetLabel: String(params.fiscalYear),
        },
        clock.now(),
      );
      return sendCsv(reply, buildSettlementCsv(settlement, query.language));
    },
  );
}
