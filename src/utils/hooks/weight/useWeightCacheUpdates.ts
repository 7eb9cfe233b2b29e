import {useEffect} from 'react';
import {useRuntime} from '../common/useRuntime';
import {WEIGHT_QUERY_KEY} from './useWeightLog';

/** Caches the entries that a sync returns, so that a sent edit stays visible even if the refetch fails. */
export function useWeightCacheUpdates(): void {
  const {stores, queryClient} = useRuntime();
  useEffect(
    () =>
      stores.syncStatus.subscribe(({acceptedWeights}, previousStatus) => {
        if (
          acceptedWeights !== previousStatus.acceptedWeights &&
          acceptedWeights?.walkerId === stores.session.getState().walkerId
        ) {
          queryClient.setQueryData(WEIGHT_QUERY_KEY, {
            entries: acceptedWeights.entries,
          });
        }
      }),
    [stores, queryClient],
  );
}
