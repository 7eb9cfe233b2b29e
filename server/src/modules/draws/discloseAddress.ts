import type {Delivery} from '@michikusa/core/contract/draws';
import type {ServerContext} from '../../context';
import {requireFound} from '../../http/requireFound';
import {auditPrizes} from './auditPrizes';
import {findDelivery} from './prizeQueries';

export function discloseAddress(
  {db, clock}: ServerContext,
  staffId: string,
  prizeId: string,
): Promise<Delivery> {
  return db.transaction().execute(async trx => {
    // Before the read, so that its row lock keeps `reassignPrizes` out until the commit.
    await trx
      .updateTable('prizes')
      .set({isAddressDisclosed: true})
      .where('id', '=', prizeId)
      .execute();
    const delivery = requireFound(
      await findDelivery(trx, prizeId),
      `Address of prize ${prizeId}`,
    );
    await auditPrizes(
      trx,
      {staffId, action: 'prizes.viewAddress'},
      [prizeId],
      clock.now(),
    );
    return delivery;
  });
}
