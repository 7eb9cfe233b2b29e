import {ApiError} from '@michikusa/core/contract/errors';
import {MAX_RALLY_SPOTS} from '@michikusa/core/contract/staff/events';
import type {ImportedSpot} from '@michikusa/core/contract/staff/imports';
import {MIN_SPOT_POINTS} from '@michikusa/core/rules/awards';
import {DEFAULT_RADIUS_M} from '@michikusa/core/rules/geo';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';
import {requireFound} from '../../../http/requireFound';
import type {ImportTarget, RecordWrite} from '../runImport';
import {SPOT_RULES, type StoredSpot} from './spotRules';

function selectRally(db: Database, rallyId: string) {
  return db
    .selectFrom('events')
    .select('id')
    .where('id', '=', rallyId)
    .where('isRally', '=', true);
}

async function listSpots(db: Database, rallyId: string) {
  requireFound(
    await selectRally(db, rallyId).executeTakeFirst(),
    `Rally ${rallyId}`,
  );
  return db
    .selectFrom('rallySpots')
    .select(['id', 'name', 'description', 'lat', 'lng', 'sortOrder'])
    .where('eventId', '=', rallyId)
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
}

async function writeSpots(
  trx: Database,
  rallyId: string,
  writes: RecordWrite<ImportedSpot>[],
): Promise<void> {
  const storedSpots = await listSpots(trx, rallyId);
  const spotCount =
    storedSpots.length + writes.filter(write => write.isNew).length;
  if (spotCount > MAX_RALLY_SPOTS) {
    throw new ApiError(
      'import_rally_full',
      `The rally would have ${spotCount} spots; the limit is ${MAX_RALLY_SPOTS}`,
      {spotCount, maxSpots: MAX_RALLY_SPOTS},
    );
  }

  const nextSortOrder = (storedSpots.at(-1)?.sortOrder ?? -1) + 1;
  await trx
    .insertInto('rallySpots')
    .values(
      writes.map(({isNew, ...spot}, index) => ({
        ...spot,
        eventId: rallyId,
        radiusM: DEFAULT_RADIUS_M,
        points: MIN_SPOT_POINTS,
        sortOrder: nextSortOrder + index,
      })),
    )
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(eb => ({
        name: eb.ref('excluded.name'),
        description: sql`coalesce(nullif(excluded.description, ''), rally_spots.description)`,
        lat: eb.ref('excluded.lat'),
        lng: eb.ref('excluded.lng'),
      })),
    )
    .execute();
  // Spots are edited as part of their rally, so its version guards them.
  await trx
    .updateTable('events')
    .set(eb => ({version: eb('version', '+', 1)}))
    .where('id', '=', rallyId)
    .execute();
}

export function createSpotTarget(
  rallyId: string,
): ImportTarget<ImportedSpot, StoredSpot> {
  return {
    kind: 'spots',
    parentId: rallyId,
    rules: SPOT_RULES,
    listStored: db => listSpots(db, rallyId),
    lockStored: trx => selectRally(trx, rallyId).forNoKeyUpdate().execute(),
    writeRecords: (trx, writes) => writeSpots(trx, rallyId, writes),
  };
}
