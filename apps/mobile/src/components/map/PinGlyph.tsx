import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { SaveState } from '@/api/types';
import { Icon, type IconName } from '@/components/ui';
import { createStyles, type ColorName } from '@/theme';

const GLYPHS = {
  visited: { name: 'coffee', color: 'onVisited' },
  want_to_try: { name: 'bookmark-outline', color: 'textPrimary' },
  go_back: { name: 'heart', color: 'onGoBack' },
  unsaved: { name: 'coffee-outline', color: 'accent' },
} satisfies Record<SaveState | 'unsaved', { name: IconName; color: ColorName }>;

interface PinGlyphProps {
  /** Null for a café that is not saved. */
  state: SaveState | null;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A save state as a colour and a glyph, so that colour is never the only cue. */
export function PinGlyph({ state, size, style }: PinGlyphProps) {
  const styles = useStyles();
  const variant = state ?? 'unsaved';
  return (
    <View style={[styles.disc, styles[variant], { width: size, height: size }, style]}>
      <Icon {...GLYPHS[variant]} size={Math.round(size / 2)} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  visited: { backgroundColor: colors.visited },
  want_to_try: { backgroundColor: colors.surface, borderColor: colors.textPrimary },
  go_back: { backgroundColor: colors.goBack },
  unsaved: { backgroundColor: colors.accentSurface, borderColor: colors.accent, borderWidth: 1.5 },
}));
