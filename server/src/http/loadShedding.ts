import underPressure from '@fastify/under-pressure';
import {ApiError} from '@michikusa/core/contract/errors';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../context';

const RETRY_AFTER_SECONDS = 5;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Probes are never shed: restarting or removing a busy server would overload the others. */
    isProbe?: boolean;
  }
}

/** Refuses new requests while the server is overloaded, before they cost a query. */
export async function registerLoadShedding(
  app: FastifyInstance,
  {pool, settings}: ServerContext,
): Promise<void> {
  if (!settings.loadLimits) {
    return;
  }
  const {maxEventLoopDelayMs, maxQueuedQueries} = settings.loadLimits;
  // The plugin only measures; the hook below refuses.
  await app.register(underPressure, {
    maxEventLoopDelay: maxEventLoopDelayMs,
    pressureHandler: () => undefined,
  });

  app.addHook('onRequest', (request, _reply, done) => {
    const isOverloaded =
      pool.waitingCount >= maxQueuedQueries || app.isUnderPressure();
    if (isOverloaded && !request.routeOptions.config.isProbe) {
      done(
        new ApiError('unavailable', 'The server is overloaded', {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        }),
      );
    } else {
      done();
    }
  });
}
