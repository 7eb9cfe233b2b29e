import {toJapanDate} from '@michikusa/core/rules/calendar';
import {
  getPeriodDates,
  type RankingPeriod,
} from '@michikusa/core/rules/rankings';
import type {QueryKey} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';
import {useToday} from '../common/useToday';

/** A query about this week or month. A reply cached in an earlier one is withheld and fetched again. */
export function usePeriodQuery<Reply>(
  queryKey: QueryKey,
  period: RankingPeriod,
  fetchReply: () => Promise<Reply>,
) {
  const {clock} = useRuntime();
  const {firstDate} = getPeriodDates(period, useToday());
  const {data, error, isFetching, dataUpdatedAt, refetch} = useScreenQuery({
    queryKey: [...queryKey, period],
    queryFn: async () => ({
      fetchedOn: toJapanDate(clock.now()),
      reply: await fetchReply(),
    }),
  });
  const isOutdated = data !== undefined && data.fetchedOn < firstDate;

  useEffect(() => {
    if (isOutdated) {
      void refetch();
    }
  }, [isOutdated, refetch]);

  return {
    data: isOutdated ? undefined : data?.reply,
    error,
    isFetching,
    dataUpdatedAt,
    refetch,
  };
}
