import {ApiError} from '@michikusa/core/contract/errors';
import type {
  Adjustment,
  AdjustmentResult,
} from '@michikusa/core/contract/staff/helpDesk';
import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import {createIdReusedError, findEarlierAttempt} from '../../http/idempotency';
import {getPointSummary} from '../../ledger/balances';
import {lockWalker, postLedgerEntry} from '../../ledger/postings';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import type {WalkerAccess} from './walkerAudit';

export function adjustPoints(
  {db, clock}: ServerContext,
  access: WalkerAccess,
  request: Adjustment,
): Promise<AdjustmentResult> {
  const {walkerId} = access;
  const {id, amount, reason} = request;
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const stored = await findEarlierAttempt(trx, 'pointAdjustments', {
      ...request,
      walkerId,
    });
    if (stored) {
      return stored;
    }

    const now = clock.now();
    const {balance} = await getPointSummary(trx, walkerId, now);
    const balanceAfter = balance + amount;
    if (balanceAfter < 0) {
      throw new ApiError(
        'insufficient_points',
        `amount ${amount} exceeds the balance of ${balance}`,
        {balance},
      );
    }
    await trx
      .insertInto('pointAdjustments')
      .values({
        ...request,
        ...access,
        balanceAfter,
        fiscalYear: getFiscalYearAt(now),
        createdAt: now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createIdReusedError(id));
    await postLedgerEntry(
      trx,
      {walkerId, kind: 'adjustment', refId: id, amount, label: reason},
      now,
    );
    await recordAuditEvent(
      trx,
      {
        ...access,
        action: 'walkers.adjustPoints',
        details: {pointChange: amount},
      },
      now,
    );
    return {amount, balanceAfter};
  });
}
