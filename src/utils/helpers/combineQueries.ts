import type {UseQueryResult} from '@tanstack/react-query';

/** One state for a `QueryView` that needs all of `queries`, so that one retry refetches them all. */
export function combineQueries(queries: UseQueryResult[]) {
  const isLoaded = queries.every(query => query.data !== undefined);
  return {
    data: isLoaded ? queries.map(query => query.data) : undefined,
    dataUpdatedAt: Math.min(...queries.map(query => query.dataUpdatedAt)),
    error: queries.find(query => query.error)?.error ?? null,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
