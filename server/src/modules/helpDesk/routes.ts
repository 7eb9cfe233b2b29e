import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {registerReportedNameRoutes} from './names/routes';
import {registerRecoveryRoutes} from './recovery/routes';
import {registerReviewRoutes} from './review/routes';
import {registerWalkerRoutes} from './walkerRoutes';

export function registerHelpDeskRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerWalkerRoutes(app, context);
  registerRecoveryRoutes(app, context);
  registerReportedNameRoutes(app, context);
  registerReviewRoutes(app, context);
}
