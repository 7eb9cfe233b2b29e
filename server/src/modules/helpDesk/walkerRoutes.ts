import {helpDeskRoutes} from '@michikusa/core/contract/staff/helpDesk';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {listLedgerEntries} from '../../ledger/history';
import type {StaffIdentity} from '../staff/sessions';
import {adjustPoints} from './adjustPoints';
import {correctSteps} from './correctSteps';
import {
  reinstateWalker,
  setRankingExclusion,
  suspendWalker,
} from './restrictions';
import {listStepDays} from './stepDays';
import {readWithAudit, type WalkerAccess} from './walkerAudit';
import {getWalkerDetail, searchWalkers} from './walkerQueries';

function getAccess(input: {
  staff: StaffIdentity;
  params: {id: string};
}): WalkerAccess {
  return {staffId: input.staff.id, walkerId: input.params.id};
}

export function registerWalkerRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;

  addRoute(app, helpDeskRoutes.searchWalkers, ({staff, body}) =>
    readWithAudit(context, {staffId: staff.id, action: 'walkers.search'}, () =>
      searchWalkers(db, body),
    ),
  );

  addRoute(app, helpDeskRoutes.getWalker, input =>
    readWithAudit(context, {...getAccess(input), action: 'walkers.view'}, () =>
      getWalkerDetail(db, input.params.id, clock.now()),
    ),
  );

  addRoute(app, helpDeskRoutes.listStepDays, input =>
    readWithAudit(
      context,
      {...getAccess(input), action: 'walkers.viewSteps'},
      async () => ({
        days: await listStepDays(
          db,
          input.params.id,
          input.query.month,
          toJapanDate(clock.now()),
        ),
      }),
    ),
  );

  addRoute(app, helpDeskRoutes.listLedgerEntries, input =>
    readWithAudit(
      context,
      {...getAccess(input), action: 'walkers.viewLedger'},
      () => listLedgerEntries(db, input.params.id, input.query),
    ),
  );

  addRoute(app, helpDeskRoutes.correctSteps, input =>
    correctSteps(context, getAccess(input), input.body),
  );

  addRoute(app, helpDeskRoutes.adjustPoints, input =>
    adjustPoints(context, getAccess(input), input.body),
  );

  addRoute(app, helpDeskRoutes.setRankingExclusion, async input => {
    await setRankingExclusion(context, getAccess(input), input.body.isExcluded);
    return {};
  });

  addRoute(app, helpDeskRoutes.suspendWalker, async input => {
    await suspendWalker(context, getAccess(input), input.body.reason);
    return {};
  });

  addRoute(app, helpDeskRoutes.reinstateWalker, async input => {
    await reinstateWalker(context, getAccess(input));
    return {};
  });
}
