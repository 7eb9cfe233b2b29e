import {
  MAX_WALKER_MATCHES,
  type WalkerDetail,
  type WalkerMatches,
  type WalkerSearch,
} from '@michikusa/core/contract/staff/helpDesk';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';
import {getPointSummary} from '../../ledger/balances';
import {parseContact} from '../../messaging/contact';
import {findLastSync} from './stepDays';

function selectWalkerSummaries(db: Database) {
  return db
    .selectFrom('walkers')
    .leftJoin('profiles', 'profiles.walkerId', 'walkers.id')
    .leftJoin('areas', 'areas.id', 'profiles.areaId')
    .select([
      'walkers.id',
      'createdAt',
      'nickname',
      'birthYear',
      'areas.name as areaName',
      sql<boolean>`suspended_at is not null`.as('isSuspended'),
      sql<boolean>`is_excluded_from_rankings is true`.as(
        'isExcludedFromRankings',
      ),
    ]);
}

/** Reads the index `profiles_nickname_search` in order, so an exact match comes first. */
function selectByNickname(db: Database, {text, birthYear}: WalkerSearch) {
  const foldedNickname = sql`fold_nickname(nickname) collate "C"`;
  const query = selectWalkerSummaries(db)
    .where(sql<boolean>`starts_with(${foldedNickname}, fold_nickname(${text}))`)
    .orderBy(foldedNickname)
    .orderBy('birthYear');
  return birthYear ? query.where('birthYear', '=', birthYear) : query;
}

export async function searchWalkers(
  db: Database,
  search: WalkerSearch,
): Promise<WalkerMatches> {
  const contact = parseContact(search.text);
  const contactOwner =
    contact &&
    (await selectWalkerSummaries(db)
      .where('contact', '=', contact)
      .executeTakeFirst());
  const rows = contactOwner
    ? [contactOwner]
    : await selectByNickname(db, search)
        .limit(MAX_WALKER_MATCHES + 1)
        .execute();
  return {
    items: rows
      .slice(0, MAX_WALKER_MATCHES)
      .map(row => ({...row, createdAt: row.createdAt.toISOString()})),
    hasMore: rows.length > MAX_WALKER_MATCHES,
  };
}

export async function getWalkerDetail(
  db: Database,
  walkerId: string,
  now: Date,
): Promise<WalkerDetail> {
  const activeSessions = db
    .selectFrom('sessions')
    .select('walkerId')
    .where('walkerId', '=', walkerId)
    .where('endReason', 'is', null)
    .where('expiresAt', '>', now);
  const pendingRecoveries = db
    .selectFrom('accountRecoveries')
    .select('walkerId')
    .where('walkerId', '=', walkerId)
    .where('outcome', 'is', null)
    .where('expiresAt', '>', now);
  const walker = requireFound(
    await selectWalkerSummaries(db)
      .select(eb => [
        'contact',
        'affiliation',
        'suspensionReason',
        eb.exists(activeSessions).$castTo<boolean>().as('isSignedIn'),
        eb
          .exists(pendingRecoveries)
          .$castTo<boolean>()
          .as('hasPendingRecovery'),
      ])
      .where('walkers.id', '=', walkerId)
      .executeTakeFirst(),
    `Walker ${walkerId}`,
  );
  return {
    ...walker,
    createdAt: walker.createdAt.toISOString(),
    points: await getPointSummary(db, walkerId, now),
    lastSync: await findLastSync(db, walkerId),
    today: toJapanDate(now),
  };
}
