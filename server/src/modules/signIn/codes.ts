import {ApiError} from '@michikusa/core/contract/errors';
import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@michikusa/core/contract/signIn';
import {addMilliseconds, MINUTE_MS} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {DIGIT_ALPHABET, generateCode, hashSecret} from '../../security/secrets';

/** A code is valid only for the purpose that its message names. */
type CodePurpose = 'signIn' | 'accountDeletion' | 'recovery';

function hashCode(
  context: ServerContext,
  contact: string,
  code: string,
  purpose: CodePurpose,
): Buffer {
  return hashSecret(context.settings, `${purpose}:${contact}:${code}`);
}

/** Stores a new one-time code for `contact`, cancelling the previous one. */
export async function issueSignInCode(
  context: ServerContext,
  contact: string,
  purpose: CodePurpose = 'signIn',
): Promise<string> {
  const code = generateCode(DIGIT_ALPHABET, SIGN_IN_CODE_LENGTH);
  const codeState = {
    codeHash: hashCode(context, contact, code, purpose),
    attemptCount: 0,
    expiresAt: addMilliseconds(
      context.clock.now(),
      SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
    ),
  };
  await context.db
    .insertInto('signInCodes')
    .values({contactHash: hashSecret(context.settings, contact), ...codeState})
    .onConflict(conflict =>
      conflict.column('contactHash').doUpdateSet(codeState),
    )
    .execute();
  return code;
}

export function createInvalidCodeError(): ApiError {
  return new ApiError(
    'invalid_sign_in_code',
    'code is wrong, expired, used or out of attempts',
  );
}

/**
 * Spends one attempt, and the code itself if it matches. Returns whether it did.
 * `trx` must commit on a mismatch too, so that the attempt is counted.
 */
export async function spendCodeAttempt(
  trx: DatabaseTransaction,
  context: ServerContext,
  contact: string,
  code: string,
  purpose: CodePurpose,
): Promise<boolean> {
  const contactHash = hashSecret(context.settings, contact);
  const stored = await trx
    .updateTable('signInCodes')
    .set(eb => ({attemptCount: eb('attemptCount', '+', 1)}))
    .where('contactHash', '=', contactHash)
    .where('attemptCount', '<', MAX_SIGN_IN_CODE_ATTEMPTS)
    .where('expiresAt', '>', context.clock.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (!stored?.codeHash.equals(hashCode(context, contact, code, purpose))) {
    return false;
  }
  await trx
    .deleteFrom('signInCodes')
    .where('contactHash', '=', contactHash)
    .execute();
  return true;
}

export async function consumeSignInCode(
  context: ServerContext,
  contact: string,
  code: string,
  purpose: CodePurpose = 'signIn',
): Promise<void> {
  const isMatch = await context.db
    .transaction()
    .execute(trx => spendCodeAttempt(trx, context, contact, code, purpose));
  if (!isMatch) {
    throw createInvalidCodeError();
  }
}
