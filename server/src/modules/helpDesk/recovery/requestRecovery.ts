import {ApiError} from '@michikusa/core/contract/errors';
import {
  RECOVERY_LIFETIME_HOURS,
  type RecoveryRequest,
} from '@michikusa/core/contract/staff/recoveries';
import {addMilliseconds, HOUR_MS} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../../context';
import {
  assertSameRequest,
  createIdReusedError,
} from '../../../http/idempotency';
import {lockWalker} from '../../../ledger/postings';
import {isMailAddress, normalizeContact} from '../../../messaging/contact';
import {recordAuditEvent} from '../../auditLog/recordAuditEvent';
import {assertContactAvailable} from './newContact';

export async function requestRecovery(
  {db, clock, smsSender}: ServerContext,
  staffId: string,
  typedRequest: RecoveryRequest,
): Promise<void> {
  const newContact = normalizeContact(typedRequest.newContact);
  if (!isMailAddress(newContact) && !smsSender) {
    throw new ApiError(
      'sms_not_offered',
      'newContact is a phone number, but no SMS gateway is configured',
    );
  }
  const request = {...typedRequest, newContact};
  const {id, walkerId} = request;

  await db.transaction().execute(async trx => {
    const {contact: oldContact} = await lockWalker(trx, walkerId);
    const stored = await trx
      .selectFrom('accountRecoveries')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored) {
      assertSameRequest(request, stored);
      return;
    }
    if (newContact === oldContact) {
      throw new ApiError(
        'recovery_contact_unchanged',
        "newContact is the account's current contact",
      );
    }
    await assertContactAvailable(trx, newContact);

    const now = clock.now();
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
  });
}
