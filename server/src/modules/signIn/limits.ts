import {DAY_MS, MINUTE_MS} from '@michikusa/core/rules/calendar';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../../context';
import {
  consumeRateLimit,
  getClientAddress,
  type RateLimit,
} from '../../security/rateLimit';

const CODES_PER_CONTACT: RateLimit = {
  name: 'codesPerContact',
  maxRequests: 5,
  windowMs: 15 * MINUTE_MS,
};
const DAILY_CODES_PER_CONTACT: RateLimit = {
  name: 'dailyCodesPerContact',
  maxRequests: 20,
  windowMs: DAY_MS,
};
// Generous, because a whole carrier or city hall can share one address.
const CODES_PER_ADDRESS: RateLimit = {
  name: 'codesPerAddress',
  maxRequests: 1000,
  windowMs: 10 * MINUTE_MS,
};
const CODE_ATTEMPTS_PER_ADDRESS: RateLimit = {
  name: 'codeAttemptsPerAddress',
  maxRequests: 1200,
  windowMs: 10 * MINUTE_MS,
};

export async function limitCodeRequests(
  context: ServerContext,
  request: FastifyRequest,
  contact: string,
): Promise<void> {
  await consumeRateLimit(context, CODES_PER_ADDRESS, getClientAddress(request));
  await consumeRateLimit(context, CODES_PER_CONTACT, contact);
  await consumeRateLimit(context, DAILY_CODES_PER_CONTACT, contact);
}

/** Bounds guessing that is spread over many contacts. Each code also counts its own attempts. */
export function limitCodeAttempts(
  context: ServerContext,
  request: FastifyRequest,
): Promise<void> {
  return consumeRateLimit(
    context,
    CODE_ATTEMPTS_PER_ADDRESS,
    getClientAddress(request),
  );
}
