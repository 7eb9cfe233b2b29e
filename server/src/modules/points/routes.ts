import {pointRoutes} from '@michikusa/core/contract/points';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getPointSummary} from '../../ledger/balances';
import {listLedgerEntries} from '../../ledger/history';

export function registerPointRoutes(
  app: FastifyInstance,
  {db, clock}: ServerContext,
): void {
  addRoute(app, pointRoutes.getSummary, ({walkerId}) =>
    getPointSummary(db, walkerId, clock.now()),
  );
  addRoute(app, pointRoutes.listLedgerEntries, ({walkerId, query}) =>
    listLedgerEntries(db, walkerId, query),
  );
}
