import {
  getDayStart,
  getFiscalYearAt,
  getFiscalYearFirstDate,
} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import {lockWalker} from '../../ledger/postings';
import {hashSecret} from '../../security/secrets';
import {leaveAllGroups} from '../groups/membership';
import {endPastYearsOfWalker} from '../yearEnd/clearBalances';

/** Foreign keys delete the walker's records, and unlink the donations and draw entries that must remain. */
export async function deleteAccount(
  {db, clock, settings}: ServerContext,
  walkerId: string,
): Promise<void> {
  await db.transaction().execute(async trx => {
    const walker = await lockWalker(trx, walkerId);
    const nextFiscalYear = getFiscalYearAt(clock.now()) + 1;
    // Kept until the fiscal year ends, so that signing up again cannot earn for the same steps.
    const retained = {
      lastStepDate: sql<string | null>`greatest(
        ${walker.stepsEarnAfter}::date,
        (select max(date) from daily_steps where walker_id = ${walkerId})
      )`,
      expiresAt: getDayStart(getFiscalYearFirstDate(nextFiscalYear)),
    };
    await trx
      .insertInto('deletedAccounts')
      .values({contactHash: hashSecret(settings, walker.contact), ...retained})
      .onConflict(conflict =>
        conflict.column('contactHash').doUpdateSet(retained),
      )
      .execute();

    // A standing donation that the expiry job has not reached yet still goes to its school.
    await endPastYearsOfWalker(trx, walkerId, clock.now());
    await leaveAllGroups(trx, walkerId);
    await trx.deleteFrom('walkers').where('id', '=', walkerId).execute();
  });
}
