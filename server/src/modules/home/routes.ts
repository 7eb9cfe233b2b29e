import {homeRoutes} from '@michikusa/core/contract/home';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getHome} from './getHome';

export function registerHomeRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, homeRoutes.getHome, ({walkerId}) => getHome(context, walkerId));
}
