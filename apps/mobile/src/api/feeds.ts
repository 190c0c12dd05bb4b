import { usePagedQuery } from './queries';
import type { Schemas } from './types';

export type FeedVisit = Schemas['FeedVisit'];
export type FeedKind = 'following' | 'community';

export function useFeed(kind: FeedKind) {
  return usePagedQuery(`/feeds/${kind}`);
}
