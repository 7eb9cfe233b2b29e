import {recoveryRoutes} from '@michikusa/core/contract/staff/recoveries';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../../context';
import {addRoute} from '../../../http/router';
import {readWithAudit} from '../walkerAudit';
import {approveRecovery, cancelRecovery} from './decideRecovery';
import {listRecoveries} from './listRecoveries';
import {requestRecovery} from './requestRecovery';
import {sendRecoveryCode} from './sendRecoveryCode';

export function registerRecoveryRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, recoveryRoutes.list, ({staff, query}) =>
    readWithAudit(context, {staffId: staff.id, action: 'recoveries.list'}, () =>
      listRecoveries(context.db, query, context.clock.now()),
    ),
  );

  addRoute(app, recoveryRoutes.sendCode, async ({staff, body, request}) => {
    await sendRecoveryCode(context, request, staff.id, body);
    return {};
  });

  addRoute(app, recoveryRoutes.requestRecovery, async ({staff, body}) => {
    await requestRecovery(context, staff.id, body);
    return {};
  });

  addRoute(app, recoveryRoutes.approveRecovery, async ({staff, params}) => {
    await approveRecovery(context, staff.id, params.id);
    return {};
  });

  addRoute(app, recoveryRoutes.cancelRecovery, async ({staff, params}) => {
    await cancelRecovery(context, staff.id, params.id);
    return {};
  });
}
