import {rewardRoutes} from '@michikusa/core/contract/rewards';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {createEntry} from './createEntry';
import {getReward, listEnteredRewards, listRewards} from './queries';

export function registerRewardRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;

  addRoute(app, rewardRoutes.listRewards, async ({walkerId}) => ({
    rewards: await listRewards(db, walkerId, clock.now()),
  }));
  addRoute(app, rewardRoutes.getReward, ({walkerId, params}) =>
    getReward(db, walkerId, params.id, clock.now()),
  );
  addRoute(app, rewardRoutes.listEnteredRewards, async ({walkerId}) => ({
    rewards: await listEnteredRewards(db, walkerId, clock.now()),
  }));
  addRoute(app, rewardRoutes.createEntry, ({walkerId, body}) =>
    createEntry(context, walkerId, body),
  );
}
