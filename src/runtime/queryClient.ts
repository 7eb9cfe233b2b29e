import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  MutationCache,
  QueryClient,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type {AppPorts} from '../ports/appPorts';
import {QUERY_CACHE_KEY} from '../store/storageRegistry';

const STALE_TIME_MS = 30_000;
/** Bounds the time to save and restore the cache, which is stored as one value. */
export const MAX_STORED_QUERY_COUNT = 200;

/** Marks every reply stale and refetches the visible ones. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would keep a first fetch in flight, whose reply can predate the change.
  await queryClient.cancelQueries({type: 'active'});
  await queryClient.invalidateQueries();
}

function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // `always` makes an offline request fail visibly; the default would hold it and send it later, unannounced.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
    // Any change can move points, which most screens show.
    mutationCache: new MutationCache({
      onSettled: () => void refreshQueries(queryClient),
    }),
  });
  return queryClient;
}

function serializeNewestQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .slice(0, MAX_STORED_QUERY_COUNT);
  return JSON.stringify({
    ...client,
    clientState: {...client.clientState, queries},
  });
}

function isDataChange(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'removed' ||
    (event.type === 'updated' && event.action.type === 'success')
  );
}

/** A client that starts with the replies cached on the phone, and keeps that cache up to date. */
export async function loadQueryClient({
  storage,
  deviceSystem,
}: AppPorts): Promise<QueryClient> {
  const queryClient = createQueryClient();
  const options: PersistQueryClientOptions = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeNewestQueries,
    }),
    maxAge: Infinity,
    // Another release may expect other fields; the server still has every cached record.
    buster: deviceSystem.appVersion,
    // The default would drop a query's data as soon as one refetch fails.
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined,
    },
  };
  // The library discards a damaged cache before it rejects.
  await persistQueryClientRestore(options).catch(() => undefined);
  await queryClient.invalidateQueries();
  // persistQueryClientSubscribe would copy the whole cache once for every query that a refresh invalidates.
  queryClient.getQueryCache().subscribe(event => {
    if (isDataChange(event)) {
      void persistQueryClientSave(options);
    }
  });
  return queryClient;
}
