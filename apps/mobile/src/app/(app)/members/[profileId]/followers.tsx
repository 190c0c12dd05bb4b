import { useLocalSearchParams } from 'expo-router';

import { useFollowers } from '@/api/profiles';
import { useMe } from '@/auth/useAccount';
import { MemberList } from '@/components/profiles/MemberList';
import { OwnFollowerList } from '@/components/profiles/OwnFollowerList';
import { BackHeader, EmptyState, Screen } from '@/components/ui';

export default function FollowersScreen() {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const me = useMe();
  const query = useFollowers(profileId);
  return (
    <Screen>
      <BackHeader title="Followers" />
      {profileId === me.id ? (
        <OwnFollowerList query={query} />
      ) : (
        <MemberList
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
