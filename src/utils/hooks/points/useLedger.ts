import type {LedgerFilter} from '@michikusa/core/contract/points';
import {useIsFocused} from '@react-navigation/native';
import {infiniteQueryOptions, useInfiniteQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Api} from '../../../ports/api';
import {groupEntriesByDate} from '../../helpers/ledgerDays';
import {useRuntime} from '../common/useRuntime';

function buildLedgerQuery(api: Api, filter: LedgerFilter) {
  return infiniteQueryOptions({
    queryKey: ['ledger', filter],
    queryFn: ({pageParam}) =>
      api.points.listLedgerEntries({
        query: {filter, cursor: pageParam ?? undefined},
      }),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
  });
}

export function useLedger(filter: LedgerFilter) {
  const {api, queryClient} = useRuntime();

  // Only the first page outlives the list, which bounds the stored cache and the next refetch.
  useEffect(
    () => () => {
      const {queryKey} = buildLedgerQuery(api, filter);
      queryClient.setQueryData(
        queryKey,
        data =>
          data && {
            pages: data.pages.slice(0, 1),
            pageParams: data.pageParams.slice(0, 1),
          },
        {updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt},
      );
      void queryClient.invalidateQueries({queryKey, refetchType: 'none'});
    },
    [api, queryClient, filter],
  );

  return useInfiniteQuery({
    ...buildLedgerQuery(api, filter),
    // Selected data is structurally shared, so a new page leaves the earlier days' cards memoized.
    select: data =>
      groupEntriesByDate(data.pages.flatMap(page => page.entries)),
    subscribed: useIsFocused(),
  });
}
