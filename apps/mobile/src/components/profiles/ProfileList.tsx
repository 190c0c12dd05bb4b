import type { ReactElement, ReactNode } from 'react';

import type { ProfileRow } from '@/api/profiles';
import type { PagedQuery } from '@/api/queries';
import { PagedList, RowsSkeleton } from '@/components/ui';
import { usePendingRelations } from '@/offline/overlays';

import { FollowButton } from './FollowButton';
import { ProfileListItem } from './ProfileListItem';

interface ProfileListProps {
  query: PagedQuery<ProfileRow>;
  empty: ReactElement;
  header?: ReactNode;
}

/** Members with a Follow button each. A member with a queued block is left out. */
export function ProfileList({ query, empty, header }: ProfileListProps) {
  const { blocks } = usePendingRelations();
  return (
    <PagedList
      query={query}
      rows={query.data?.filter((profile) => !blocks.get(profile.id))}
      renderRow={(profile) => (
        <ProfileListItem profile={profile}>
          <FollowButton profile={profile} />
        </ProfileListItem>
      )}
      header={header}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={empty}
      errorTitle="The list didn’t load"
    />
  );
}
