import { View } from 'react-native';

import type { ProfileDetail } from '@/api/profiles';
import { useMe } from '@/auth/useAccount';
import { SyncBanner } from '@/components/offline/SyncBanner';
import { SectionLabel } from '@/components/ui';
import { usePendingRelations } from '@/offline/overlays';
import { resolveFollowerCount } from '@/profiles/followState';
import { createStyles } from '@/theme';

import { BlockButton } from './BlockButton';
import { FollowButton } from './FollowButton';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfilePassport } from './ProfilePassport';

export function ProfileHeader({ profile }: { profile: ProfileDetail }) {
  const styles = useStyles();
  const me = useMe();
  const { follows } = usePendingRelations();
  return (
    <View style={styles.header}>
      <SyncBanner />
      <ProfileIdentity
        profile={profile}
        followerCount={resolveFollowerCount(profile, follows.get(profile.id))}
        followingCount={profile.followingCount}
        followsViewer={profile.followsViewer}
      />
      {profile.id !== me.id && (
        <View style={styles.actions}>
          <FollowButton profile={profile} style={styles.follow} />
          <BlockButton profile={profile} />
        </View>
      )}
      <ProfilePassport counts={profile.passport} />
      <SectionLabel label="Visits" />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  follow: { flexGrow: 1 },
}));
