import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme';

interface CardProps extends ViewProps {
  isFloating?: boolean;
}

export function Card({ isFloating = false, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isFloating && styles.floating, style]} {...props} />;
}

const useStyles = createStyles(({ colors, floatingShadow, radius, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: floatingShadow,
}));
