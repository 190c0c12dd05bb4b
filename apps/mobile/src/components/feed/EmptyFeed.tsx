import { router } from 'expo-router';
import { View } from 'react-native';

import type { FeedKind } from '@/api/feeds';
import { useSuggestedProfiles } from '@/api/profiles';
import { FollowButton } from '@/components/profiles/FollowButton';
import { ProfileListItem } from '@/components/profiles/ProfileListItem';
import { EmptyState, SectionLabel } from '@/components/ui';
import { createStyles } from '@/theme';

const SUGGESTION_COUNT = 3;

export function EmptyFeed({ kind }: { kind: FeedKind }) {
  if (kind === 'community') {
    return (
      <EmptyState
        icon="coffee-outline"
        title="No visits yet"
        message="Log a public visit, and yours is the first cup here."
        action={{ label: 'Explore cafés', onPress: () => router.navigate('/explore') }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="account-multiple-plus-outline"
        title="Follow people to see their coffee"
        message="Find your next café through people you trust."
        action={{ label: 'Find people', onPress: () => router.push('/members/search') }}
      />
      <SuggestedProfiles />
    </>
  );
}

function SuggestedProfiles() {
  const styles = useStyles();
  const profiles = useSuggestedProfiles().data?.slice(0, SUGGESTION_COUNT) ?? [];
  if (profiles.length === 0) return null;
  return (
    <View style={styles.suggestions}>
      <SectionLabel label="Suggested for you" />
      {profiles.map((profile) => (
        <ProfileListItem key={profile.id} profile={profile}>
          <FollowButton profile={profile} />
        </ProfileListItem>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  suggestions: { paddingTop: spacing.lg },
}));
