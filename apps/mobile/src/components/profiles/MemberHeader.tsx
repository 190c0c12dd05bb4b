import { View } from 'react-native';

import type { ProfileDetail } from '@/api/profiles';
import { useMe } from '@/auth/useAccount';
import { SyncBanner } from '@/components/offline/SyncBanner';
import { PassportCounts } from '@/components/passport/PassportCounts';
import { Button, Card, LoadingState, SectionLabel, SkeletonBlock } from '@/components/ui';
import { usePendingRelations } from '@/offline/overlays';
import { resolveFollowerCount } from '@/profiles/followState';
import { createStyles, useTheme } from '@/theme';

import { FollowButton } from './FollowButton';
import { PROFILE_AVATAR_SIZE, ProfileIdentity } from './ProfileIdentity';
import { useBlockProfile } from './useBlockProfile';

export function MemberHeader({ profile }: { profile: ProfileDetail }) {
  const styles = useStyles();
  const me = useMe();
  const blockProfile = useBlockProfile();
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
        <View style={styles.row}>
          <FollowButton profile={profile} style={styles.flexible} />
          <Button
            label="Block"
            variant="secondary"
            size="small"
            onPress={() => void blockProfile(profile)}
          />
        </View>
      )}
      <Card>
        <PassportCounts counts={profile.passport} />
      </Card>
      <SectionLabel label="Visits" />
    </View>
  );
}

export function MemberSkeleton() {
  const styles = useStyles();
  const { radius, size } = useTheme();
  return (
    <View style={styles.skeleton}>
      <LoadingState>
        <View style={styles.row}>
          <SkeletonBlock
            width={PROFILE_AVATAR_SIZE}
            height={PROFILE_AVATAR_SIZE}
            radius={radius.full}
          />
          <View style={styles.flexible}>
            <SkeletonBlock width="70%" height={22} />
            <SkeletonBlock width="45%" height={12} />
          </View>
        </View>
        <SkeletonBlock height={size.touchTarget} radius={radius.field} />
        <SkeletonBlock height={82} radius={radius.card} />
        <SkeletonBlock height={180} radius={radius.card} />
      </LoadingState>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  flexible: { flexGrow: 1, gap: spacing.sm },
  skeleton: { paddingHorizontal: spacing.screen },
}));
