import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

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
  return (
    <View style={[styles.container, style]}>
      <View style={styles.ring}>
        <Icon name={icon} size={40} color="accent" />
      </View>
      <Text role="heading" variant="titleItalic" align="center" style={styles.text}>
        {title}
      </Text>
      <Text variant="callout" color="textSecondary" align="center" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" size="small" />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  ring: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: 48,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.textTertiary,
    transform: [{ rotate: '-8deg' }],
  },
  text: { width: '100%', maxWidth: 320 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
