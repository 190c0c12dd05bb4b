import { View } from 'react-native';

import { createStyles, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface SegmentedControlProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {segment.icon && (
                <Icon name={segment.icon} size={15} color={segment.iconColor ?? color} />
              )}
              <Text variant={isSelected ? 'captionStrong' : 'captionMedium'} color={color}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  // Segments wrap to a second row at large text sizes.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  touchTarget: { flexGrow: 1, padding: SEGMENT_INSET },
  segment: {
    minHeight: size.touchTarget - 2 * SEGMENT_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.field - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
