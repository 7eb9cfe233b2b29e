import type {RankingPeriod} from '@michikusa/core/rules/rankings';
import type {Database} from '../../db/database';
import {
  loadLeaderList,
  type LeaderList,
  type LeaderListAddress,
} from './leaderLists';

interface CacheRequest extends LeaderListAddress {
  period: RankingPeriod;
  namesVersion: number;
}

export interface LeaderListCache {
  getList(request: CacheRequest): Promise<LeaderList | null>;
}

/** Holds one version of each list. Every request states the current version, so a stale list is never served. */
export function createLeaderListCache(db: Database): LeaderListCache {
  const cachedLists = new Map<
    string,
    {version: string; list: Promise<LeaderList | null>}
  >();
  return {
    getList(request) {
      const key = `${request.period}:${request.scope}:${request.segment}`;
      const version = `${request.snapshotId}:${request.namesVersion}`;
      const cached = cachedLists.get(key);
      if (cached?.version === version) {
        return cached.list;
      }
      const list = loadLeaderList(db, request);
      cachedLists.set(key, {version, list});
      list.catch(() => cachedLists.delete(key));
      return list;
    },
  };
}
