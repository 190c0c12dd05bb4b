import type { PropsWithChildren } from 'react';
import { ScrollView, View, type Role, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Defaults to checkbox when `isSelected` is defined, and to button otherwise. */
  role?: Role;
  icon?: IconName;
  isFloating?: boolean;
}

export function Chip({ label, onPress, isSelected, role, icon, isFloating }: ChipProps) {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      role={role ?? (isSelected === undefined ? 'button' : 'checkbox')}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected, isFloating && styles.floating]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text variant="captionMedium" color={contentColor}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls its chips to the screen's edges. The parent must have the screen's side padding. */
export function ChipRow({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, floatingShadow, radius, size, spacing }) => ({
  touchTarget: { minHeight: size.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  floating: floatingShadow,
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
