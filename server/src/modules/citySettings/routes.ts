import {staffMapRoutes} from '@michikusa/core/contract/staff/map';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getMapSettings} from './getMapSettings';

export function registerCitySettingsRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, staffMapRoutes.getMapSettings, () => getMapSettings(context));
}
