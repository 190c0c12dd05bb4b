import { LinearGradient } from 'expo-linear-gradient';

import { PassportCounts } from '@/components/passport/PassportCounts';
import type { PassportTotals } from '@/passport/stamps';
import { createStyles, useTheme } from '@/theme';

export function ProfilePassport({ counts }: { counts: PassportTotals }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.passportCoverStart, colors.passportCoverEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.cover}
    >
      <PassportCounts counts={counts} color="onPassportCover" labelColor="onPassportCoverMuted" />
    </LinearGradient>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  cover: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
  },
}));
