import {
  TRANSFER_CODE_LENGTH,
  TRANSFER_CODE_LIFETIME_DAYS,
  type IssuedTransferCode,
} from '@michikusa/core/contract/account';
import {ApiError} from '@michikusa/core/contract/errors';
import type {Session} from '@michikusa/core/contract/signIn';
import {addMilliseconds, DAY_MS} from '@michikusa/core/rules/calendar';
import {UNAMBIGUOUS_ALPHABET} from '@michikusa/core/rules/typedText';
import type {ServerContext} from '../../context';
import {lockWalker} from '../../ledger/postings';
import {sendMessage} from '../../messaging/sendMessage';
import {generateCode, hashSecret} from '../../security/secrets';
import {replaceSession} from '../signIn/sessions';
import {buildTransferMessage} from './transferMessage';

export async function issueTransferCode(
  context: ServerContext,
  walkerId: string,
): Promise<IssuedTransferCode> {
  const code = generateCode(UNAMBIGUOUS_ALPHABET, TRANSFER_CODE_LENGTH);
  const codeHash = hashSecret(context.settings, code);
  const expiresAt = addMilliseconds(
    context.clock.now(),
    TRANSFER_CODE_LIFETIME_DAYS * DAY_MS,
  );
  const {contact, language} = await context.db
    .transaction()
    .execute(async trx => {
      const walker = await lockWalker(trx, walkerId);
      await trx
        .insertInto('transferCodes')
        .values({walkerId, codeHash, expiresAt})
        .onConflict(conflict =>
          conflict.column('walkerId').doUpdateSet({codeHash, expiresAt}),
        )
        .execute();
      return walker;
    });

  const isDelivered = await sendMessage(
    context,
    contact,
    buildTransferMessage(code, language),
  ).then(
    () => true,
    () => false,
  );
  return {code, expiresAt: expiresAt.toISOString(), isDelivered};
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    'invalid_transfer_code',
    'code is wrong, expired, cancelled or used',
  );
}

export function redeemTransferCode(
  {db, clock, settings}: ServerContext,
  code: string,
): Promise<Session> {
  const codeHash = hashSecret(settings, code);
  const now = clock.now();
  return db.transaction().execute(async trx => {
    const {walkerId} = await trx
      .selectFrom('transferCodes')
      .select('walkerId')
      .where('codeHash', '=', codeHash)
      .where('expiresAt', '>', now)
      .executeTakeFirstOrThrow(createInvalidCodeError);
    await lockWalker(trx, walkerId);
    // Of two phones racing on one code, the second finds nothing left to delete.
    await trx
      .deleteFrom('transferCodes')
      .where('codeHash', '=', codeHash)
      .returning('walkerId')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    return replaceSession(trx, walkerId, 'transferred', now);
  });
}
