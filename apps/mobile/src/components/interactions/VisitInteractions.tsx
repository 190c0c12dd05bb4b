import type { ReactElement } from 'react';

import { useInteractions } from '@/api/interactions';
import { useMe } from '@/auth/useAccount';
import { List } from '@/components/ui';
import { useIsVisitOnServer, useOwnData } from '@/offline/hooks';

import { CommentThread } from './CommentThread';

interface VisitInteractionsProps {
  visitId: string;
  ownerId: string;
  /** The visit itself, which scrolls with its comments. */
  header: ReactElement;
}

/** The scrolling body of a visit's screen. */
export function VisitInteractions({ visitId, ownerId, header }: VisitInteractionsProps) {
  const isOwnVisit = useMe().id === ownerId;
  const isPrivate = useOwnData().visits.get(visitId)?.visibility === 'private';
  const isOnServer = useIsVisitOnServer(visitId);
  // A private visit keeps the comments from when it was shared, and its owner may delete them.
  const hasComments = Boolean(useInteractions(visitId, { enabled: isOnServer }).data?.commentCount);

  if (!isOnServer || (isPrivate && !hasComments)) {
    return <List data={[]} renderItem={null} ListHeaderComponent={header} />;
  }
  return <CommentThread visitId={visitId} isOwnVisit={isOwnVisit} header={header} />;
}
