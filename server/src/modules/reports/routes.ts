import {reportRoutes} from '@michikusa/core/contract/staff/reports';
import {HOUR_MS, toJapanDate} from '@michikusa/core/rules/calendar';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {requireFound} from '../../http/requireFound';
import {addRoute} from '../../http/router';
import {sendCsv} from '../../http/sendCsv';
import {enqueueJob} from '../../jobs/enqueueJob';
import {consumeRateLimit, type RateLimit} from '../../security/rateLimit';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {getDashboard} from './getDashboard';
import {computeReportsJob} from './jobs';
import {registerSurveyResultRoutes} from './surveyRoutes';
import {REPORT_TEXTS} from './tables/texts';
import {toCsvRows} from './tables/toCsvRows';

/** For all staff together. */
const RECOMPUTATIONS_PER_CITY: RateLimit = {
  name: 'reportRecomputationsPerCity',
  maxRequests: 6,
  windowMs: HOUR_MS,
};

export function registerReportRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;

  addRoute(app, reportRoutes.getDashboard, async ({query}) => ({
    dashboard: await getDashboard(db, query, clock.now()),
  }));

  addRoute(
    app,
    reportRoutes.exportReport,
    async ({params: {name}, query, staff, reply}) => {
      const dashboard = await getDashboard(db, query, clock.now());
      const {reports, month, computedAt} = requireFound(
        dashboard ?? undefined,
        `Report ${name}`,
      );
      const table = reports[name];
      await recordAuditEvent(
        db,
        {
          staffId: staff.id,
          action: 'reports.export',
          details: {reportName: name},
        },
        clock.now(),
      );
      return sendCsv(reply, {
        fileName: `${name}-${month.slice(0, 7)}-computed-${toJapanDate(new Date(computedAt))}.csv`,
        header: [table.labelHeader, ...table.valueHeaders],
        rows: toCsvRows(table, REPORT_TEXTS[query.language]),
      });
    },
  );

  addRoute(app, reportRoutes.recomputeReports, async ({staff}) => {
    await consumeRateLimit(context, RECOMPUTATIONS_PER_CITY, 'city');
    await db.transaction().execute(async trx => {
      await enqueueJob(trx, computeReportsJob);
      await recordAuditEvent(
        trx,
        {staffId: staff.id, action: 'reports.recompute'},
        clock.now(),
      );
    });
    return {};
  });

  registerSurveyResultRoutes(app, context);
}
