import type { ReactElement, ReactNode } from 'react';

import type { ProfileRow } from '@/api/profiles';
import type { PagedQuery } from '@/api/queries';
import { PagedList, RowsSkeleton } from '@/components/ui';
import { usePendingRelations } from '@/offline/overlays';

import { FollowButton } from './FollowButton';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  query: PagedQuery<ProfileRow>;
  empty: ReactElement;
  header?: ReactNode;
}

/** Members with a Follow button each. A member with a queued block is left out. */
export function MemberList({ query, empty, header }: MemberListProps) {
  const { blocks } = usePendingRelations();
  return (
    <PagedList
      query={query}
      rows={query.data?.filter((profile) => !blocks.get(profile.id))}
      renderRow={(profile) => (
        <MemberRow profile={profile}>
          <FollowButton profile={profile} />
        </MemberRow>
      )}
      header={header}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={empty}
      errorTitle="The members didn’t load"
    />
  );
}
