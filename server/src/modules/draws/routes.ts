import {createGunzip} from 'node:zlib';
import {drawRoutes} from '@michikusa/core/contract/draws';
import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {
  consumeRateLimit,
  getClientAddress,
  type RateLimit,
} from '../../security/rateLimit';
import {claimPrize} from './claimPrize';
import {
  getCompressedRecord,
  getDrawResult,
  getDrawSummary,
} from './drawQueries';
import {selectOwnPrizes, toPrize} from './prizeQueries';

const RECORD_DOWNLOADS_PER_ADDRESS: RateLimit = {
  name: 'drawRecordsPerAddress',
  maxRequests: 120,
  windowMs: MINUTE_MS,
};

export function registerDrawRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;

  addRoute(app, drawRoutes.getSummary, ({params}) =>
    getDrawSummary(context, params.id),
  );

  addRoute(app, drawRoutes.downloadRecord, async ({params, request, reply}) => {
    await consumeRateLimit(
      context,
      RECORD_DOWNLOADS_PER_ADDRESS,
      getClientAddress(request),
    );
    const compressedRecord = await getCompressedRecord(db, params.id);
    return reply
      .type('application/json; charset=utf-8')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .header(
        'content-disposition',
        `attachment; filename="draw-${params.id}.json"`,
      )
      .send(createGunzip().end(compressedRecord));
  });

  addRoute(app, drawRoutes.getResult, ({walkerId, params}) =>
    getDrawResult(context, walkerId, params.id),
  );

  addRoute(app, drawRoutes.claimPrize, async ({walkerId, params, body}) => {
    await claimPrize(context, walkerId, params.id, body);
    return getDrawResult(context, walkerId, params.id);
  });

  addRoute(app, drawRoutes.listPrizes, async ({walkerId}) => {
    const rows = await selectOwnPrizes(db, walkerId, clock.now()).execute();
    return {prizes: rows.map(toPrize)};
  });
}
