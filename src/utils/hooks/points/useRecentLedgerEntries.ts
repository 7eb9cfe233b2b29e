import type {LedgerFilter} from '@michikusa/core/contract/points';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useRecentLedgerEntries(filter: LedgerFilter, limit: number) {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: ['recentLedgerEntries', filter, limit],
    queryFn: async () =>
      (await api.points.listLedgerEntries({query: {filter, limit}})).entries,
  });
}
