import { useState } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { CafeHours } from '@/hours/cafeTime';
import { getOpenStatus } from '@/hours/openStatus';
import { getWeekSchedule, type DaySchedule } from '@/hours/weekSchedule';
import { useNow } from '@/lib/useNow';
import { createStyles } from '@/theme';

import { OpenStatusText } from './OpenStatusText';

/** The open status, which expands into the week's table. */
export function OpeningHours({ hours }: { hours: CafeHours }) {
  const styles = useStyles();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const week = getWeekSchedule(hours, now);
  const statusText = (
    <View style={styles.statusText}>
      <OpenStatusText status={getOpenStatus(hours, now)} variant="callout" />
    </View>
  );

  if (week.length === 0) return statusText;
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint="Shows the week’s hours"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        {statusText}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.table}>
          {week.map((day) => (
            <DayRow key={day.weekday} day={day} />
          ))}
        </View>
      )}
    </>
  );
}

function DayRow({ day: { weekday, isToday, spans } }: { day: DaySchedule }) {
  const styles = useStyles();
  const variant = isToday ? 'calloutStrong' : 'callout';
  const color = isToday ? 'textPrimary' : 'textSecondary';
  return (
    <View accessible style={styles.day}>
      <Text variant={variant} color={color}>
        {weekday}
      </Text>
      <Text variant={isToday ? 'numberStrong' : 'number'} color={color} align="right">
        {spans.length > 0 ? spans.join('\n') : 'Closed'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  // The padding makes one line of text a full touch target, and the margin takes the space back.
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  statusText: { flexShrink: 1 },
  table: {
    gap: 6,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
