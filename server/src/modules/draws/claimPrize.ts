import {isDeepStrictEqual} from 'node:util';
import type {Delivery} from '@michikusa/core/contract/draws';
import {ApiError} from '@michikusa/core/contract/errors';
import {formatIncompletePhoneNumber} from 'libphonenumber-js/mobile';
import type {ServerContext} from '../../context';
import {requireFound} from '../../http/requireFound';
import {lockWalker} from '../../ledger/postings';
import {findDelivery, selectOwnPrizes} from './prizeQueries';

/** Stores the delivery address, which the winner may correct until staff lock it. */
export function claimPrize(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  walkerId: string,
  rewardId: string,
  input: Delivery,
): Promise<void> {
  // The hyphens also keep a spreadsheet from dropping the leading zero.
  const delivery = {
    ...input,
    phone: formatIncompletePhoneNumber(input.phone, 'JP'),
  };
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const now = clock.now();
    const row = await selectOwnPrizes(trx, walkerId, now)
      .where('prizes.rewardId', '=', rewardId)
      .forNoKeyUpdate('prizes')
      .executeTakeFirst();
    const prize = requireFound(row, `Prize of draw ${rewardId}`);
    if (prize.status === 'forfeited') {
      throw new ApiError(
        'claim_period_ended',
        `Prize ${prize.id} had to be claimed by ${prize.lastClaimDate}`,
      );
    }
    if (isDeepStrictEqual(await findDelivery(trx, prize.id), delivery)) {
      return;
    }
    if (prize.isAddressLocked) {
      throw new ApiError(
        'address_locked',
        `Prize ${prize.id} has been exported or dispatched`,
      );
    }
    await trx
      .insertInto('prizeAddresses')
      .values({prizeId: prize.id, walkerId, ...delivery})
      .onConflict(conflict => conflict.column('prizeId').doUpdateSet(delivery))
      .execute();
    await trx
      .updateTable('prizes')
      .set({status: 'claimed', claimedAt: prize.claimedAt ?? now})
      .where('id', '=', prize.id)
      .execute();
  });
}
