import { ActivityIndicator } from 'react-native';

import { createStyles, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  danger: 'danger',
  goBack: 'onGoBack',
  text: 'accent',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      // Without a label, Android names the button "busy", also after it has finished loading.
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={contentColor} />}
      <Text
        variant={size === 'small' ? 'calloutStrong' : 'bodyStrong'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: size.button, paddingHorizontal: spacing.lg, borderRadius: radius.button },
  small: { minHeight: size.touchTarget, paddingHorizontal: 14, borderRadius: radius.field },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerSurface },
  goBack: { backgroundColor: colors.goBack },
  text: { minHeight: size.touchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
