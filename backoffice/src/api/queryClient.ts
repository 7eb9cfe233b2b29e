import {QueryClient} from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // No silent refetch: a look at a walker is audited, and a refetch resets an open form.
    queries: {retry: false, refetchOnWindowFocus: false, networkMode: 'always'},
    mutations: {networkMode: 'always'},
  },
});
