import {
  staffDrawRoutes,
  staffPrizeRoutes,
} from '@michikusa/core/contract/staff/draws';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {sendCsv} from '../../http/sendCsv';
import {cancelReward} from './cancelReward';
import {discloseAddress} from './discloseAddress';
import {dispatchPrizes} from './dispatchPrizes';
import {exportDispatchList} from './exportDispatchList';
import {releasePrize} from './releasePrize';
import {runDraw} from './runDraw';
import {getDrawDetail, listDraws, listEntrants} from './staffDrawQueries';
import {listPrizes} from './staffPrizeQueries';

export function registerStaffDrawRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;

  addRoute(app, staffDrawRoutes.list, ({query}) =>
    listDraws(db, query, clock.now()),
  );
  addRoute(app, staffDrawRoutes.get, ({params}) =>
    getDrawDetail(context, params.id),
  );
  addRoute(app, staffDrawRoutes.listEntrants, ({query}) =>
    listEntrants(db, query, clock.now()),
  );
  addRoute(app, staffDrawRoutes.run, async ({staff, params}) => {
    await runDraw(context, staff.id, params.id);
    return getDrawDetail(context, params.id);
  });
  addRoute(app, staffDrawRoutes.cancel, async ({staff, params, body}) => {
    await cancelReward(context, staff.id, params.id, body.reason);
    return getDrawDetail(context, params.id);
  });

  addRoute(app, staffPrizeRoutes.list, ({query}) =>
    listPrizes(db, query, clock.now()),
  );
  addRoute(app, staffPrizeRoutes.getAddress, ({staff, params}) =>
    discloseAddress(context, staff.id, params.id),
  );
  addRoute(app, staffPrizeRoutes.exportCsv, async ({staff, body, reply}) =>
    sendCsv(reply, await exportDispatchList(context, staff.id, body)),
  );
  addRoute(app, staffPrizeRoutes.dispatch, async ({staff, body}) => {
    await dispatchPrizes(context, staff.id, body);
    return {};
  });
  addRoute(app, staffPrizeRoutes.release, async ({staff, params}) => {
    await releasePrize(context, staff.id, params.id);
    return {};
  });
}
