import type {
  Ranking,
  RankingEntry,
  RankingQuery,
  RankingScope,
} from '@michikusa/core/contract/rankings';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import {calculateAge} from '@michikusa/core/rules/eligibility';
import {getAgeBand, getPeriodDates} from '@michikusa/core/rules/rankings';
import type {ServerContext} from '../../context';
import type {LeaderListCache} from './leaderListCache';
import {toRankingEntry, type LeaderList} from './leaderLists';
import {getOwnRanks} from './ownRanks';

const EMPTY_LIST: LeaderList = {rankedCount: 0, entries: [], ids: []};

function getSegment(
  scope: RankingScope,
  ageBand: number,
  areaId: string,
): string {
  if (scope === 'ageBand') {
    return String(ageBand);
  }
  return scope === 'area' ? areaId : '';
}

/** Returns the shared array itself when none of `ownIds` is listed, so that its JSON is reused. */
function markOwnEntries(
  {entries, ids}: LeaderList,
  ownIds: string[],
): RankingEntry[] {
  const ownIndexes = ownIds
    .map(id => ids.indexOf(id))
    .filter(index => index >= 0);
  if (ownIndexes.length === 0) {
    return entries;
  }
  return entries.map((entry, index) => ({
    ...entry,
    isOwn: ownIndexes.includes(index),
  }));
}

export async function getRanking(
  context: ServerContext,
  cache: LeaderListCache,
  walkerId: string,
  query: RankingQuery,
): Promise<Ranking> {
  const now = context.clock.now();
  const {firstDate, lastDate} = getPeriodDates(query.period, toJapanDate(now));
  const own = await getOwnRanks(context.pool, walkerId, query, firstDate);
  const {snapshotId, namesVersion} = own;
  const ageBand =
    own.rows[0]?.ageBand ?? getAgeBand(calculateAge(own.birthYear, now));
  const areaId = own.rows[0]?.areaId ?? own.areaId;
  const segment = getSegment(query.scope, ageBand, areaId);

  const leaders = snapshotId
    ? await cache.getList({...query, segment, snapshotId, namesVersion})
    : EMPTY_LIST;
  if (!leaders) {
    // The snapshot was replaced between the two reads.
    return getRanking(context, cache, walkerId, query);
  }

  const ownIds = own.rows.map(row => row.id);
  return {
    firstDate,
    lastDate,
    computedAt: own.computedAt?.toISOString() ?? null,
    ageBand,
    areaId,
    isExcluded: own.isExcluded,
    rankedCount: leaders.rankedCount,
    entries: markOwnEntries(leaders, ownIds),
    ownEntries: own.rows.map(row => ({
      ...toRankingEntry(row, true),
      stepsToNextRank: row.gap,
    })),
  };
}
