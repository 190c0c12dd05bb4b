import type { ReactElement } from 'react';

import { useMe } from '@/auth/useAccount';
import { List } from '@/components/ui';
import { useOwnData, useVisitSyncState } from '@/offline/hooks';

import { CommentThread } from './CommentThread';

interface VisitInteractionsProps {
  visitId: string;
  ownerId: string;
  /** The visit itself, which scrolls with its comments. */
  header: ReactElement;
}

/** The scrolling body of a visit's screen. A private or unsynced visit shows `header` alone. */
export function VisitInteractions({ visitId, ownerId, header }: VisitInteractionsProps) {
  const isOwnVisit = useMe().id === ownerId;
  const isPrivate = useOwnData().visits.get(visitId)?.visibility === 'private';
  const isSynced = useVisitSyncState(visitId) === 'synced';

  if (isPrivate || !isSynced)
    return <List data={[]} renderItem={null} ListHeaderComponent={header} />;
  return <CommentThread visitId={visitId} isOwnVisit={isOwnVisit} header={header} />;
}
