import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { PassportTotals } from '@/passport/stamps';
import { createStyles, useTheme } from '@/theme';

import { PassportCounts } from './PassportCounts';

interface PassportCoverProps {
  holderName: string;
  counts?: PassportTotals;
}

export function PassportCover({ holderName, counts }: PassportCoverProps) {
  const styles = useStyles();
  const { colors } = useTheme();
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
          <Text
            variant="titleItalic"
            color="onPassportCover"
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {holderName}
          </Text>
        </View>
        <Icon name="passport" size={36} color="onPassportCover" />
      </View>
      {counts && (
        <PassportCounts counts={counts} color="onPassportCover" labelColor="onPassportCoverMuted" />
      )}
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
