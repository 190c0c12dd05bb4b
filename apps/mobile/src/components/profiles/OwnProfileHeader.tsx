import { router } from 'expo-router';
import { View } from 'react-native';

import type { ProfileDetail } from '@/api/profiles';
import { useMe } from '@/auth/useAccount';
import { SyncBanner } from '@/components/offline/SyncBanner';
import { Button, MenuGroup, MenuRow, SectionLabel } from '@/components/ui';
import type { PassportTotals } from '@/passport/stamps';
import { createStyles } from '@/theme';

import { ProfileIdentity } from './ProfileIdentity';
import { ProfilePassport } from './ProfilePassport';

interface OwnProfileHeaderProps {
  /** Supplies the follower counts, the only part that is not on the phone. */
  profile: ProfileDetail | undefined;
  passportCounts: PassportTotals;
}

export function OwnProfileHeader({ profile, passportCounts }: OwnProfileHeaderProps) {
  const styles = useStyles();
  const me = useMe();
  return (
    <View style={styles.header}>
      <SyncBanner />
      <ProfileIdentity
        profile={me}
        followerCount={profile?.followerCount}
        followingCount={profile?.followingCount}
      />
      <View style={styles.actions}>
        <Button
          label="Edit profile"
          variant="secondary"
          size="small"
          onPress={() => router.push('/settings/edit-profile')}
          style={styles.action}
        />
        <Button
          label="Find people"
          variant="secondary"
          size="small"
          onPress={() => router.push('/members/search')}
          style={styles.action}
        />
      </View>
      <ProfilePassport counts={passportCounts} />
      {me.isModerator && (
        <MenuGroup>
          <MenuRow
            icon="shield-check-outline"
            label="Reports"
            onPress={() => router.push('/reports')}
          />
        </MenuGroup>
      )}
      <SectionLabel label="Visits" />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));
