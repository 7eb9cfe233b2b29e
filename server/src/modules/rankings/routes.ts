import {rankingRoutes} from '@michikusa/core/contract/rankings';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getRanking} from './getRanking';
import {createLeaderListCache} from './leaderListCache';
import {reportName} from './reportName';

export function registerRankingRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const cache = createLeaderListCache(context.db);

  addRoute(app, rankingRoutes.getRanking, ({walkerId, query}) =>
    getRanking(context, cache, walkerId, query),
  );

  addRoute(app, rankingRoutes.reportName, async ({walkerId, body}) => {
    await reportName(context, walkerId, body);
    return {};
  });
}
