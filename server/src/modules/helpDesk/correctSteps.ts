import {ApiError} from '@michikusa/core/contract/errors';
import type {
  Correction,
  CorrectionResult,
} from '@michikusa/core/contract/staff/helpDesk';
import {getFiscalYearAt, toJapanDate} from '@michikusa/core/rules/calendar';
import {
  calculateCorrection,
  getEarningStatus,
} from '@michikusa/core/rules/corrections';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {createIdReusedError, findEarlierAttempt} from '../../http/idempotency';
import {getPointSummary} from '../../ledger/balances';
import {lockWalker, postLedgerEntry} from '../../ledger/postings';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {completeDueVirtualRuns} from '../courses/virtualRuns';
import {getCreditedPointsByDate} from './stepDays';
import type {WalkerAccess} from './walkerAudit';

/** Stores the source record, pins the day and moves the points. */
async function saveCorrection(
  trx: DatabaseTransaction,
  correction: Correction & WalkerAccess & CorrectionResult,
  now: Date,
): Promise<void> {
  const {id, staffId, walkerId, date, steps, reason, amount} = correction;
  const previousSteps = trx
    .selectFrom('dailySteps')
    .select('steps')
    .where('walkerId', '=', walkerId)
    .where('date', '=', date);
  await trx
    .insertInto('stepCorrections')
    .values({
      ...correction,
      previousSteps,
      fiscalYear: getFiscalYearAt(now),
      createdAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createIdReusedError(id));

  const pinnedFields = {steps, correctionReason: reason};
  await trx
    .insertInto('dailySteps')
    .values({walkerId, date, syncedAt: now, ...pinnedFields})
    .onConflict(conflict =>
      conflict.columns(['walkerId', 'date']).doUpdateSet(pinnedFields),
    )
    .execute();

  if (amount !== 0) {
    await postLedgerEntry(
      trx,
      {
        walkerId,
        kind: 'adjustment',
        refId: `correction:${id}`,
        amount,
        date,
        label: reason,
      },
      now,
    );
  }
  await recordAuditEvent(
    trx,
    {
      staffId,
      walkerId,
      action: 'walkers.correctSteps',
      details: {correctedDate: date, pointChange: amount},
    },
    now,
  );
}

export async function correctSteps(
  {db, clock}: ServerContext,
  access: WalkerAccess,
  request: Correction,
): Promise<CorrectionResult> {
  const {walkerId} = access;
  const {date, steps} = request;
  const result = await db.transaction().execute(async trx => {
    const {stepsEarnAfter} = await lockWalker(trx, walkerId);
    const stored = await findEarlierAttempt(trx, 'stepCorrections', {
      ...request,
      walkerId,
    });
    if (stored) {
      return stored;
    }

    const now = clock.now();
    const today = toJapanDate(now);
    if (date > today) {
      throw new ApiError(
        'correction_date_in_future',
        `date ${date} is after ${today}`,
      );
    }
    const pointsByDate = await getCreditedPointsByDate(trx, walkerId, [date]);
    const day = {
      earningStatus: getEarningStatus(date, today, stepsEarnAfter),
      creditedPoints: pointsByDate.get(date) ?? 0,
    };
    const {balance} = await getPointSummary(trx, walkerId, now);
    const effect = calculateCorrection(day, steps, balance);
    await saveCorrection(trx, {...request, ...access, ...effect}, now);
    return effect;
  });
  // If this fails, a repeat of the request or the next sync finds the run still due.
  await completeDueVirtualRuns(db, walkerId, clock.now());
  return result;
}
