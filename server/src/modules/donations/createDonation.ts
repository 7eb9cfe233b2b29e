import type {
  DonationReceipt,
  DonationRequest,
} from '@michikusa/core/contract/donations';
import {ApiError} from '@michikusa/core/contract/errors';
import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import {calculateTickets} from '@michikusa/core/rules/tickets';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {createIdReusedError, findEarlierAttempt} from '../../http/idempotency';
import {getPointSummary} from '../../ledger/balances';
import {lockWalker, postLedgerEntry} from '../../ledger/postings';

export async function getActiveSchoolName(
  db: Database,
  schoolId: string,
): Promise<string> {
  const school = await db
    .selectFrom('schools')
    .select('name')
    .where('id', '=', schoolId)
    .where('isActive', '=', true)
    .forKeyShare()
    .executeTakeFirst();
  if (!school) {
    throw new ApiError(
      'school_unavailable',
      `School ${schoolId} does not accept donations`,
    );
  }
  return school.name;
}

export function createDonation(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  walkerId: string,
  request: DonationRequest,
): Promise<DonationReceipt> {
  const {id, schoolId, points} = request;
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const stored = await findEarlierAttempt(trx, 'donations', {
      ...request,
      walkerId,
    });
    if (stored) {
      return {
        ...request,
        ticketsIssued: stored.ticketsIssued,
        balance: stored.balanceAfter,
      };
    }

    // Read after the lock, so that a wait across midnight on 31 March spends nothing of the old year.
    const now = clock.now();
    const label = schoolId && (await getActiveSchoolName(trx, schoolId));
    const summary = await getPointSummary(trx, walkerId, now);
    if (points > summary.balance) {
      throw new ApiError(
        'insufficient_points',
        `points ${points} exceeds the balance ${summary.balance}`,
        {balance: summary.balance},
      );
    }

    const ticketsIssued = calculateTickets(points);
    const {balance} = await postLedgerEntry(
      trx,
      {walkerId, kind: 'donation', refId: id, amount: -points, label},
      now,
    );
    await trx
      .insertInto('donations')
      .values({
        ...request,
        walkerId,
        ticketsIssued,
        balanceAfter: balance,
        fiscalYear: getFiscalYearAt(now),
        createdAt: now,
      })
      // A conflict here means that another walker took the id meanwhile.
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createIdReusedError(id));
    return {...request, ticketsIssued, balance};
  });
}
