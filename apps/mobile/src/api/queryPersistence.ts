import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { millisecondsInWeek } from 'date-fns/constants';

import type { KeyValueStorage } from '@/device';

export const MAX_CACHE_AGE_MS = 2 * millisecondsInWeek;
const MAX_CACHE_LENGTH = 1_000_000;
const MAX_CACHED_PAGE_COUNT = 3;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Keeps a query's last data without the error of a failed refetch, and a list's first pages. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const data = isPagedData(query.state.data)
    ? {
        pages: query.state.data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
        pageParams: query.state.data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
      }
    : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serialises the most recently fetched queries that fit in `MAX_CACHE_LENGTH` characters. */
function serializeClient(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(trimQuery)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_CACHE_LENGTH) continue;
    totalLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** A cache written by another `appVersion` is dropped, because its response types may differ. */
export function createPersistOptions(
  storage: KeyValueStorage,
  appVersion: string | undefined,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeClient }),
    maxAge: MAX_CACHE_AGE_MS,
    buster: appVersion,
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_CACHE_AGE_MS } } },
    dehydrateOptions: {
      // After a 404 the cached data is deleted or no longer visible to this member.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined && state.error?.status !== 404,
    },
  };
}
