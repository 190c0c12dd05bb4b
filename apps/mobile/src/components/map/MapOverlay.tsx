import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBanner } from '@/components/offline/SyncBanner';
import { Banner, Card } from '@/components/ui';
import type { StateFilter } from '@/map/useStateFilter';
import { createStyles } from '@/theme';

import { NoEntriesState } from './NoEntriesState';
import { StateChips } from './StateChips';

const EDGE_MARGIN = 14;

interface MapControlsProps {
  filter: StateFilter;
  buttons: ReactNode;
  card: ReactNode;
}

/** The filter and banners at the top of the map, and the buttons and pin card at its bottom. */
export function MapControls({ filter, buttons, card }: MapControlsProps) {
  const styles = useStyles();
  return (
    <MapOverlay>
      <StateChips filter={filter} isFloating />
      <SyncBanner style={styles.banner} />
      {filter.shownEntries.length === 0 && (
        <View style={styles.banner}>
          <Banner
            icon="eye-off-outline"
            tone="accent"
            message="Your filters hide every café."
            actionLabel="Show all"
            onPress={filter.showAllStates}
          />
        </View>
      )}
      <View style={styles.bottom}>
        <View style={styles.buttons}>{buttons}</View>
        {card}
      </View>
    </MapOverlay>
  );
}

export function NoEntriesOverlay() {
  const styles = useStyles();
  return (
    <MapOverlay>
      <SyncBanner style={styles.banner} />
      <View style={styles.center}>
        <Card isFloating style={styles.card}>
          <ScrollView alwaysBounceVertical={false}>
            <NoEntriesState />
          </ScrollView>
        </Card>
      </View>
    </MapOverlay>
  );
}

function MapOverlay({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { top: insets.top }]}>{children}</View>
  );
}

const useStyles = createStyles(({ floatingShadow, radius, spacing }) => ({
  overlay: { gap: spacing.xs, paddingTop: spacing.sm, pointerEvents: 'box-none' },
  banner: { marginHorizontal: EDGE_MARGIN, borderRadius: radius.field, ...floatingShadow },
  bottom: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 10,
    padding: EDGE_MARGIN,
    pointerEvents: 'box-none',
  },
  buttons: { alignSelf: 'flex-end', gap: spacing.sm },
  center: { flex: 1, justifyContent: 'center', padding: spacing.screen, pointerEvents: 'box-none' },
  card: { flexShrink: 1 },
}));
