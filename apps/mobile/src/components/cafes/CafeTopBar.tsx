import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMe } from '@/auth/useAccount';
import { isCafeSynced } from '@/cafes/knownCafes';
import { BackButton, IconButton, showActionMenu, Text, type MenuAction } from '@/components/ui';
import type { LocalCafe } from '@/offline/types';
import { openReportForm } from '@/reports/openReportForm';
import { createStyles, useTheme } from '@/theme';

/** Without the status bar. */
export const TOP_BAR_HEIGHT = 60;

interface CafeTopBarProps {
  cafe: LocalCafe;
  /** The buttons float over the cover; once it has scrolled away they get a bar with the name. */
  isOverCover: boolean;
}

export function CafeTopBar({ cafe, isOverCover }: CafeTopBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isModerator } = useMe();

  function showMenu() {
    const report: MenuAction = {
      label: 'Report this café',
      description: 'It has closed, is listed twice or has wrong details',
      icon: 'flag-outline',
      onPress: () => openReportForm('cafe', cafe.id),
    };
    const correct: MenuAction = {
      label: 'Correct this café',
      icon: 'pencil-outline',
      onPress: () => router.push(`/cafes/${cafe.id}/correct`),
    };
    showActionMenu({ title: cafe.name, actions: isModerator ? [correct, report] : [report] });
  }

  return (
    <View style={[styles.bar, !isOverCover && styles.opaque]}>
      {/* Keeps the status bar legible over any photo. */}
      <LinearGradient
        colors={[`${colors.background}CC`, `${colors.background}00`]}
        style={{ height: insets.top }}
      />
      <View style={styles.controls}>
        <BackButton isFloating={isOverCover} />
        {!isOverCover && (
          <Text aria-hidden variant="subtitle" numberOfLines={1} style={styles.name}>
            {cafe.name}
          </Text>
        )}
        {isCafeSynced(cafe) && (
          <IconButton
            icon="dots-horizontal"
            label="More on this café"
            variant={isOverCover ? 'floating' : 'outlined'}
            onPress={showMenu}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaque: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  controls: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  name: { flex: 1 },
}));
