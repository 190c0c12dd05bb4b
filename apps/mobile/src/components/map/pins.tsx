import { StyleSheet, View } from 'react-native';

import type { SaveState } from '@/api/types';
import { Icon, Text } from '@/components/ui';
import { createStyles } from '@/theme';

import { PinGlyph } from './PinGlyph';

const NAME_HEIGHT = 22;
const CENTER_PIN_SIZE = 44;
const CENTER_STEM_HEIGHT = 16;

interface CafePinProps {
  name: string;
  state: SaveState | null;
  isSelected: boolean;
}

export function CafePin({ name, state, isSelected }: CafePinProps) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, isSelected && styles.selectedMarker]}>
      <PinGlyph state={state} size={isSelected ? 50 : 34} style={styles.shadow} />
      {isSelected && (
        <View style={styles.name}>
          <Text variant="captionStrong" numberOfLines={1} allowFontScaling={false}>
            {name}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ClusterPin({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={[styles.cluster, styles.shadow]}>
        <Text variant="numberStrong" color="onPrimary" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </View>
  );
}

/** Points at the middle of the map that it covers. */
export function CenterPin() {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.centerOverlay]}>
      <View style={[styles.cluster, styles.centerPin, styles.shadow]}>
        <Icon name="coffee" color="onPrimary" />
      </View>
      <View style={styles.centerStem} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  // Android clips a marker to its bounds, so the padding holds the shadow.
  marker: { alignItems: 'center', padding: 6 },
  // Balances the name below the pin, which keeps the pin on its position.
  selectedMarker: { paddingTop: NAME_HEIGHT + spacing.xs, paddingBottom: 0, gap: spacing.xs },
  shadow: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.22)' },
  name: {
    height: NAME_HEIGHT,
    maxWidth: 170,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cluster: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  centerOverlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: CENTER_PIN_SIZE + CENTER_STEM_HEIGHT,
    pointerEvents: 'none',
  },
  centerPin: { width: CENTER_PIN_SIZE, height: CENTER_PIN_SIZE },
  centerStem: {
    width: 3,
    height: CENTER_STEM_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
