import type { VisitComment } from '@/api/interactions';
import { useMe } from '@/auth/useAccount';
import { usePendingComments, usePendingRelations } from '@/offline/overlays';

/** Applies the member's queued comments, deletions and blocks to the fetched comments. */
export function useCommentRows(visitId: string, fetchedComments: VisitComment[]): VisitComment[] {
  const me = useMe();
  const { added, deletedIds } = usePendingComments(visitId);
  const { blocks } = usePendingRelations();

  const fetchedIds = new Set(fetchedComments.map((comment) => comment.id));
  const queuedComments = added
    .filter((comment) => !fetchedIds.has(comment.id))
    .map((comment) => ({ ...comment, profile: me, hidden: false }));
  return [...fetchedComments, ...queuedComments].filter(
    (comment) => !deletedIds.has(comment.id) && !blocks.get(comment.profile.id),
  );
}
