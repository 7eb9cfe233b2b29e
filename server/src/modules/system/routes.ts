import {defineRoutes} from '@michikusa/core/contract/route';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {addRoute} from '../../http/router';

const systemRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/healthz',
    summary: 'Whether the process is running',
    access: 'public',
    response: z.object({status: z.string()}),
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/v1/openapi.json',
    summary: 'This document',
    access: 'public',
  },
});

export function registerSystemRoutes(app: FastifyInstance): void {
  addRoute(app, systemRoutes.getHealth, async () => ({status: 'ok'}));
  addRoute(app, systemRoutes.getOpenApiDocument, async () => app.swagger());
}
