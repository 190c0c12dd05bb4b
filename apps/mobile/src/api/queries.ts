import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/auth/useAccount';

import {
  fillPath,
  type ApiPath,
  type OptionalIfEmpty,
  type RequestParams,
  type ResponseBody,
  type UntypedRequestOptions,
} from './client';
import { queryKeys } from './queryKeys';
import { MAX_CACHE_AGE_MS } from './queryPersistence';
import type { Page } from './types';

export interface QueryOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
  /** Shows the previous parameters' result while the new one loads. */
  keepPreviousData?: boolean;
  /** Whether the result is kept on the phone for offline use. Defaults to true. */
  isPersisted?: boolean;
}

export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]>;

type QueryArguments<Path extends ApiPath<'get'>> = OptionalIfEmpty<
  RequestParams<'get', Path>,
  [queryOptions?: QueryOptions]
>;

type PageRow<Path extends ApiPath<'get'>> =
  ResponseBody<'get', Path> extends { results: readonly (infer Row)[] } ? Row : never;

function resolveOptions({
  keepPreviousData: keepsPreviousData = false,
  isPersisted = true,
  ...options
}: QueryOptions = {}) {
  return {
    ...options,
    meta: { isPersisted },
    gcTime: isPersisted ? MAX_CACHE_AGE_MS : undefined,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

function flattenPages<Row>(data: InfiniteData<Page<Row>>): Row[] {
  return data.pages.flatMap((page) => page.results);
}

function useFetcher(template: string, params: UntypedRequestOptions = {}) {
  const { sendRequest } = useAccount().credentials;
  return (signal: AbortSignal, cursor?: string | null) =>
    sendRequest({
      method: 'get',
      url: fillPath(template, params.path),
      query: cursor ? { ...params.query, cursor } : params.query,
      signal,
    });
}

export function useApiQuery<Path extends ApiPath<'get'>>(
  path: Path,
  ...[params, options]: QueryArguments<Path>
): UseQueryResult<ResponseBody<'get', Path>> {
  const fetchBody = useFetcher(path, params);
  return useQuery({
    queryKey: queryKeys.request(path, params),
    queryFn: ({ signal }) => fetchBody(signal) as Promise<ResponseBody<'get', Path>>,
    ...resolveOptions(options),
  });
}

/** Reads a `{results, next}` list. `data` holds the rows of every loaded page. */
export function usePagedQuery<Path extends ApiPath<'get'>>(
  path: Path,
  ...[params, options]: QueryArguments<Path>
): PagedQuery<PageRow<Path>> {
  const fetchBody = useFetcher(path, params);
  return useInfiniteQuery({
    queryKey: queryKeys.request(path, params),
    queryFn: ({ signal, pageParam }) =>
      fetchBody(signal, pageParam) as Promise<Page<PageRow<Path>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: flattenPages,
    ...resolveOptions(options),
  });
}
