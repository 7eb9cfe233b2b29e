import {reconciliationRoutes} from '@michikusa/core/contract/staff/reconciliation';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {findLatestResult, listStoredDifferences} from './results';

export function registerReconciliationRoutes(
  app: FastifyInstance,
  {db, clock}: ServerContext,
): void {
  addRoute(app, reconciliationRoutes.getLatestResult, async () => ({
    result: await findLatestResult(db, clock.now()),
  }));

  addRoute(app, reconciliationRoutes.listDifferences, async ({staff}) => {
    const differences = await listStoredDifferences(db);
    if (differences.some(difference => difference.walkerId !== null)) {
      await recordAuditEvent(
        db,
        {staffId: staff.id, action: 'reconciliation.view'},
        clock.now(),
      );
    }
    return {differences};
  });
}
