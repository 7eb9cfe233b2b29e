import {defineRoutes} from '@michikusa/core/contract/route';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';

const PROBE_OPTIONS = {
  config: {isProbe: true, rateLimit: false},
  logLevel: 'error',
} as const;

const probeResponseSchema = z.object({status: z.string()});

const systemRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/healthz',
    summary: 'Whether the process is running',
    access: 'public',
    response: probeResponseSchema,
  },
  getReadiness: {
    method: 'GET',
    path: '/readyz',
    summary: 'Whether the server can reach its database',
    access: 'public',
    response: probeResponseSchema,
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/v1/openapi.json',
    summary: 'This document',
    access: 'public',
  },
});

export function registerSystemRoutes(
  app: FastifyInstance,
  {pool}: ServerContext,
): void {
  addRoute(
    app,
    systemRoutes.getHealth,
    async () => ({status: 'ok'}),
    PROBE_OPTIONS,
  );
  addRoute(
    app,
    systemRoutes.getReadiness,
    async () => {
      await pool.query('select 1');
      return {status: 'ok'};
    },
    PROBE_OPTIONS,
  );
  addRoute(app, systemRoutes.getOpenApiDocument, async () => app.swagger());
}
