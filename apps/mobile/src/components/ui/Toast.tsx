import { useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createStyles } from '@/theme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;

const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      {toast && (
        <Animated.View
          entering={FadeIn.duration(150)}
          exiting={FadeOut.duration(150)}
          style={styles.toast}
        >
          <Text role="status" variant="callout" color="onPrimary" align="center">
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, floatingShadow, radius, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.primary,
    ...floatingShadow,
  },
}));
