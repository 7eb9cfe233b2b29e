import {
  getFiscalYearAt,
  getFiscalYearEnd,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {lockWalker} from '../../ledger/postings';
import {hashSecret} from '../../security/secrets';
import {leaveAllGroups} from '../groups/membership';
import {findProfile} from '../profile/queries';
import {endPastYearsOfWalker} from '../yearEnd/clearBalances';

/** Kept until the fiscal year ends, so that signing up again cannot earn for the same steps. */
async function retainContactHash(
  trx: DatabaseTransaction,
  {clock, settings}: ServerContext,
  walker: {id: string; contact: string; stepsEarnAfter: IsoDate | null},
): Promise<void> {
  const retained = {
    lastStepDate: sql<IsoDate | null>`greatest(
      ${walker.stepsEarnAfter}::date,
      (select max(date) from daily_steps where walker_id = ${walker.id})
    )`,
    expiresAt: getFiscalYearEnd(getFiscalYearAt(clock.now())),
  };
  await trx
    .insertInto('deletedAccounts')
    .values({contactHash: hashSecret(settings, walker.contact), ...retained})
    .onConflict(conflict =>
      conflict.column('contactHash').doUpdateSet(retained),
    )
    .execute();
}

/** Foreign keys delete the walker's records, and unlink the donations and draw entries that must remain. */
export async function deleteAccount(
  context: ServerContext,
  walkerId: string,
): Promise<void> {
  const {db, clock} = context;
  await db.transaction().execute(async trx => {
    const walker = await lockWalker(trx, walkerId);
    // An account without a profile has earned nothing, so its contact can still get the welcome and share awards.
    if (await findProfile(trx, walkerId)) {
      await retainContactHash(trx, context, walker);
    }
    // A standing donation that the expiry job has not reached yet still goes to its school.
    await endPastYearsOfWalker(trx, walkerId, clock.now());
    await leaveAllGroups(trx, walkerId);
    await trx.deleteFrom('walkers').where('id', '=', walkerId).execute();
  });
}
