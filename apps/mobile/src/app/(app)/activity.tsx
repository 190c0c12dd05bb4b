import { useState } from 'react';

import { useFollowRequests } from '@/api/activity';
import { FollowRequestActions } from '@/components/activity/FollowRequestActions';
import { NotificationList } from '@/components/activity/NotificationList';
import { SyncBanner } from '@/components/offline/SyncBanner';
import { ProfileListItem } from '@/components/profiles/ProfileListItem';
import {
  BackHeader,
  EmptyState,
  PagedList,
  RowsSkeleton,
  Screen,
  SegmentedControl,
  Toolbar,
} from '@/components/ui';

export default function ActivityScreen() {
  const [filter, setFilter] = useState<'all' | 'requests'>('all');
  const requestsQuery = useFollowRequests();
  const requestCount = requestsQuery.data?.length ?? 0;

  return (
    <Screen>
      <BackHeader title="Activity" />
      <Toolbar>
        {(requestCount > 0 || filter === 'requests') && (
          <SegmentedControl
            label="Show"
            segments={[
              { value: 'all', label: 'All' },
              {
                value: 'requests',
                label: `Requests (${requestCount}${requestsQuery.hasNextPage ? '+' : ''})`,
              },
            ]}
            value={filter}
            onChange={setFilter}
          />
        )}
        <SyncBanner />
      </Toolbar>
      {filter === 'all' ? (
        <NotificationList />
      ) : (
        <PagedList
          query={requestsQuery}
          renderRow={(profile) => (
            <ProfileListItem profile={profile}>
              <FollowRequestActions profile={profile} />
            </ProfileListItem>
          )}
          skeleton={<RowsSkeleton leading="avatar" />}
          empty={
            <EmptyState
              icon="account-check-outline"
              title="Nobody is waiting"
              message="You’ve answered every follow request."
              action={{ label: 'Show all activity', onPress: () => setFilter('all') }}
            />
          }
          errorTitle="The requests didn’t load"
        />
      )}
    </Screen>
  );
}
