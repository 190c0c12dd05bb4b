import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ProfileSummary } from '@/api/types';
import { Avatar, Text, Touchable } from '@/components/ui';
import { createStyles } from '@/theme';

/** With less width than this, multiplied by the text scale, the actions wrap under the name. */
const MIN_IDENTITY_WIDTH = 140;

interface ProfileListItemProps extends PropsWithChildren {
  profile: ProfileSummary;
  opensProfile?: boolean;
}

/** A member's avatar, name and handle, followed by the actions in `children`. */
export function ProfileListItem({ profile, opensProfile = true, children }: ProfileListItemProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const identityStyle = [styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }];
  const identity = (
    <>
      <Avatar profile={profile} size={44} />
      <View style={styles.names}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {profile.displayName}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          @{profile.handle}
        </Text>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {opensProfile ? (
        <Touchable onPress={() => router.push(`/members/${profile.id}`)} style={identityStyle}>
          {identity}
        </Touchable>
      ) : (
        <View style={identityStyle}>{identity}</View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  names: { flex: 1 },
}));
