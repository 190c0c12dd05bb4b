import { useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from './queries';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type FeedVisit = Schemas['FeedVisit'];
export type FeedKind = 'following' | 'community';

/** A feed row has every field of these responses. */
const VISIT_DETAIL_PATHS = ['/visits/{visit_id}', '/visits/{visit_id}/interactions'] as const;

export function useFeed(kind: FeedKind) {
  return usePagedQuery(`/feeds/${kind}`);
}

/** The returned function lets the visit's screen open at once, offline too, and then refetch. */
export function useCacheVisitDetail(): (visit: FeedVisit) => void {
  const queryClient = useQueryClient();
  return (visit) => {
    for (const path of VISIT_DETAIL_PATHS) {
      const queryKey = queryKeys.request(path, { path: { visit_id: visit.id } });
      queryClient.setQueryData(queryKey, visit, { updatedAt: 0 });
    }
  };
}
