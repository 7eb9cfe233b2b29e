import type {RankingQuery} from '@michikusa/core/contract/rankings';
import {useRuntime} from '../common/useRuntime';
import {usePeriodQuery} from './usePeriodQuery';

export function useRanking(query: RankingQuery) {
  const {api} = useRuntime();
  return usePeriodQuery(['ranking', query.scope], query.period, () =>
    api.rankings.getRanking({query}),
  );
}
