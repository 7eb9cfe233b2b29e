import {stepRoutes} from '@michikusa/core/contract/steps';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {syncSteps} from './syncSteps';

export function registerStepRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, stepRoutes.syncSteps, ({walkerId, body}) =>
    syncSteps(context, walkerId, body.days),
  );
}
