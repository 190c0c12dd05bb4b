import { useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';

import { MAX_FONT_SCALE, Text, Touchable } from '@/components/ui';
import { useDevice } from '@/device';
import { formatCount } from '@/lib/plural';
import { createStyles } from '@/theme';
import { describeScore, SCORES } from '@/visits/labels';

import { Star } from './Star';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Fits the longest description, so that rating never moves the stars. */
const LABEL_WIDTH = 88;

interface StarRatingProps {
  label: string;
  value: number | null;
  error?: string;
  onChange: (score: number) => void;
}

/** Screen readers get one adjustable control instead of five buttons. */
export function StarRating({ label, value, error, onChange }: StarRatingProps) {
  const styles = useStyles();
  const { haptics } = useDevice();
  const labelWidth = LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const starCount = value ?? 0;
  const description = error ?? describeScore(value);

  function selectScore(score: number) {
    haptics.playSelection();
    onChange(score);
  }

  function adjustScore({ nativeEvent }: AccessibilityActionEvent) {
    const score = starCount + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (SCORES.includes(score)) selectScore(score);
  }

  return (
    <View
      accessible
      // `role="slider"` does not give a view the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={
        value === null ? description : `${formatCount(value, 'star')}, ${description}`
      }
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustScore}
      style={styles.row}
    >
      <View style={[styles.labels, { flexBasis: labelWidth }]}>
        <Text variant="bodyStrong" style={{ minWidth: labelWidth }}>
          {label}
        </Text>
        <Text
          variant="caption"
          color={error ? 'danger' : 'textTertiary'}
          style={{ minWidth: labelWidth }}
        >
          {description}
        </Text>
      </View>
      <View style={styles.stars}>
        {SCORES.map((score) => (
          <Touchable
            key={score}
            aria-label={formatCount(score, 'star')}
            importantForAccessibility="no"
            onPress={() => selectScore(score)}
            style={styles.star}
          >
            <Star isFilled={score <= starCount} size={36} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // Beside the stars the two labels stack; above them, on a narrow screen, they share a line.
  labels: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  stars: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.xs,
  },
  star: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
