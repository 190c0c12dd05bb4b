import { useState, type PropsWithChildren } from 'react';
import { ActivityIndicator, View, type DimensionValue } from 'react-native';

import { useTimeout } from '@/lib/useTimeout';
import { createStyles, useTheme } from '@/theme';

const SLOW_REQUEST_MS = 1500;

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ height, width = '100%', radius = 8 }: SkeletonBlockProps) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** Wraps skeleton blocks: names them for screen readers, and adds a spinner to a slow request. */
export function LoadingState({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);
  useTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);

  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.container}>
      {children}
      {isSlow && (
        <View style={styles.spinner}>
          <ActivityIndicator aria-hidden color={colors.accent} />
        </View>
      )}
    </View>
  );
}

/** The loading state of a list whose rows start with a café's thumbnail or a member's avatar. */
export function RowsSkeleton({
  leading,
  rowCount = 5,
}: {
  leading: 'thumbnail' | 'avatar';
  rowCount?: number;
}) {
  const styles = useStyles();
  const isAvatar = leading === 'avatar';
  const leadingSize = isAvatar ? 44 : 68;
  return (
    <LoadingState>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={leadingSize} height={leadingSize} radius={isAvatar ? 22 : 14} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '64%' : '48%'} height={14} />
            {!isAvatar && <SkeletonBlock width="82%" height={10} />}
            <SkeletonBlock width="40%" height={10} />
          </View>
        </View>
      ))}
    </LoadingState>
  );
}

const useStyles = createStyles(({ colors, floatingShadow, radius, spacing }) => ({
  container: { gap: spacing.md },
  block: { backgroundColor: colors.surfaceMuted },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  lines: { flex: 1, gap: 10 },
  spinner: {
    position: 'absolute',
    top: spacing.xxl,
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
}));
