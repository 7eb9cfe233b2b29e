import {useIsFocused} from '@react-navigation/native';
import {skipToken, useInfiniteQuery} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';

export function useDonationHistory(fiscalYear: number | undefined) {
  const {api} = useRuntime();
  return useInfiniteQuery({
    queryKey: ['donationHistory', fiscalYear],
    queryFn:
      fiscalYear === undefined
        ? skipToken
        : ({pageParam}) =>
            api.impact.listDonations({
              params: {fiscalYear},
              query: pageParam ? {beforeId: pageParam} : {},
            }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.donations),
    subscribed: useIsFocused(),
  });
}
