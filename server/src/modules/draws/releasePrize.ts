import {ApiError} from '@michikusa/core/contract/errors';
import type {ServerContext} from '../../context';
import {auditPrizes} from './auditPrizes';

/**
 * Records that staff will not send the prize to the address they saw. The winner can change
 * it again, and the prize of a winner who has deleted the account is forfeited.
 */
export function releasePrize(
  {db, clock}: ServerContext,
  staffId: string,
  prizeId: string,
): Promise<void> {
  return db.transaction().execute(async trx => {
    await trx
      .updateTable('prizes')
      .set({isAddressDisclosed: false, isAddressLocked: false})
      .where('id', '=', prizeId)
      .where('status', '=', 'claimed')
      .returning('id')
      .executeTakeFirstOrThrow(
        () =>
          new ApiError(
            'prize_not_claimed',
            `Prize ${prizeId} is not awaiting dispatch`,
          ),
      );
    await auditPrizes(
      trx,
      {staffId, action: 'prizes.release'},
      [prizeId],
      clock.now(),
    );
  });
}
