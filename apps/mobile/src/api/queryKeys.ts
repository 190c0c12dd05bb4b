import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import type { ApiPath, RequestParams } from './client';

export const queryKeys = {
  /** Matches every query of `path`. */
  path: (path: ApiPath<'get'>) => [path] as const,
  request: <Path extends ApiPath<'get'>>(path: Path, params?: RequestParams<'get', Path>) =>
    [path, params ?? {}] as const,
};

export function matchPaths(pathPrefixes: readonly string[]): QueryFilters {
  return {
    predicate: ({ queryKey: [path] }) =>
      typeof path === 'string' && pathPrefixes.some((prefix) => path.startsWith(prefix)),
  };
}

/** Resolves once the matching queries that are on screen have been refetched. */
export function invalidatePaths(
  queryClient: QueryClient,
  pathPrefixes: readonly string[],
): Promise<void> {
  return queryClient.invalidateQueries(matchPaths(pathPrefixes));
}
