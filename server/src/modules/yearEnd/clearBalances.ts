import {randomUUID} from 'node:crypto';
import {
  getFiscalYearAt,
  getFiscalYearEnd,
} from '@michikusa/core/rules/calendar';
import {calculateTickets} from '@michikusa/core/rules/tickets';
import type {DatabaseTransaction} from '../../db/database';
import {
  postYearEndEntries,
  selectRemainingBalances,
} from '../../ledger/yearEnd';

/** `donorId` is null unless a standing donation was on when the year ended. A closed school gives a null `schoolId`. */
function listRemainingBalances(
  trx: DatabaseTransaction,
  walkerIds: string[],
  fiscalYear: number,
) {
  const yearEndedAt = getFiscalYearEnd(fiscalYear);
  return selectRemainingBalances(trx)
    .leftJoin('standingDonations as standing', join =>
      join
        .onRef('standing.walkerId', '=', 'pointBalances.walkerId')
        .on('standing.createdAt', '<', yearEndedAt),
    )
    .leftJoin('schools', join =>
      join
        .onRef('schools.id', '=', 'standing.schoolId')
        .on('schools.isActive', '=', true),
    )
    .select([
      'pointBalances.walkerId',
      'balance',
      'standing.walkerId as donorId',
      'schools.id as schoolId',
      'schools.name as schoolName',
    ])
    .where('pointBalances.walkerId', 'in', walkerIds)
    .where('pointBalances.fiscalYear', '=', fiscalYear)
    .execute();
}

/** Donates or expires what `walkerIds` have left of `fiscalYear`. The caller holds their locks. */
export async function clearBalances(
  trx: DatabaseTransaction,
  walkerIds: string[],
  fiscalYear: number,
  now: Date,
): Promise<void> {
  const rows = await listRemainingBalances(trx, walkerIds, fiscalYear);
  const balances = rows.map(row => ({...row, refId: randomUUID()}));

  await postYearEndEntries(
    trx,
    fiscalYear,
    balances.map(({walkerId, donorId, refId, balance, schoolName}) => ({
      walkerId,
      kind: donorId ? 'donation' : 'expiry',
      refId,
      amount: -balance,
      label: schoolName,
    })),
    now,
  );

  const donations = balances
    .filter(({donorId}) => donorId)
    .map(({walkerId, refId, balance, schoolId}) => ({
      id: refId,
      walkerId,
      schoolId,
      points: balance,
      ticketsIssued: calculateTickets(balance),
      balanceAfter: 0,
      fiscalYear,
      isStanding: true,
      createdAt: now,
    }));
  if (donations.length > 0) {
    await trx.insertInto('donations').values(donations).execute();
  }
}

/**
 * Does for one walker what the expiry job has yet to do. The caller holds `lockWalker`.
 * Call it before changing a standing donation, so that the change cannot affect a past year.
 */
export async function endPastYearsOfWalker(
  trx: DatabaseTransaction,
  walkerId: string,
  now: Date,
): Promise<void> {
  const balances = await selectRemainingBalances(trx)
    .select('fiscalYear')
    .where('walkerId', '=', walkerId)
    .where('fiscalYear', '<', getFiscalYearAt(now))
    .orderBy('fiscalYear')
    .execute();
  for (const {fiscalYear} of balances) {
    await clearBalances(trx, [walkerId], fiscalYear, now);
  }
}
