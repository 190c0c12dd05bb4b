import { router, useLocalSearchParams } from 'expo-router';

import { useFollowees } from '@/api/profiles';
import { MemberList } from '@/components/profiles/MemberList';
import { BackHeader, EmptyState, Screen } from '@/components/ui';

export default function FollowingScreen() {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const query = useFollowees(profileId);
  return (
    <Screen>
      <BackHeader title="Following" />
      <MemberList
        query={query}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title="Not following anyone"
            message="The best cafés come from people you trust."
            action={{ label: 'Find people', onPress: () => router.push('/members/search') }}
          />
        }
      />
    </Screen>
  );
}
