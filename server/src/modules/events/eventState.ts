import {ApiError} from '@michikusa/core/contract/errors';
import type {EventStatus} from '@michikusa/core/contract/events';
import type {ArrivalTarget} from '@michikusa/core/rules/arrival';
import {DEFAULT_RADIUS_M} from '@michikusa/core/rules/geo';
import type {Selectable} from 'kysely';
import type {DatabaseTransaction} from '../../db/database';
import type {DB} from '../../db/schema';
import {requireFound} from '../../http/requireFound';

export type EventRow = Selectable<DB['events']>;

export function getEventStatus(
  event: Pick<EventRow, 'startsAt' | 'endsAt'>,
  now: Date,
): EventStatus {
  if (now < event.startsAt) {
    return 'upcoming';
  }
  return now < event.endsAt ? 'running' : 'ended';
}

export function getEventPlace({
  lat,
  lng,
  radiusM,
}: Pick<EventRow, 'lat' | 'lng' | 'radiusM'>): ArrivalTarget | null {
  return lat === null || lng === null
    ? null
    : {lat, lng, radiusM: radiusM ?? DEFAULT_RADIUS_M};
}

/** The lock is shared among walkers, and makes a staff edit of the event or its spots wait. */
export async function lockRunningEvent(
  trx: DatabaseTransaction,
  eventId: string,
  now: Date,
): Promise<EventRow> {
  const event = requireFound(
    await trx
      .selectFrom('events')
      .selectAll()
      .where('id', '=', eventId)
      .where('publishAt', '<=', now)
      .forKeyShare()
      .executeTakeFirst(),
    `Event ${eventId}`,
  );
  const status = getEventStatus(event, now);
  if (status !== 'running') {
    throw new ApiError(
      status === 'upcoming' ? 'event_not_started' : 'event_ended',
      `The status of event ${eventId} is ${status}`,
    );
  }
  return event;
}
