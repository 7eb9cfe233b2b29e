import {SHARE_POINTS} from '@michikusa/core/rules/awards';
import type {Database} from '../../db/database';
import {lockWalker, postLedgerEntry} from '../../ledger/postings';

export async function isShareAwardAvailable(
  db: Database,
  walkerId: string,
): Promise<boolean> {
  const walker = await db
    .selectFrom('walkers')
    .select('id')
    .where('id', '=', walkerId)
    .where('isReregistered', '=', false)
    .where('sharedAt', 'is', null)
    .executeTakeFirst();
  return walker !== undefined;
}

/** Returns the points awarded. */
export function claimShareAward(
  db: Database,
  walkerId: string,
  now: Date,
): Promise<number> {
  return db.transaction().execute(async trx => {
    const {isReregistered, sharedAt} = await lockWalker(trx, walkerId);
    if (isReregistered || sharedAt) {
      return 0;
    }
    await trx
      .updateTable('walkers')
      .set({sharedAt: now})
      .where('id', '=', walkerId)
      .execute();
    const {postedAmount} = await postLedgerEntry(
      trx,
      {walkerId, kind: 'share', refId: 'share', amount: SHARE_POINTS},
      now,
    );
    return postedAmount;
  });
}
