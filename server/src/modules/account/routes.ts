import {accountRoutes} from '@michikusa/core/contract/account';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toJapanDate,
} from '@michikusa/core/rules/calendar';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {
  consumeRateLimit,
  getClientAddress,
  type RateLimit,
} from '../../security/rateLimit';
import {collectAccountData} from './collectAccountData';
import {deleteAccount} from './deleteAccount';
import {
  createExportLink,
  exportRoutes,
  getExportLinkOwnerId,
} from './exportLinks';
import {claimShareAward, isShareAwardAvailable} from './shareAward';
import {issueTransferCode, redeemTransferCode} from './transferCodes';

const TRANSFER_CODES_PER_WALKER: RateLimit = {
  name: 'transferCodesPerWalker',
  maxRequests: 10,
  windowMs: DAY_MS,
};
const TRANSFERS_PER_ADDRESS: RateLimit = {
  name: 'transfersPerAddress',
  maxRequests: 200,
  windowMs: 10 * MINUTE_MS,
};
const EXPORTS_PER_WALKER: RateLimit = {
  name: 'exportsPerWalker',
  maxRequests: 20,
  windowMs: HOUR_MS,
};

export function registerAccountRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;

  addRoute(app, accountRoutes.getShareAward, async ({walkerId}) => ({
    isAvailable: await isShareAwardAvailable(db, walkerId),
  }));

  addRoute(app, accountRoutes.claimShareAward, async ({walkerId}) => ({
    pointsAwarded: await claimShareAward(db, walkerId, clock.now()),
  }));

  addRoute(app, accountRoutes.issueTransferCode, async ({walkerId}) => {
    await consumeRateLimit(context, TRANSFER_CODES_PER_WALKER, walkerId);
    return issueTransferCode(context, walkerId);
  });

  addRoute(app, accountRoutes.redeemTransferCode, async ({body, request}) => {
    await consumeRateLimit(
      context,
      TRANSFERS_PER_ADDRESS,
      getClientAddress(request),
    );
    return redeemTransferCode(context, body.code);
  });

  addRoute(app, accountRoutes.createExportLink, async ({walkerId}) => ({
    url: await createExportLink(context, walkerId),
  }));

  addRoute(app, exportRoutes.downloadExport, async ({query, reply}) => {
    const walkerId = await getExportLinkOwnerId(context, query.token);
    await consumeRateLimit(context, EXPORTS_PER_WALKER, walkerId);
    const data = await collectAccountData(db, walkerId);
    reply
      .type('application/json')
      .header('cache-control', 'no-store')
      .header(
        'content-disposition',
        `attachment; filename="michikusa-${toJapanDate(clock.now())}.json"`,
      );
    return JSON.stringify(data, null, 2);
  });

  addRoute(app, accountRoutes.deleteAccount, async ({walkerId}) => {
    await deleteAccount(context, walkerId);
    return {};
  });
}
