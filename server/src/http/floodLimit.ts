import rateLimit from '@fastify/rate-limit';
import {ApiError} from '@michikusa/core/contract/errors';
import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {ServerSettings} from '../context';
import {getClientAddress} from '../security/rateLimit';

const DEFAULT_MAX_REQUESTS_PER_MINUTE = 1200;
const DEFAULT_MAX_ANONYMOUS_REQUESTS_PER_MINUTE = 30_000;

function getCallerId({caller}: FastifyRequest): string | undefined {
  return caller?.walkerId ?? caller?.staff?.id;
}

/**
 * Counts in memory, because a write per request would halve the rate of step sync. A signed-in
 * caller is counted by account, so the other customers of a carrier cannot use up their limit.
 */
export async function registerFloodLimit(
  app: FastifyInstance,
  settings: ServerSettings,
): Promise<void> {
  const {
    maxRequestsPerMinute = DEFAULT_MAX_REQUESTS_PER_MINUTE,
    maxAnonymousRequestsPerMinute = DEFAULT_MAX_ANONYMOUS_REQUESTS_PER_MINUTE,
  } = settings;

  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    keyGenerator: request => getCallerId(request) ?? getClientAddress(request),
    max: request =>
      getCallerId(request)
        ? maxRequestsPerMinute
        : maxAnonymousRequestsPerMinute,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, {max, ttl}) =>
      new ApiError(
        'rate_limited',
        `At most ${max} requests a minute are allowed`,
        {retryAfterSeconds: Math.ceil(ttl / 1000)},
      ),
  });
}
