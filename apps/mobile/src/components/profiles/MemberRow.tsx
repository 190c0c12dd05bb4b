import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { ProfileSummary } from '@/api/types';
import { Avatar, Text, Touchable } from '@/components/ui';
import { createStyles } from '@/theme';

interface MemberRowProps extends PropsWithChildren {
  profile: ProfileSummary;
  opensProfile?: boolean;
}

/** A member's avatar, name and handle, followed by the actions in `children`. */
export function MemberRow({ profile, opensProfile = true, children }: MemberRowProps) {
  const styles = useStyles();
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
        <Touchable onPress={() => router.push(`/members/${profile.id}`)} style={styles.identity}>
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The actions wrap under the name at large text sizes.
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
    flexBasis: 140,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  names: { flex: 1 },
}));
