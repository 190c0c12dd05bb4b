import { useLocalSearchParams } from 'expo-router';

import { useFollowers } from '@/api/profiles';
import { useMe } from '@/auth/useAccount';
import { SyncBanner } from '@/components/offline/SyncBanner';
import { ProfileList } from '@/components/profiles/ProfileList';
import { OwnFollowerList } from '@/components/profiles/OwnFollowerList';
import { BackHeader, EmptyState, Screen, Toolbar } from '@/components/ui';

export default function FollowersScreen() {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const me = useMe();
  const query = useFollowers(profileId);
  return (
    <Screen>
      <BackHeader title="Followers" />
      <Toolbar>
        <SyncBanner />
      </Toolbar>
      {profileId === me.id ? (
        <OwnFollowerList query={query} />
      ) : (
        <ProfileList
          query={query}
          empty={
            <EmptyState
              icon="account-multiple-outline"
              title="No followers yet"
              message="You could be the first."
            />
          }
        />
      )}
    </Screen>
  );
}
