import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** In a shorter window the ring shrinks, so that the action stays in view. */
const MIN_HEIGHT_FOR_LARGE_RING = 700;

interface Action {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  style,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const ringSize = useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_RING ? 64 : 96;
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.ring, { width: ringSize, height: ringSize }]}>
        <Icon name={icon} size={ringSize * 0.44} color="accent" />
      </View>
      <Text role="heading" variant="titleItalic" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="callout" color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" size="small" />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.textTertiary,
    transform: [{ rotate: '-8deg' }],
  },
  title: { width: '100%', maxWidth: 320 },
  message: { width: '100%', maxWidth: 276 },
  action: { minWidth: 140, marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
