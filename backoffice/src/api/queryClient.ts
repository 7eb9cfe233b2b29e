import {QueryClient} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // No silent refetch: a look at a walker is audited, and a refetch resets an open form.
    queries: {retry: false, refetchOnWindowFocus: false, networkMode: 'always'},
    mutations: {networkMode: 'always'},
  },
});

/** Includes the queries that show no error of their own, such as a filter's choices. */
export function retryFailedQueries(): Promise<void> {
  return queryClient.refetchQueries({
    type: 'active',
    predicate: query => query.state.status === 'error',
  });
}
