import { ActivityIndicator } from 'react-native';

import { createStyles, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { UnreadMark } from './UnreadMark';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  variant?: 'outlined' | 'floating' | 'filled' | 'plain';
  color?: ColorName;
  hasBadge?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color,
  hasBadge = false,
  isLoading = false,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = color ?? (variant === 'filled' ? 'onPrimary' : 'textPrimary');
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        <Icon name={icon} color={contentColor} />
      )}
      {hasBadge && <UnreadMark style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, floatingShadow, radius, size }) => {
  const outlined = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
  return {
    button: {
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
    outlined,
    floating: { ...outlined, ...floatingShadow },
    filled: { backgroundColor: colors.primary },
    plain: {},
    badge: { top: 7, right: 7 },
  };
});
