import {ApiError} from '@michikusa/core/contract/errors';
import type {Credentials} from '@michikusa/core/contract/staff/session';
import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import {consumeRateLimit, type RateLimit} from '../../security/rateLimit';
import {verifyPassword} from './passwordHash';

// A sign-in checks the password twice: once for the code and once with it.
const CHECKS_PER_ACCOUNT: RateLimit = {
  name: 'staffPasswordChecksPerAccount',
  maxRequests: 20,
  windowMs: 15 * MINUTE_MS,
};
export const REQUESTS_PER_ADDRESS: RateLimit = {
  name: 'staffAuthenticationsPerAddress',
  maxRequests: 400,
  windowMs: 10 * MINUTE_MS,
};

/** Returns the active staff member whom `credentials` identify. */
export async function verifyCredentials(
  context: ServerContext,
  {email, password}: Credentials,
  ipAddress: string,
) {
  await consumeRateLimit(context, REQUESTS_PER_ADDRESS, ipAddress);
  await consumeRateLimit(context, CHECKS_PER_ACCOUNT, email);
  const staff = await context.db
    .selectFrom('staffMembers')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('isActive', '=', true)
    .executeTakeFirst();
  const isMatch = await verifyPassword(password, staff?.passwordHash ?? null);
  if (!staff || !isMatch) {
    throw new ApiError(
      'invalid_credentials',
      'email and password match no active staff member',
    );
  }
  return {id: staff.id};
}
