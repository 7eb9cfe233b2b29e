import {ApiError} from '@michikusa/core/contract/errors';
import type {Dispatch} from '@michikusa/core/contract/staff/draws';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import {auditPrizes} from './auditPrizes';
import {buildPrizeStatusSql, selectPrizes} from './prizeQueries';

/** Marks all of `ids` as dispatched, or none. A repeat only replaces the tracking number. */
export function dispatchPrizes(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  staffId: string | null,
  {ids, trackingNumber}: Dispatch,
): Promise<void> {
  return db.transaction().execute(async trx => {
    const now = clock.now();
    const prizes = await selectPrizes(trx)
      .select('prizes.id')
      .where('prizes.id', 'in', ids)
      .where(buildPrizeStatusSql(now), 'in', ['claimed', 'dispatched'])
      .orderBy('prizes.id')
      .forNoKeyUpdate('prizes')
      .execute();
    const refusedCount = new Set(ids).size - prizes.length;
    if (refusedCount > 0) {
      throw new ApiError(
        'prize_not_claimed',
        `${refusedCount} of ids are unknown, unclaimed or forfeited`,
      );
    }
    await trx
      .updateTable('prizes')
      .set({
        status: 'dispatched',
        isAddressLocked: true,
        dispatchedAt: sql`coalesce(dispatched_at, ${now})`,
      })
      .where('id', 'in', ids)
      .execute();
    await auditPrizes(trx, {staffId, action: 'prizes.dispatch'}, ids, now);
    if (trackingNumber !== undefined) {
      await trx
        .updateTable('prizeAddresses')
        .set({trackingNumber: trackingNumber || null})
        .where('prizeId', 'in', ids)
        .execute();
    }
  });
}
