import {ApiError} from '@michikusa/core/contract/errors';
import {DAY_MS, HOUR_MS} from '@michikusa/core/rules/calendar';
import {JOIN_CODE_LENGTH} from '@michikusa/core/rules/groups';
import {
  normalizeCode,
  UNAMBIGUOUS_ALPHABET,
} from '@michikusa/core/rules/typedText';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {
  consumeRateLimit,
  getClientAddress,
  type RateLimit,
} from '../../security/rateLimit';
import {generateCode} from '../../security/secrets';

export const JOIN_CODES_PER_WALKER: RateLimit = {
  name: 'joinCodesPerWalker',
  maxRequests: 60,
  windowMs: DAY_MS,
};
/** A whole company may join from one office address on the day it hands out its code. */
export const JOIN_CODES_PER_ADDRESS: RateLimit = {
  name: 'joinCodesPerAddress',
  maxRequests: 5000,
  windowMs: HOUR_MS,
};

/** Every use of a code counts, right or wrong, so that a caller past the limit learns nothing. */
export async function limitJoinCodeLookups(
  context: ServerContext,
  walkerId: string,
  request: FastifyRequest,
): Promise<void> {
  await consumeRateLimit(context, JOIN_CODES_PER_WALKER, walkerId);
  await consumeRateLimit(
    context,
    JOIN_CODES_PER_ADDRESS,
    getClientAddress(request),
  );
}

export function selectGroupByCode(db: Database, typedCode: string) {
  return db
    .selectFrom('groups')
    .select('id')
    .where('joinCode', '=', normalizeCode(typedCode));
}

export function createUnknownCodeError(): ApiError {
  return new ApiError('unknown_join_code', 'No group or company has this code');
}

export async function generateUnusedJoinCode(db: Database): Promise<string> {
  const joinCode = generateCode(UNAMBIGUOUS_ALPHABET, JOIN_CODE_LENGTH);
  const isTaken = await selectGroupByCode(db, joinCode).executeTakeFirst();
  return isTaken ? generateUnusedJoinCode(db) : joinCode;
}
