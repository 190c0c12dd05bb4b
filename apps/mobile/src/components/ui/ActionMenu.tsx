import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createStyles } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { MenuGroup, MenuRow } from './MenuRow';
import { Text } from './Text';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

interface Menu {
  title: string;
  actions: MenuAction[];
}

const useMenuStore = create<{ menu: Menu | null }>(() => ({ menu: null }));

/** Opens the app's single bottom sheet, so list rows hold no menu state of their own. */
export function showActionMenu(menu: Menu): void {
  Keyboard.dismiss();
  useMenuStore.setState({ menu });
}

function hideActionMenu(): void {
  useMenuStore.setState({ menu: null });
}

/** Renders the open menu over `children`, and hides them from screen readers meanwhile. */
export function ActionMenuHost({ children }: PropsWithChildren) {
  const styles = useStyles();
  const menu = useMenuStore((state) => state.menu);
  useEffect(() => hideActionMenu, []);
  return (
    <>
      <View aria-hidden={menu !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {menu && <MenuSheet {...menu} />}
    </>
  );
}

function MenuSheet({ title, actions }: Menu) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      hideActionMenu();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      exiting={FadeOut.duration(150)}
      onAccessibilityEscape={hideActionMenu}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden onPress={hideActionMenu} style={styles.backdrop} />
      <BottomSheet
        // The default, `true`, makes VoiceOver read the whole sheet as one element.
        accessible={false}
        accessibilityRole="menu"
        accessibilityLabel={title}
        enablePanDownToClose
        topInset={insets.top}
        animationConfigs={{ duration: 250 }}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={hideActionMenu}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <View style={styles.content}>
            <Text role="heading" variant="subtitle" numberOfLines={2}>
              {title}
            </Text>
            <MenuGroup>
              {actions.map((action, index) => (
                <MenuRow
                  key={index}
                  {...action}
                  trailingIcon={null}
                  onPress={() => {
                    hideActionMenu();
                    action.onPress();
                  }}
                />
              ))}
            </MenuGroup>
            <Button label="Cancel" variant="secondary" onPress={hideActionMenu} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  app: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
}));
