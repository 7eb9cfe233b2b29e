import {rankingRoutes} from '@michikusa/core/contract/rankings';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getRanking} from './getRanking';
import {createLeaderListCache} from './leaderListCache';
import {reportName} from './reportName';
import {serializeRanking} from './serializeRanking';

export function registerRankingRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const cache = createLeaderListCache(context.db);

  addRoute(app, rankingRoutes.getRanking, async ({walkerId, query, reply}) => {
    const ranking = await getRanking(context, cache, walkerId, query);
    reply.type('application/json; charset=utf-8').serializer(serializeRanking);
    return ranking;
  });

  addRoute(app, rankingRoutes.reportName, async ({walkerId, body}) => {
    await reportName(context, walkerId, body);
    return {};
  });
}
