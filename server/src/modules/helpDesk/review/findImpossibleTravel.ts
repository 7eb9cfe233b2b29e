import type {ArrivalTarget} from '@michikusa/core/rules/arrival';
import {MINUTE_MS, toJapanDate} from '@michikusa/core/rules/calendar';
import {calculateDistanceM} from '@michikusa/core/rules/geo';
import {isImpossibleTravel} from '@michikusa/core/rules/review';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';
import type {Finding} from './findings';

/** Long enough to cross a city at the speed limit, so a slower trip needs no check. */
const MAX_CHECKED_TRIP_MS = 30 * MINUTE_MS;
const STREAM_CHUNK_SIZE = 1000;

interface Trip {
  walkerId: string;
  origin: ArrivalTarget & {name: string};
  destination: ArrivalTarget & {name: string};
  departedAt: Date;
  arrivedAt: Date;
}

/**
 * Consecutive check-ins, and the checkpoints of completed courses, which all lie within the
 * run's duration. An event with a code is left out, because a code can be entered anywhere.
 */
function selectQuickTrips(db: Database, periodStart: Date) {
  const maxDuration = sql`${MAX_CHECKED_TRIP_MS} * interval '1 millisecond'`;
  const trips = sql<Trip>`(
    with check_ins as (
      select walker_id, created_at, name, lat, lng, radius_m
      from stamps join rally_spots on rally_spots.id = spot_id
      union all
      select walker_id, created_at, title, lat, lng, radius_m
      from event_participations join events on events.id = event_id
      where not is_rally and join_code is null and num_nulls(lat, lng, radius_m) = 0
    ),
    check_in_trips as (
      select
        walker_id, lag(area) over visits as origin, area as destination,
        lag(created_at) over visits as departed_at, created_at as arrived_at
      from check_ins, jsonb_build_object('name', name, 'lat', lat, 'lng', lng, 'radiusM', radius_m) as area
      where created_at >= ${periodStart}
      window visits as (partition by walker_id order by created_at)
    )
    select * from check_in_trips where arrived_at - departed_at < ${maxDuration}
    union all
    select walker_id, checkpoints -> 0, checkpoint, started_at, ended_at
    from course_runs, jsonb_array_elements(checkpoints - 0) as checkpoint
    where state = 'completed' and ended_at >= ${periodStart} and ended_at - started_at < ${maxDuration}
  )`;
  return db.selectFrom(trips.as('trips')).selectAll().orderBy('arrivedAt');
}

/** Each walker's latest impossible trip since `periodStart`. */
export async function findImpossibleTravel(
  db: Database,
  periodStart: Date,
): Promise<Finding[]> {
  const findingsByWalker = new Map<string, Finding>();
  for await (const trip of selectQuickTrips(db, periodStart).stream(
    STREAM_CHUNK_SIZE,
  )) {
    const {walkerId, origin, destination, departedAt, arrivedAt} = trip;
    const elapsedMs = arrivedAt.getTime() - departedAt.getTime();
    if (isImpossibleTravel(origin, destination, elapsedMs)) {
      findingsByWalker.set(walkerId, {
        walkerId,
        date: toJapanDate(arrivedAt),
        evidence: {
          kind: 'impossibleTravel',
          originName: origin.name,
          destinationName: destination.name,
          distanceM: Math.round(calculateDistanceM(origin, destination)),
          elapsedSeconds: Math.round(elapsedMs / 1000),
        },
      });
    }
  }
  return [...findingsByWalker.values()];
}
