import {ApiError} from '@michikusa/core/contract/errors';
import type {ServerContext} from '../../context';
import {FOREIGN_KEY_VIOLATION, mapViolation} from '../../db/constraintErrors';
import type {DatabaseTransaction} from '../../db/database';
import {lockWalker} from '../../ledger/postings';
import {recordAuditEvent, type AuditEvent} from '../auditLog/recordAuditEvent';

/** The staff member who acts, and the walker who is acted on. */
export interface WalkerAccess {
  staffId: string;
  walkerId: string;
}

/** Returns what `read` finds only once the look has been recorded. */
export async function readWithAudit<Result>(
  {db, clock}: ServerContext,
  event: AuditEvent,
  read: () => Promise<Result>,
): Promise<Result> {
  const result = await read();
  await recordAuditEvent(db, event, clock.now()).catch(
    mapViolation(
      FOREIGN_KEY_VIOLATION,
      () =>
        new ApiError('not_found', `Walker ${event.walkerId} does not exist`),
    ),
  );
  return result;
}

/** Runs `applyChange` under the walker's lock, in one transaction with its audit event. */
export function changeWithAudit(
  {db, clock}: ServerContext,
  event: AuditEvent & WalkerAccess,
  applyChange: (trx: DatabaseTransaction) => Promise<unknown>,
): Promise<void> {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, event.walkerId);
    await applyChange(trx);
    await recordAuditEvent(trx, event, clock.now());
  });
}
