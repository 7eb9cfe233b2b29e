import {
  isGroupScope,
  type RankingEntry,
  type RankingScope,
  type WalkerScope,
} from '@michikusa/core/contract/rankings';
import type {GroupKind} from '@michikusa/core/rules/groups';
import {RANKING_LIST_LENGTH} from '@michikusa/core/rules/rankings';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {IS_RANKABLE_SQL} from './rankingSql';

/** A ranked walker or group, before an unnamed walker's identity is removed. */
export interface RankedRow {
  id: string;
  name: string;
  isNameHidden?: boolean;
  rank: number;
  steps: number;
  totalSteps?: number;
  walkerCount?: number;
}

export interface LeaderList {
  rankedCount: number;
  /** Shared by every reply, so none has `isOwn` set. */
  entries: RankingEntry[];
  /** The id behind each entry, unnamed ones included. */
  ids: string[];
}

export interface LeaderListAddress {
  snapshotId: string;
  scope: RankingScope;
  segment: string;
}

export function toRankingEntry(row: RankedRow, isOwn: boolean): RankingEntry {
  const {id, name, isNameHidden, rank, steps, totalSteps, walkerCount} = row;
  return {
    id: isNameHidden ? null : id,
    name: isNameHidden ? null : name,
    rank,
    steps,
    isOwn,
    groupTotals:
      totalSteps && walkerCount ? {steps: totalSteps, walkerCount} : undefined,
  };
}

function listLeadingWalkers(
  db: Database,
  snapshotId: string,
  scope: WalkerScope,
  segment: string,
) {
  return db
    .selectFrom('rankingLeaders as leaders')
    .innerJoin('walkers', 'walkers.id', 'leaders.walkerId')
    .innerJoin('profiles', 'profiles.walkerId', 'leaders.walkerId')
    .select([
      'walkers.id',
      'nickname as name',
      'isNameHidden',
      'rank',
      'steps',
      'rankedCount',
    ])
    .where('snapshotId', '=', snapshotId)
    .where('scope', '=', scope)
    .where('segment', '=', segment)
    .where(sql.raw<boolean>(IS_RANKABLE_SQL))
    .orderBy('rank')
    .orderBy('walkers.id')
    .execute();
}

function listLeadingGroups(db: Database, snapshotId: string, kind: GroupKind) {
  return db
    .selectFrom('groupRanks')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select([
      'groups.id',
      'name',
      'rank',
      'averageSteps as steps',
      'totalSteps',
      'walkerCount',
      'rankedCount',
    ])
    .where('snapshotId', '=', snapshotId)
    .where('groupRanks.kind', '=', kind)
    .orderBy('rank')
    .orderBy('groupId')
    .limit(RANKING_LIST_LENGTH)
    .execute();
}

/** Joins a snapshot's ranks to the current names. Returns null if a later run has deleted the snapshot. */
export async function loadLeaderList(
  db: Database,
  {snapshotId, scope, segment}: LeaderListAddress,
): Promise<LeaderList | null> {
  const rows = isGroupScope(scope)
    ? await listLeadingGroups(db, snapshotId, scope)
    : await listLeadingWalkers(db, snapshotId, scope, segment);
  const snapshot = await db
    .selectFrom('rankingSnapshots')
    .select('id')
    .where('id', '=', snapshotId)
    .executeTakeFirst();
  if (!snapshot) {
    return null;
  }
  return {
    rankedCount: rows[0]?.rankedCount ?? 0,
    entries: rows.map(row => toRankingEntry(row, false)),
    ids: rows.map(row => row.id),
  };
}
