import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {useContext} from 'react';
import {DeferredFocusContext} from '../../../navigation/screenLayouts';

/** A query that is idle while its screen is hidden, and refetches on return if it is stale. */
export function useScreenQuery<Data, Key extends QueryKey, Selected = Data>(
  options: UseQueryOptions<Data, Error, Selected, Key>,
) {
  return useQuery({...options, subscribed: useContext(DeferredFocusContext)});
}
