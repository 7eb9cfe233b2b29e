import {randomUUID} from 'node:crypto';
import {ApiError} from '@michikusa/core/contract/errors';
import type {SpotInput} from '@michikusa/core/contract/staff/events';
import type {Database, DatabaseTransaction} from '../../db/database';

interface Rally {
  id: string;
  spots: SpotInput[];
  usageCount: number;
}

export function listRallySpots(db: Database, eventId: string) {
  return db
    .selectFrom('rallySpots')
    .select(['id', 'name', 'description', 'lat', 'lng', 'radiusM', 'points'])
    .where('eventId', '=', eventId)
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
}

function listSpotIds(spots: SpotInput[]): string[] {
  return spots.flatMap(spot => spot.id ?? []);
}

/** Makes the spots of the locked `rally` equal to `spots`, in that order. */
export async function saveRallySpots(
  trx: DatabaseTransaction,
  rally: Rally,
  spots: SpotInput[],
): Promise<void> {
  const storedIds = listSpotIds(rally.spots);
  const keptIds = listSpotIds(spots);
  if (keptIds.some(id => !storedIds.includes(id))) {
    throw new ApiError(
      'unknown_reference',
      `A spot's id does not belong to event ${rally.id}`,
    );
  }

  const removedIds = storedIds.filter(id => !keptIds.includes(id));
  if (removedIds.length > 0) {
    // Even an unstamped spot stays: a walker who lacks only that one could never get the last stamp.
    if (rally.usageCount > 0) {
      throw new ApiError(
        'rally_has_stamps',
        `No spot can be removed: event ${rally.id} has stamps`,
      );
    }
    await trx.deleteFrom('rallySpots').where('id', 'in', removedIds).execute();
  }

  if (spots.length > 0) {
    await trx
      .insertInto('rallySpots')
      .values(
        spots.map((spot, sortOrder) => ({
          ...spot,
          id: spot.id ?? randomUUID(),
          eventId: rally.id,
          sortOrder,
        })),
      )
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(eb => ({
          name: eb.ref('excluded.name'),
          description: eb.ref('excluded.description'),
          lat: eb.ref('excluded.lat'),
          lng: eb.ref('excluded.lng'),
          radiusM: eb.ref('excluded.radiusM'),
          points: eb.ref('excluded.points'),
          sortOrder: eb.ref('excluded.sortOrder'),
        })),
      )
      .execute();
  }
}
