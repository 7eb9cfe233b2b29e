import type {StandingDonation} from '@michikusa/core/contract/impact';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {lockWalker} from '../../ledger/postings';
import {getActiveSchoolName} from '../donations/createDonation';
import {endPastYearsOfWalker} from '../yearEnd/clearBalances';

export async function getStandingDonation(
  db: Database,
  walkerId: string,
): Promise<StandingDonation> {
  const setting = await db
    .selectFrom('standingDonations')
    .select('schoolId')
    .where('walkerId', '=', walkerId)
    .executeTakeFirst();
  if (!setting) {
    return {isEnabled: false, school: null};
  }
  const school = await db
    .selectFrom('schools')
    .select(['id', 'name', 'nameKana', 'type', 'ward', 'isActive'])
    .where('id', '=', setting.schoolId)
    .executeTakeFirst();
  return {isEnabled: true, school: school ?? null};
}

/** A null `setting` turns the standing donation off. */
export function replaceStandingDonation(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  walkerId: string,
  setting: {schoolId: string | null} | null,
): Promise<StandingDonation> {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const now = clock.now();
    // A year that has ended follows the previous setting, even if the expiry job is late.
    await endPastYearsOfWalker(trx, walkerId, now);

    if (setting?.schoolId) {
      // Throws unless the school accepts donations.
      await getActiveSchoolName(trx, setting.schoolId);
    }
    await trx
      .deleteFrom('standingDonations')
      .where('walkerId', '=', walkerId)
      .execute();
    if (setting) {
      await trx
        .insertInto('standingDonations')
        .values({...setting, walkerId, createdAt: now})
        .execute();
    }
    return getStandingDonation(trx, walkerId);
  });
}
