import { View } from 'react-native';

import { createStyles, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const CONTENT_COLORS = {
  neutral: 'textSecondary',
  goBack: 'goBackText',
  accent: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface TagProps {
  label: string;
  tone?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      {icon && <Icon name={icon} size={13} color={CONTENT_COLORS[tone]} />}
      <Text variant="labelStrong" color={CONTENT_COLORS[tone]} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function GoBackTag({ wouldGoBack }: { wouldGoBack: boolean }) {
  return wouldGoBack ? (
    <Tag label="Would go back" tone="goBack" />
  ) : (
    <Tag label="Would not go back" />
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
  neutral: { backgroundColor: colors.surfaceMuted },
  goBack: { backgroundColor: colors.goBackSurface },
  accent: { backgroundColor: colors.accentSurface },
  danger: { backgroundColor: colors.dangerSurface },
  label: { flexShrink: 1 },
}));
