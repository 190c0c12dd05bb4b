import { View } from 'react-native';

import { formatNumber } from '@/lib/plural';
import { createStyles } from '@/theme';

import { Text } from './Text';

/** Keeps the bar visible before any work is done. */
const MIN_FILL_PERCENT = 4;

interface ProgressBarProps {
  label: string;
  processedCount: number;
  /** Zero until the work has started. */
  totalCount: number;
}

export function ProgressBar({ label, processedCount, totalCount }: ProgressBarProps) {
  const styles = useStyles();
  const percent = totalCount > 0 ? Math.round((100 * processedCount) / totalCount) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${Math.max(percent, MIN_FILL_PERCENT)}%` }]} />
      </View>
      <Text variant="number" color="textTertiary" align="center">
        {totalCount > 0
          ? `${formatNumber(processedCount)} of ${formatNumber(totalCount)}`
          : 'Starting…'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  container: { width: '100%', maxWidth: 260, gap: spacing.sm, marginTop: spacing.md },
  track: { height: 8, borderRadius: radius.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.accent },
}));
