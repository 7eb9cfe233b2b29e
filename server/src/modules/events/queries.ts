import type {
  CityEvent,
  EventSummary,
  RallySpot,
} from '@michikusa/core/contract/events';
import {getImageUrl} from '@michikusa/core/contract/images';
import {getFiscalYearAt, toJapanDate} from '@michikusa/core/rules/calendar';
import {sql, type InferResult} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';
import {getEventPlace, getEventStatus} from './eventState';

const LISTED_ENDED_EVENT_COUNT = 30;

function selectPublishedEvents(db: Database, walkerId: string, now: Date) {
  const spotCount = sql<number>`(select count(*) from rally_spots where event_id = events.id)`;
  const stampCount = sql<number>`(
    select count(distinct spot_id) from stamps join rally_spots on rally_spots.id = spot_id
    where walker_id = ${walkerId} and event_id = events.id
  )`;
  return db
    .selectFrom('events')
    .select(['id', 'title', 'imageId', 'isRally', 'points', 'venueName'])
    .select(['startsAt', 'endsAt'])
    .select([spotCount.as('spotCount'), stampCount.as('stampCount')])
    .select(eb =>
      jsonObjectFrom(
        eb
          .selectFrom('eventParticipations')
          .select('eventParticipations.points')
          .whereRef('eventId', '=', 'events.id')
          .where('walkerId', '=', walkerId),
      ).as('participation'),
    )
    .where('publishAt', '<=', now);
}

function toSummary(
  row: InferResult<ReturnType<typeof selectPublishedEvents>>[number],
  now: Date,
): EventSummary {
  return {
    ...row,
    imageUrl: getImageUrl(row.imageId),
    status: getEventStatus(row, now),
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
  };
}

export async function listEvents(
  db: Database,
  walkerId: string,
  now: Date,
): Promise<EventSummary[]> {
  const events = selectPublishedEvents(db, walkerId, now);
  const currentRows = await events
    .where('endsAt', '>', now)
    // Running events tie on this key, which leaves them ordered by their end.
    .orderBy(sql`greatest(starts_at, ${now})`)
    .orderBy('endsAt')
    .orderBy('id')
    .execute();
  const endedRows = await events
    .where('endsAt', '<=', now)
    .orderBy('endsAt', 'desc')
    .orderBy('id')
    .limit(LISTED_ENDED_EVENT_COUNT)
    .execute();
  return [...currentRows, ...endedRows].map(row => toSummary(row, now));
}

export async function listSpotsWithStamps(
  db: Database,
  walkerId: string,
  eventId: string,
  now: Date,
): Promise<RallySpot[]> {
  const rows = await db
    .selectFrom('rallySpots')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('stamps')
        .select(({fn}) => fn.max('createdAt').as('createdAt'))
        .whereRef('spotId', '=', 'rallySpots.id')
        .where('walkerId', '=', walkerId)
        .as('stampedAt'),
    )
    .where('eventId', '=', eventId)
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
  return rows.map(({stampedAt, ...spot}) => ({
    ...spot,
    stampedOn: stampedAt && toJapanDate(stampedAt),
    hasEarned:
      stampedAt !== null && getFiscalYearAt(stampedAt) === getFiscalYearAt(now),
  }));
}

export async function getEvent(
  db: Database,
  walkerId: string,
  eventId: string,
  now: Date,
): Promise<CityEvent> {
  const row = requireFound(
    await selectPublishedEvents(db, walkerId, now)
      .select(['body', 'lat', 'lng', 'radiusM'])
      .select(sql<boolean>`join_code is not null`.as('hasCode'))
      .where('id', '=', eventId)
      .executeTakeFirst(),
    `Event ${eventId}`,
  );
  return {
    ...toSummary(row, now),
    body: row.body,
    place: getEventPlace(row),
    hasCode: row.hasCode,
    spots: await listSpotsWithStamps(db, walkerId, eventId, now),
  };
}
