import {ApiError} from '@michikusa/core/contract/errors';
import type {Settlement} from '@michikusa/core/contract/staff/settlement';
import type {ServerContext} from '../../context';
import type {Database, DatabaseTransaction} from '../../db/database';
import {readSnapshot} from '../../db/readSnapshot';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {calculateSettlement} from './calculateSettlement';
import {getYearStatus, lockUnapprovedYear} from './years';

type SettlementContext = Pick<ServerContext, 'db' | 'clock'>;

async function getApprovedSettlement(
  db: Database,
  fiscalYear: number,
): Promise<Settlement> {
  const {approvedAt, approverName, ...figures} = await db
    .selectFrom('settlements')
    .innerJoin(
      'settlementPlans as plans',
      'plans.fiscalYear',
      'settlements.fiscalYear',
    )
    .selectAll('settlements')
    .select(['pointsPerYen', 'budgetYen'])
    .where('settlements.fiscalYear', '=', fiscalYear)
    .executeTakeFirstOrThrow();
  const lines = await db
    .selectFrom('settlementLines')
    .selectAll()
    .where('fiscalYear', '=', fiscalYear)
    .orderBy('sortOrder')
    .execute();
  return {
    ...figures,
    lines,
    status: 'approved',
    approval: {approvedAt: approvedAt.toISOString(), staffName: approverName},
  };
}

export function getSettlement(
  {db, clock}: SettlementContext,
  fiscalYear: number,
): Promise<Settlement> {
  return readSnapshot(db, async trx => {
    const status = await getYearStatus(trx, fiscalYear, clock.now());
    if (status === 'approved') {
      return getApprovedSettlement(trx, fiscalYear);
    }
    const figures = await calculateSettlement(trx, fiscalYear);
    return {...figures, status, approval: null};
  });
}

/** Locks the year and returns its figures, provided that they are final and match `previewHash`. */
async function lockFinalFigures(
  trx: DatabaseTransaction,
  fiscalYear: number,
  previewHash: string,
  now: Date,
) {
  await lockUnapprovedYear(trx, fiscalYear);
  if ((await getYearStatus(trx, fiscalYear, now)) !== 'ready') {
    throw new ApiError(
      'expiry_not_completed',
      `The expiry job has not finished fiscal year ${fiscalYear}`,
    );
  }
  // Keeps a school from being deleted before its line is inserted.
  await trx.selectFrom('schools').select('id').forKeyShare().execute();
  const figures = await calculateSettlement(trx, fiscalYear);
  if (figures.budgetYen === null) {
    throw new ApiError(
      'budget_not_set',
      `Fiscal year ${fiscalYear} has no budget`,
    );
  }
  if (figures.previewHash !== previewHash) {
    throw new ApiError(
      'settlement_changed',
      'previewHash does not match the current figures',
    );
  }
  return figures;
}

export function approveSettlement(
  {db, clock}: SettlementContext,
  staffId: string,
  fiscalYear: number,
  previewHash: string,
): Promise<Settlement> {
  return db.transaction().execute(async trx => {
    const now = clock.now();
    const {lines, pointsPerYen, budgetYen, ...totals} = await lockFinalFigures(
      trx,
      fiscalYear,
      previewHash,
      now,
    );
    if (lines.length > 0) {
      await trx
        .insertInto('settlementLines')
        .values(
          lines.map((line, sortOrder) => ({...line, fiscalYear, sortOrder})),
        )
        .execute();
    }
    await trx
      .insertInto('settlements')
      .values({
        ...totals,
        approvedBy: staffId,
        approverName: trx
          .selectFrom('staffMembers')
          .select('name')
          .where('id', '=', staffId),
        approvedAt: now,
      })
      .execute();
    await recordAuditEvent(
      trx,
      {
        staffId,
        action: 'settlements.approve',
        targetLabel: String(fiscalYear),
        details: {totalYen: totals.totalYen, pointsPerYen, budgetYen},
      },
      now,
    );
    return getApprovedSettlement(trx, fiscalYear);
  });
}
