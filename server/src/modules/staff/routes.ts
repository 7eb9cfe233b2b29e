import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {registerStaffSessionRoutes} from './sessionRoutes';

export function registerStaffRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerStaffSessionRoutes(app, context);
}
