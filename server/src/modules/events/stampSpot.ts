import type {RallySpot, StampResult} from '@michikusa/core/contract/events';
import {assertArrival, type ReportedFix} from '@michikusa/core/rules/arrival';
import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {requireFound} from '../../http/requireFound';
import {lockWalker, postLedgerEntry} from '../../ledger/postings';
import {lockRunningEvent} from './eventState';
import {recordParticipation} from './joinEvent';
import {listSpotsWithStamps} from './queries';

async function recordStamp(
  trx: DatabaseTransaction,
  walkerId: string,
  {id: spotId, name, points}: RallySpot,
  now: Date,
): Promise<number> {
  const fiscalYear = getFiscalYearAt(now);
  await trx
    .insertInto('stamps')
    .values({walkerId, spotId, fiscalYear, points, createdAt: now})
    .execute();
  const {postedAmount} = await postLedgerEntry(
    trx,
    {walkerId, kind: 'stamp', refId: spotId, amount: points, label: name},
    now,
  );
  return postedAmount;
}

/** A spot earns once per fiscal year. Stamps of any year count toward completing the rally. */
export function stampSpot(
  {db, clock}: ServerContext,
  walkerId: string,
  spotId: string,
  fix: ReportedFix,
): Promise<StampResult> {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const now = clock.now();
    const {eventId} = requireFound(
      await trx
        .selectFrom('rallySpots')
        .select('eventId')
        .where('id', '=', spotId)
        .executeTakeFirst(),
      `Spot ${spotId}`,
    );
    const rally = await lockRunningEvent(trx, eventId, now);
    // Read under the rally's lock, since staff may have been editing the spots.
    const spots = await listSpotsWithStamps(trx, walkerId, eventId, now);
    const spot = requireFound(
      spots.find(({id}) => id === spotId),
      `Spot ${spotId}`,
    );
    assertArrival(fix, spot);

    const remainingSpotCount = spots.filter(
      ({id, stampedOn}) => id !== spotId && stampedOn === null,
    ).length;
    return {
      spotPointsAwarded: spot.hasEarned
        ? 0
        : await recordStamp(trx, walkerId, spot, now),
      rallyPointsAwarded:
        remainingSpotCount > 0
          ? 0
          : await recordParticipation(trx, walkerId, rally, now),
      remainingSpotCount,
    };
  });
}
