import {ApiError} from '@michikusa/core/contract/errors';
import type {JoinResult} from '@michikusa/core/contract/events';
import {assertArrival, type ReportedFix} from '@michikusa/core/rules/arrival';
import {getFiscalYearAt, HOUR_MS} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {lockWalker, postLedgerEntry} from '../../ledger/postings';
import {consumeRateLimit, type RateLimit} from '../../security/rateLimit';
import {getEventPlace, lockRunningEvent, type EventRow} from './eventState';

/** Counted across all events. */
export const EVENT_CODES_PER_WALKER: RateLimit = {
  name: 'eventCodesPerWalker',
  maxRequests: 15,
  windowMs: HOUR_MS,
};

/** Requires the walker's lock. Returns the points awarded, which are 0 on a repeat. */
export async function recordParticipation(
  trx: DatabaseTransaction,
  walkerId: string,
  event: EventRow,
  now: Date,
): Promise<number> {
  const participation = await trx
    .insertInto('eventParticipations')
    .values({
      walkerId,
      eventId: event.id,
      fiscalYear: getFiscalYearAt(now),
      points: event.points,
      createdAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('eventId')
    .executeTakeFirst();
  if (!participation || event.points === 0) {
    return 0;
  }
  const {postedAmount} = await postLedgerEntry(
    trx,
    {
      walkerId,
      kind: 'event',
      refId: event.id,
      amount: event.points,
      label: event.title,
    },
    now,
  );
  return postedAmount;
}

function joinEvent(
  {db, clock}: ServerContext,
  walkerId: string,
  eventId: string,
  assertAttendance: (event: EventRow) => void,
): Promise<JoinResult> {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const now = clock.now();
    const event = await lockRunningEvent(trx, eventId, now);
    assertAttendance(event);
    return {
      pointsAwarded: await recordParticipation(trx, walkerId, event, now),
    };
  });
}

export function joinByCheckIn(
  context: ServerContext,
  walkerId: string,
  eventId: string,
  fix: ReportedFix,
): Promise<JoinResult> {
  return joinEvent(context, walkerId, eventId, event => {
    const place = getEventPlace(event);
    if (!place) {
      throw new ApiError(
        'join_method_unavailable',
        `Event ${eventId} has no place`,
      );
    }
    assertArrival(fix, place);
  });
}

/** `code` is normalised. */
export async function joinByCode(
  context: ServerContext,
  walkerId: string,
  eventId: string,
  code: string,
): Promise<JoinResult> {
  await consumeRateLimit(context, EVENT_CODES_PER_WALKER, walkerId);
  return joinEvent(context, walkerId, eventId, ({joinCode}) => {
    if (joinCode === null) {
      throw new ApiError(
        'join_method_unavailable',
        `Event ${eventId} has no code`,
      );
    }
    if (code !== joinCode) {
      throw new ApiError(
        'wrong_event_code',
        `code does not match that of event ${eventId}`,
      );
    }
  });
}
