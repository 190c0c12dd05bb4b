import { View } from 'react-native';

import { LoadingState, SkeletonBlock } from '@/components/ui';
import { createStyles, useTheme } from '@/theme';

import { PROFILE_AVATAR_SIZE } from './ProfileIdentity';

export function ProfileSkeleton() {
  const styles = useStyles();
  const { radius, size } = useTheme();
  return (
    <LoadingState>
      <View style={styles.identity}>
        <SkeletonBlock
          width={PROFILE_AVATAR_SIZE}
          height={PROFILE_AVATAR_SIZE}
          radius={radius.full}
        />
        <View style={styles.names}>
          <SkeletonBlock width="70%" height={22} />
          <SkeletonBlock width="45%" height={12} />
        </View>
      </View>
      <SkeletonBlock height={size.touchTarget} radius={radius.field} />
      <SkeletonBlock height={82} radius={radius.card} />
      <SkeletonBlock height={180} radius={radius.card} />
    </LoadingState>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1, gap: spacing.sm },
}));
