import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme';

export interface ScreenProps extends PropsWithChildren {
  /** Extends the content under the status bar. The content then applies the top inset itself. */
  isFullBleed?: boolean;
}

/** The root of a screen: background and top inset. Lists and footers apply the bottom inset. */
export function Screen({ isFullBleed = false, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>{children}</View>
  );
}

/** Fixed content between a header and a list, such as a search box, filters or a banner. */
export function Toolbar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

/** The bar that holds a screen's main action. It stays above the home indicator and the keyboard. */
export function Footer({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <View style={[styles.footerContent, style]} {...props} />
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
}));
