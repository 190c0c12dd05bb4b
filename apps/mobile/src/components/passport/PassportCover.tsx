import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { useMe } from '@/auth/useAccount';
import { Icon, Text } from '@/components/ui';
import type { PassportTotals } from '@/passport/stamps';
import { createStyles, useTheme } from '@/theme';

import { PassportCounts } from './PassportCounts';

export function PassportCover({ counts }: { counts: PassportTotals }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const me = useMe();
  return (
    <LinearGradient
      colors={[colors.passportCoverStart, colors.passportCoverEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.cover}
    >
      <View style={styles.header}>
        <View style={styles.holder}>
          <Text variant="label" color="onPassportCoverMuted">
            Coffee passport
          </Text>
          <Text variant="titleItalic" color="onPassportCover" numberOfLines={2}>
            {me.displayName}
          </Text>
        </View>
        <Icon name="passport" size={36} color="onPassportCover" />
      </View>
      <PassportCounts counts={counts} color="onPassportCover" labelColor="onPassportCoverMuted" />
    </LinearGradient>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  cover: {
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  holder: { flex: 1 },
}));
