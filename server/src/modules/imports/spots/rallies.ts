import type {Database} from '../../../db/database';

export async function listRallies(db: Database) {
  const rallies = await db
    .selectFrom('events')
    .leftJoin('rallySpots', 'rallySpots.eventId', 'events.id')
    .select(eb => [
      'events.id',
      'title',
      'startsAt',
      eb.fn.count<number>('rallySpots.id').as('spotCount'),
    ])
    .where('isRally', '=', true)
    .groupBy('events.id')
    .orderBy('startsAt', 'desc')
    .execute();
  return rallies.map(rally => ({
    ...rally,
    startsAt: rally.startsAt.toISOString(),
  }));
}
