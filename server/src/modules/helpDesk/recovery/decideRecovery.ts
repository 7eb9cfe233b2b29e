import {ApiError} from '@michikusa/core/contract/errors';
import type {ServerContext} from '../../../context';
import {mapViolation, UNIQUE_VIOLATION} from '../../../db/constraintErrors';
import type {DatabaseTransaction} from '../../../db/database';
import type {RecoveryOutcome} from '../../../db/schema';
import {requireFound} from '../../../http/requireFound';
import {lockWalker} from '../../../ledger/postings';
import {recordAuditEvent} from '../../auditLog/recordAuditEvent';
import {endActiveSession} from '../../signIn/sessions';
import {createContactInUseError, releaseContact} from './newContact';
import {sendRecoveryNotice} from './notices';

interface Decision {
  outcome: RecoveryOutcome;
  decidedBy: string;
  decidedAt: Date;
}

/** Locks the recovery's walker, and stores `decision` if the recovery is still pending. */
async function saveDecision(
  trx: DatabaseTransaction,
  recoveryId: string,
  decision: Decision,
) {
  const recovery = requireFound(
    await trx
      .selectFrom('accountRecoveries')
      .selectAll()
      .where('id', '=', recoveryId)
      .executeTakeFirst(),
    `Recovery ${recoveryId}`,
  );
  if (
    decision.outcome === 'approved' &&
    decision.decidedBy === recovery.requestedBy
  ) {
    throw new ApiError(
      'recovery_self_approval',
      `Recovery ${recoveryId} needs an approver other than its requester`,
    );
  }
  const {language} = await lockWalker(trx, recovery.walkerId);
  await trx
    .updateTable('accountRecoveries')
    .set(decision)
    .where('id', '=', recoveryId)
    .where('outcome', 'is', null)
    .where('expiresAt', '>', decision.decidedAt)
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'recovery_closed',
          `Recovery ${recoveryId} is decided or expired`,
        ),
    );
  return {...recovery, language};
}

/** Starts no session: the walker signs in with a code that only the new contact receives. */
export async function approveRecovery(
  context: ServerContext,
  staffId: string,
  recoveryId: string,
): Promise<void> {
  const now = context.clock.now();
  const approvedRecovery = await context.db.transaction().execute(async trx => {
    const recovery = await saveDecision(trx, recoveryId, {
      outcome: 'approved',
      decidedBy: staffId,
      decidedAt: now,
    });
    const {walkerId, newContact} = recovery;
    await releaseContact(trx, newContact);
    await trx
      .updateTable('walkers')
      .set({contact: newContact})
      .where('id', '=', walkerId)
      .execute()
      .catch(mapViolation(UNIQUE_VIOLATION, createContactInUseError));
    await endActiveSession(trx, walkerId, 'transferred', now);
    await recordAuditEvent(
      trx,
      {staffId, walkerId, action: 'recoveries.approve'},
      now,
    );
    return recovery;
  });
  await sendRecoveryNotice(context, approvedRecovery);
}

export function cancelRecovery(
  {db, clock}: ServerContext,
  staffId: string,
  recoveryId: string,
): Promise<void> {
  const now = clock.now();
  return db.transaction().execute(async trx => {
    const {walkerId} = await saveDecision(trx, recoveryId, {
      outcome: 'cancelled',
      decidedBy: staffId,
      decidedAt: now,
    });
    await recordAuditEvent(
      trx,
      {staffId, walkerId, action: 'recoveries.cancel'},
      now,
    );
  });
}
