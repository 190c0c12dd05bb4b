import { View } from 'react-native';

import { createStyles, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const ICON_COLORS = {
  neutral: 'textPrimary',
  accent: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: keyof typeof ICON_COLORS;
  onPress?: () => void;
  /** Replaces the chevron of a pressable banner. */
  actionLabel?: string;
}

export function Banner({ icon, message, tone = 'neutral', onPress, actionLabel }: BannerProps) {
  const styles = useStyles();
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);

  const content = (
    <>
      <Icon name={icon} size={18} color={ICON_COLORS[tone]} />
      <Text role={isError ? 'alert' : undefined} variant="captionMedium" style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (!onPress) return <View style={[styles.banner, styles[tone]]}>{content}</View>;

  return (
    <Touchable
      aria-label={actionLabel === undefined ? message : undefined}
      onPress={onPress}
      style={[styles.banner, styles[tone]]}
    >
      {content}
      {actionLabel === undefined ? (
        <Icon name="chevron-right" size={18} />
      ) : (
        <Text variant="captionStrong" color={ICON_COLORS[tone]}>
          {actionLabel}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  banner: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  neutral: { backgroundColor: colors.surfaceMuted },
  accent: { backgroundColor: colors.accentSurface },
  danger: { backgroundColor: colors.dangerSurface },
  message: { flex: 1 },
}));
