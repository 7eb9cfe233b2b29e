import {stepHistoryRoutes} from '@michikusa/core/contract/stepHistory';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getStepHistory} from './getStepHistory';

export function registerStepHistoryRoutes(
  app: FastifyInstance,
  {db}: ServerContext,
): void {
  addRoute(app, stepHistoryRoutes.getStepHistory, ({walkerId, query}) =>
    getStepHistory(db, walkerId, query),
  );
}
