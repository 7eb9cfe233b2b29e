import {
  RECOVERY_LIFETIME_HOURS,
  type RecoveryRequest,
} from '@michikusa/core/contract/staff/recoveries';
import {addMilliseconds, HOUR_MS} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../../context';
import {
  createIdReusedError,
  findEarlierAttempt,
} from '../../../http/idempotency';
import {lockWalker} from '../../../ledger/postings';
import {normalizeContact} from '../../../messaging/contact';
import {recordAuditEvent} from '../../auditLog/recordAuditEvent';
import {createInvalidCodeError, spendCodeAttempt} from '../../signIn/codes';
import {assertContactUsable} from './newContact';

export async function requestRecovery(
  context: ServerContext,
  staffId: string,
  {code, ...typedRequest}: RecoveryRequest,
): Promise<void> {
  const newContact = normalizeContact(typedRequest.newContact);
  const request = {...typedRequest, newContact};
  const {id, walkerId} = request;

  const isVerified = await context.db.transaction().execute(async trx => {
    const {contact: oldContact} = await lockWalker(trx, walkerId);
    if (await findEarlierAttempt(trx, 'accountRecoveries', request)) {
      return true;
    }
    await assertContactUsable(trx, oldContact, newContact);
    if (!(await spendCodeAttempt(trx, context, newContact, code, 'recovery'))) {
      return false;
    }

    const now = context.clock.now();
    await trx
      .updateTable('accountRecoveries')
      .set({outcome: 'cancelled', decidedBy: staffId, decidedAt: now})
      .where('walkerId', '=', walkerId)
      .where('outcome', 'is', null)
      .execute();
    await trx
      .insertInto('accountRecoveries')
      .values({
        ...request,
        oldContact,
        requestedBy: staffId,
        createdAt: now,
        expiresAt: addMilliseconds(now, RECOVERY_LIFETIME_HOURS * HOUR_MS),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createIdReusedError(id));
    await recordAuditEvent(
      trx,
      {staffId, walkerId, action: 'recoveries.request'},
      now,
    );
    return true;
  });
  if (!isVerified) {
    throw createInvalidCodeError();
  }
}
