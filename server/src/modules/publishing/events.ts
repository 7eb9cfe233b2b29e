import {ApiError} from '@michikusa/core/contract/errors';
import type {Publication} from '@michikusa/core/contract/staff/content';
import {
  staffEventRoutes,
  type EventInput,
} from '@michikusa/core/contract/staff/events';
import type {FastifyInstance} from 'fastify';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {getEventPlace, type EventRow} from '../events/eventState';
import {addContentRoutes} from './addContentRoutes';
import {
  createPublicationList,
  resolvePublishAt,
  withPublication,
} from './publication';
import {listRallySpots, saveRallySpots} from './rallySpots';

const EVENT_BODY_LIMIT_BYTES = 2 * 1024 * 1024;

const PARTICIPANT_COUNT = sql<number>`(
  select count(*) from (
    select walker_id from event_participations where event_id = events.id
    union
    select walker_id from stamps join rally_spots on rally_spots.id = spot_id
    where rally_spots.event_id = events.id
  ) as participants
)`;

function selectEvents(db: Database) {
  return db
    .selectFrom('events')
    .selectAll()
    .select(PARTICIPANT_COUNT.as('usageCount'));
}

function toEvent(row: EventRow & {usageCount: number}, now: Date) {
  return {
    ...withPublication(row, now),
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    place: getEventPlace(row),
  };
}

function toColumns(input: EventInput, now: Date, previous?: Publication) {
  const {status, spots, place, joinCode, ...columns} = input;
  return {
    ...columns,
    lat: null,
    lng: null,
    radiusM: null,
    joinCode: null,
    ...(!input.isRally && {...place, joinCode}),
    publishAt: resolvePublishAt({input, previous, endsAt: input.endsAt}, now),
  };
}

function getSpots(input: EventInput) {
  return input.isRally ? input.spots : [];
}

export function addEventRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addContentRoutes(app, context, staffEventRoutes, {
    resource: 'events',
    table: 'events',
    bodyLimit: EVENT_BODY_LIMIT_BYTES,
    list: createPublicationList(selectEvents, toEvent),

    async find(db, id, now) {
      const row = await selectEvents(db)
        .where('id', '=', id)
        .executeTakeFirst();
      return row && {...toEvent(row, now), spots: await listRallySpots(db, id)};
    },

    async insert(trx, id, input, now) {
      await trx
        .insertInto('events')
        .values({...toColumns(input, now), id})
        .execute();
      await saveRallySpots(
        trx,
        {id, spots: [], usageCount: 0},
        getSpots(input),
      );
    },

    async update(trx, previous, input, now) {
      if (previous.usageCount > 0 && previous.isRally !== input.isRally) {
        throw new ApiError(
          'event_has_participants',
          `isRally cannot change: event ${previous.id} has participants`,
        );
      }
      await trx
        .updateTable('events')
        .set(toColumns(input, now, previous))
        .where('id', '=', previous.id)
        .execute();
      await saveRallySpots(trx, previous, getSpots(input));
    },
  });
}
