import Fastify, {type FastifyInstance} from 'fastify';
import type pg from 'pg';
import {Gauge, Histogram, type Registry} from 'prom-client';
import type {ServerContext} from '../context';
import {countConnections} from '../db/database';
import {getRoutePattern} from './requestLog';

const DURATION_BUCKETS_SECONDS = [
  0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30,
];

// The queue schedules by the database's clock, so `now()` is right here.
const JOB_COUNTS_SQL = `
  select
    count(*) filter (where locked_at is null and attempts < max_attempts and run_at <= now()) as due,
    count(*) filter (where locked_at is not null) as running,
    count(*) filter (where last_error is not null) as failed
  from graphile_worker.jobs`;

function registerPoolGauge(
  registry: Registry,
  {pool, staffProcess}: ServerContext,
): void {
  new Gauge({
    name: 'michikusa_database_connections',
    help: 'Connections that are busy or idle, and queries waiting for one',
    labelNames: ['pool', 'state'],
    registers: [registry],
    collect() {
      const countsByPool = {
        walkers: countConnections(pool),
        staff: staffProcess?.getStatus()?.connectionCounts,
      };
      this.reset();
      for (const [poolName, counts] of Object.entries(countsByPool)) {
        for (const [state, count] of Object.entries(counts ?? {})) {
          this.labels(poolName, state).set(count);
        }
      }
    },
  });
}

function registerJobGauge(registry: Registry, pool: pg.Pool): void {
  new Gauge({
    name: 'michikusa_jobs',
    help: 'Jobs in the queue that all servers share; absent while the database is unavailable',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      // The other metrics must stay readable during a database outage.
      const result = await pool
        .query<Record<string, number>>(JOB_COUNTS_SQL)
        .catch(() => null);
      this.reset();
      for (const [state, jobCount] of Object.entries(result?.rows[0] ?? {})) {
        this.labels(state).set(jobCount);
      }
    },
  });
}

export function registerMetrics(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const registry = context.metricsRegistry;
  if (!registry) {
    return;
  }
  registerPoolGauge(registry, context);
  registerJobGauge(registry, context.pool);

  const requestDuration = new Histogram({
    name: 'michikusa_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    requestDuration.observe(
      {
        method: request.method,
        route: getRoutePattern(request),
        status: reply.statusCode,
      },
      reply.elapsedTime / 1000,
    );
    done();
  });
}

/** A server of its own, so that /metrics is never reachable through the public port. */
export function buildMetricsServer(registry: Registry): FastifyInstance {
  const app = Fastify({forceCloseConnections: true});
  app.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  return app;
}
