import { useEffect } from 'react';

import type { PagedQuery } from './queries';

/** Fetches pages for as long as `needsMoreRows`, for a list in which a page may add no row. */
export function useAutoPaging(query: PagedQuery<unknown>, needsMoreRows: boolean): void {
  const { hasNextPage, isFetching, isError, dataUpdatedAt, fetchNextPage } = query;
  useEffect(() => {
    if (needsMoreRows && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [needsMoreRows, hasNextPage, isFetching, isError, dataUpdatedAt, fetchNextPage]);
}
