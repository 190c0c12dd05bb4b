import { format } from 'date-fns/format';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { Text } from '@/components/ui';
import { parseCalendarDate } from '@/lib/calendarDate';
import type { MonthlyCount } from '@/passport/growth';
import { createStyles, useTheme, type ColorName } from '@/theme';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const VISIBLE_MONTH_COUNT = 12;

interface MonthBarProps extends MonthlyCount {
  maxCount: number;
  minWidth: number;
  color: ColorName;
  hasYearLabel: boolean;
}

function MonthBar({ month, count, maxCount, minWidth, color, hasYearLabel }: MonthBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const date = parseCalendarDate(`${month}-01`);
  const barStyle = {
    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxCount),
    backgroundColor: count > 0 ? colors[color] : colors.border,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`${format(date, 'MMMM yyyy')}: ${count}`}
      style={[styles.column, { minWidth }]}
    >
      {count > 0 && (
        <Text variant="labelStrong" style={styles.label}>
          {count}
        </Text>
      )}
      <View style={[styles.bar, barStyle]} />
      <Text variant="label" color="textTertiary" align="center" style={styles.label}>
        {format(date, 'MMMMM')}
        {'\n'}
        {hasYearLabel ? format(date, '’yy') : ' '}
      </Text>
    </View>
  );
}

/** A bar for each month. It opens at the latest month and scrolls back to the first. */
export function MonthlyChart({ counts, color }: { counts: MonthlyCount[]; color: ColorName }) {
  const [chartWidth, setChartWidth] = useState(0);
  const maxCount = Math.max(1, ...counts.map(({ count }) => count));
  return (
    <FlatList
      horizontal
      inverted
      initialNumToRender={VISIBLE_MONTH_COUNT}
      onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
      data={[...counts].reverse()}
      keyExtractor={({ month }) => month}
      renderItem={({ item }) => (
        <MonthBar
          {...item}
          maxCount={maxCount}
          minWidth={chartWidth / VISIBLE_MONTH_COUNT}
          color={color}
          hasYearLabel={item === counts[0] || item.month.endsWith('-01')}
        />
      )}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  column: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  bar: { width: 16, borderRadius: 5 },
  label: { letterSpacing: 0 },
}));
