import { useShallow } from 'zustand/shallow';

import type { ProfileSummary } from '@/api/types';

import { useLocalState } from './hooks';
import { applyLike, type LikeState } from './queryUpdater';
import { getVisitId } from './queue';
import type { Mutation, QueueEntry } from './types';

/** Each map holds the value that the member last chose, by profile id. */
export interface PendingRelations {
  follows: ReadonlyMap<string, boolean>;
  followers: ReadonlyMap<string, boolean>;
  blocks: ReadonlyMap<string, boolean>;
  /** The members whose value in `blocks` is true. */
  blockedProfiles: ProfileSummary[];
}

interface PendingComment {
  id: string;
  text: string;
  createdAt: string;
}

export interface PendingComments {
  /** Oldest first. A fetched page may already hold some of them. */
  added: PendingComment[];
  deletedIds: ReadonlySet<string>;
}

/** The entries whose effect fetched data may still lack. */
function usePendingEntries(predicate: (mutation: Mutation) => boolean): QueueEntry[] {
  return useLocalState(
    useShallow(({ queue }) =>
      queue.filter((entry) => entry.status !== 'rejected' && predicate(entry.mutation)),
    ),
  );
}

function useVisitEntries(visitId: string): QueueEntry[] {
  return usePendingEntries((mutation) => getVisitId(mutation) === visitId);
}

export function usePendingRelations(): PendingRelations {
  const entries = usePendingEntries((mutation) => 'profile' in mutation);
  const follows = new Map<string, boolean>();
  const followers = new Map<string, boolean>();
  const blocks = new Map<string, boolean>();
  const profiles = new Map<string, ProfileSummary>();
  for (const { mutation } of entries) {
    if (mutation.type === 'setFollow') follows.set(mutation.profile.id, mutation.isFollowing);
    if (mutation.type === 'setFollower') followers.set(mutation.profile.id, mutation.isApproved);
    if (mutation.type === 'setBlock') blocks.set(mutation.profile.id, mutation.isBlocked);
    if (mutation.type === 'setBlock' && mutation.isBlocked) {
      profiles.set(mutation.profile.id, mutation.profile);
      follows.set(mutation.profile.id, false);
      followers.set(mutation.profile.id, false);
    }
  }
  const blockedProfiles = [...profiles.values()].filter((profile) => blocks.get(profile.id));
  return { follows, followers, blocks, blockedProfiles };
}

export function useLikeState(visitId: string, fetchedState: LikeState): LikeState {
  return useVisitEntries(visitId).reduce(
    (state, { mutation }) =>
      mutation.type === 'setLike' ? applyLike(state, mutation.isLiked) : state,
    fetchedState,
  );
}

/** For feed rows, whose cached `commentCount` is patched as soon as the server accepts a write. */
export function useCommentCount(visitId: string, fetchedCount: number): number {
  const waitingEntries = useVisitEntries(visitId).filter((entry) => entry.status === 'waiting');
  const countEntries = (type: Mutation['type']) =>
    waitingEntries.filter((entry) => entry.mutation.type === type).length;
  return Math.max(0, fetchedCount + countEntries('addComment') - countEntries('deleteComment'));
}

export function usePendingComments(visitId: string): PendingComments {
  const entries = useVisitEntries(visitId);
  const deletedIds = new Set(
    entries.flatMap(({ mutation }) =>
      mutation.type === 'deleteComment' ? [mutation.commentId] : [],
    ),
  );
  const added = entries.flatMap(({ mutation, queuedAt }) =>
    mutation.type === 'addComment' && !deletedIds.has(mutation.commentId)
      ? [{ id: mutation.commentId, text: mutation.text, createdAt: queuedAt }]
      : [],
  );
  return { added, deletedIds };
}
