import { router, useLocalSearchParams } from 'expo-router';

import { useFollowees } from '@/api/profiles';
import { useMe } from '@/auth/useAccount';
import { SyncBanner } from '@/components/offline/SyncBanner';
import { ProfileList } from '@/components/profiles/ProfileList';
import { BackHeader, EmptyState, Screen, Toolbar } from '@/components/ui';

export default function FollowingScreen() {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const isOwnList = useMe().id === profileId;
  const query = useFollowees(profileId);
  return (
    <Screen>
      <BackHeader title="Following" />
      <Toolbar>
        <SyncBanner />
      </Toolbar>
      <ProfileList
        query={query}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title="Not following anyone"
            message={
              isOwnList
                ? 'The best cafés come from people you trust.'
                : 'The people they follow will be listed here.'
            }
            action={{ label: 'Find people', onPress: () => router.push('/members/search') }}
          />
        }
      />
    </Screen>
  );
}
