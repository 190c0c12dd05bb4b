import { QueryClient } from '@tanstack/react-query';

import type { RequestError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestError;
    queryMeta: { isPersisted: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // With `networkMode: 'always'` a call made offline fails and shows Retry instead of pausing.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // Any response after a timeout is a reconnect, and a refetch would hide the Retry button.
        refetchOnReconnect: ({ state }) => state.data !== undefined || !state.error?.isTimeout,
        retry: false,
        staleTime: 30_000,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
