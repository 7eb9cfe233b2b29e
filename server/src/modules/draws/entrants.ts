import {getDrawEligibility} from '@michikusa/core/rules/eligibility';
import type {InferResult} from 'kysely';
import type {Database} from '../../db/database';

/** A reward's entrants with what `isEntrantEligible` needs. The profile of a deleted account is null. */
export function selectEntrants(db: Database, rewardId: string) {
  return db
    .selectFrom('rewardEntrants as entrant')
    .leftJoin('walkers', 'walkers.id', 'entrant.walkerId')
    .leftJoin('profiles', 'profiles.walkerId', 'entrant.walkerId')
    .select([
      'entrant.entryNumber',
      'tickets',
      'drawPosition',
      'isAgeConfirmed',
      'suspendedAt',
      'birthYear',
      'affiliation',
    ])
    .where('entrant.rewardId', '=', rewardId);
}

type EntrantRow = InferResult<ReturnType<typeof selectEntrants>>[number];

export function isEntrantEligible(entrant: EntrantRow, drawAt: Date): boolean {
  const {birthYear, affiliation, suspendedAt, isAgeConfirmed} = entrant;
  if (birthYear === null || affiliation === null || suspendedAt !== null) {
    return false;
  }
  const eligibility = getDrawEligibility({birthYear, affiliation}, drawAt);
  return (
    eligibility === 'eligible' ||
    (eligibility === 'needsAgeConfirmation' && isAgeConfirmed)
  );
}
