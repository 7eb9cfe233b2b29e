import {normalizeIP} from '@fastify/rate-limit';
import {ApiError} from '@michikusa/core/contract/errors';
import {addMilliseconds} from '@michikusa/core/rules/calendar';
import type {FastifyRequest} from 'fastify';
import {sql} from 'kysely';
import type {ServerContext} from '../context';
import {hashSecret} from './secrets';

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowMs: number;
}

/** The subject of per-address limits. An IPv6 subscriber controls a whole /64, which counts as one address. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/**
 * Counts one request by `subject` and throws `rate_limited` past the limit. The count
 * is in the database, so it holds across servers. Call it outside any transaction.
 */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const isExpired = sql`rate_limits.expires_at <= ${now}`;
  const counter = await context.db
    .insertInto('rateLimits')
    .values({
      keyHash: hashSecret(context.settings, `${limit.name}:${subject}`),
      requestCount: 1,
      expiresAt: addMilliseconds(now, limit.windowMs),
    })
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`case when ${isExpired} then 1 else rate_limits.request_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (counter.requestCount > limit.maxRequests) {
    const retryAfterSeconds = Math.ceil(
      (counter.expiresAt.getTime() - now.getTime()) / 1000,
    );
    throw new ApiError(
      'rate_limited',
      `Limit ${limit.name} allows ${limit.maxRequests} requests in ${limit.windowMs} ms`,
      {
        retryAfterSeconds,
      },
    );
  }
}
