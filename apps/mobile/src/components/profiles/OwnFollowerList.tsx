import { router } from 'expo-router';

import type { ProfileRow } from '@/api/profiles';
import type { PagedQuery } from '@/api/queries';
import type { ProfileSummary } from '@/api/types';
import { useMe } from '@/auth/useAccount';
import { Button, EmptyState, PagedList, RowsSkeleton } from '@/components/ui';
import { useDevice } from '@/device';
import { useEnqueue } from '@/offline/hooks';
import { usePendingRelations } from '@/offline/overlays';

import { FollowRequestSection } from './FollowRequestSection';
import { ProfileListItem } from './ProfileListItem';

export function OwnFollowerList({ query }: { query: PagedQuery<ProfileRow> }) {
  const me = useMe();
  const enqueue = useEnqueue();
  const { confirm } = useDevice();
  const { followers, blocks } = usePendingRelations();

  async function removeFollower({ id, displayName, handle }: ProfileSummary) {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: 'They’ll stop seeing the visits you share with followers. We won’t tell them.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      enqueue({ type: 'setFollower', profile: { id, displayName, handle }, isApproved: false });
  }

  return (
    <PagedList
      query={query}
      rows={query.data?.filter(({ id }) => followers.get(id) !== false && !blocks.get(id))}
      renderRow={(profile) => (
        <ProfileListItem profile={profile}>
          <Button
            label="Remove"
            aria-label={`Remove ${profile.displayName}`}
            variant="secondary"
            size="small"
            onPress={() => void removeFollower(profile)}
          />
        </ProfileListItem>
      )}
      header={<FollowRequestSection />}
      skeleton={<RowsSkeleton leading="avatar" />}
      empty={
        <EmptyState
          icon="account-multiple-outline"
          title="No followers yet"
          message={`Friends can find you as @${me.handle}.`}
          action={{ label: 'Find people', onPress: () => router.push('/members/search') }}
        />
      }
      errorTitle="Your followers didn’t load"
    />
  );
}
