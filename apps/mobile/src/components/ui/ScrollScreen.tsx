import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme';

import { Footer, Screen, type ScreenProps } from './Screen';

/** Space under the focused field, for its counter, its error or the button that follows it. */
const FOCUSED_FIELD_MARGIN = 96;

interface ScrollScreenProps extends ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling page or form. The focused field and the footer stay above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  contentStyle,
  isFullBleed,
  children,
}: ScrollScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  return (
    <Screen isFullBleed={isFullBleed}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.container, !hasFooter && { paddingBottom: insets.bottom }]}
      >
        <View style={[styles.content, contentStyle]}>{children}</View>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
}));
