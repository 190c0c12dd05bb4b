import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { ApiPath } from '@/api/client';
import type { FeedVisit } from '@/api/feeds';
import { invalidatePaths, matchPaths } from '@/api/queryKeys';
import { isPagedData } from '@/api/queryPersistence';
import type { Page } from '@/api/types';

import type { SyncObserver } from './syncContext';
import type { Mutation } from './types';

export type LikeState = Pick<FeedVisit, 'isLiked' | 'likeCount'>;

const FEED_VISIT_PATHS: ApiPath<'get'>[] = [
  '/feeds/community',
  '/feeds/following',
  '/profiles/{profile_id}/visits',
];

export const INTERACTION_PATHS: ApiPath<'get'>[] = [
  '/visits/{visit_id}/comments',
  '/visits/{visit_id}/interactions',
];

const VISIT_PATHS = ['/cafes', '/places', '/feeds', '/profiles', '/visits', '/activity'];

/** Follows and blocks decide what the member may see, wherever visits or members show. */
export const RELATION_PATHS = [...VISIT_PATHS, '/blocks', '/follow-requests'];

/** Writes to visits are absent: the pull reports them, from whichever device they came. */
const AFFECTED_PATHS: Partial<Record<Mutation['type'], string[]>> = {
  addCafe: ['/cafes', '/places'],
  setFollow: RELATION_PATHS,
  setFollower: RELATION_PATHS,
  setBlock: RELATION_PATHS,
  setLike: INTERACTION_PATHS,
  addComment: INTERACTION_PATHS,
  deleteComment: [...INTERACTION_PATHS, '/activity'],
  report: ['/reports'],
};

export function applyLike({ isLiked, likeCount }: LikeState, nextIsLiked: boolean): LikeState {
  return { isLiked: nextIsLiked, likeCount: likeCount + Number(nextIsLiked) - Number(isLiked) };
}

export function createQueryUpdater(queryClient: QueryClient): SyncObserver {
  // Feed rows are patched in place, because a refetch would shift the list during a press.
  function patchFeedVisit(visitId: string, getChanges: (visit: FeedVisit) => Partial<FeedVisit>) {
    const patchPage = (page: Page<FeedVisit>) => ({
      ...page,
      results: page.results.map((row) =>
        row.id === visitId ? { ...row, ...getChanges(row) } : row,
      ),
    });
    for (const query of queryClient.getQueryCache().findAll(matchPaths(FEED_VISIT_PATHS))) {
      if (!isPagedData(query.state.data)) continue;
      const data = query.state.data as InfiniteData<Page<FeedVisit>>;
      // Unlike `setQueryData`, this leaves a stale or failed query stale or failed.
      query.setState({ data: { ...data, pages: data.pages.map(patchPage) } });
    }
  }

  return {
    onAccept(mutation) {
      if (mutation.type === 'setLike') {
        patchFeedVisit(mutation.visitId, (visit) => applyLike(visit, mutation.isLiked));
      } else if (mutation.type === 'addComment' || mutation.type === 'deleteComment') {
        const difference = mutation.type === 'addComment' ? 1 : -1;
        patchFeedVisit(mutation.visitId, ({ commentCount }) => ({
          commentCount: Math.max(0, commentCount + difference),
        }));
      } else if (mutation.type === 'setBlock' && mutation.isBlocked) {
        // Queries that are off screen are not refetched, and would keep the member's rows.
        queryClient.removeQueries({ ...matchPaths(VISIT_PATHS), type: 'inactive' });
      }
    },
    onVisitsChange: () => void invalidatePaths(queryClient, VISIT_PATHS),
    refetchAffected: (mutations) =>
      invalidatePaths(
        queryClient,
        mutations.flatMap((mutation) => AFFECTED_PATHS[mutation.type] ?? []),
      ),
  };
}
