import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { formatNumber } from '@/lib/plural';
import { createStyles } from '@/theme';

interface CountButtonProps {
  icon: IconName;
  /** Shown in place of a `count` of zero. */
  verb: string;
  count: number;
  /** The name that screen readers announce. */
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

export function CountButton({
  icon,
  verb,
  count,
  label,
  isActive = false,
  onPress,
}: CountButtonProps) {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'textSecondary';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} color={color} />
      <Text variant={count > 0 ? 'numberStrong' : 'captionMedium'} color={color}>
        {count > 0 ? formatNumber(count) : verb}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  button: {
    minWidth: 72,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
}));
