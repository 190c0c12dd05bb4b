import { useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { CafeMap } from '@/components/map/CafeMap';
import { Card, Chip, ErrorState } from '@/components/ui';
import type { Coordinates } from '@/device';
import { getVisibleRadiusMeters, hasMovedFrom } from '@/explore/searchArea';
import { useAreaCafes, useAutoPaging } from '@/explore/useAreaCafes';
import { useAreaCamera } from '@/explore/useAreaCamera';
import { useNow } from '@/hours/useNow';
import { getDistanceMeters } from '@/map/regions';
import { useOwnData } from '@/offline/hooks';
import { createStyles, useTheme } from '@/theme';

import { CafeRow } from './CafeRow';
import { NoCafesState, type AreaResultsProps } from './NoCafesState';
import { DataCredit } from './ResultsFooter';
import { SearchErrorBanner } from './SearchErrorBanner';

const MAX_PIN_COUNT = 100;

interface ResultMapProps extends AreaResultsProps {
  userPosition: Coordinates | null;
}

export function ResultMap({ userPosition, ...props }: ResultMapProps) {
  const { area, filters, onChooseArea } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const now = useNow();
  const { savedCafes } = useOwnData();
  const { query, cafes } = useAreaCafes(area, filters, now);
  const { mapRef, initialRegion } = useAreaCamera(area, cafes[0]);
  const [region, setRegion] = useState(initialRegion);
  const [selectedCafeId, setSelectedCafeId] = useState<string | null>(null);

  const hasMoved = hasMovedFrom(area, region);
  const loadedRadius = getDistanceMeters(area, cafes.at(-1) ?? area);
  useAutoPaging(
    query,
    cafes.length < MAX_PIN_COUNT && loadedRadius < getVisibleRadiusMeters(region),
  );

  function renderCardContent() {
    const selectedCafe = cafes.find(({ id }) => id === selectedCafeId);
    if (selectedCafe) return <CafeRow cafe={selectedCafe} origin={area} now={now} />;
    if (cafes.length > 0 || hasMoved) return null;
    if (query.error) {
      return (
        <ErrorState title="The cafés didn’t load" error={query.error} onRetry={query.refetch} />
      );
    }
    return query.isPending || query.hasNextPage ? null : <NoCafesState {...props} />;
  }

  const cardContent = renderCardContent();
  return (
    <View style={styles.container}>
      <CafeMap
        ref={mapRef}
        cafes={cafes.map((cafe) => ({ ...cafe, state: savedCafes.get(cafe.id)?.state ?? null }))}
        initialRegion={initialRegion}
        selectedCafeId={selectedCafeId}
        userPosition={userPosition}
        onSelectCafe={setSelectedCafeId}
        onRegionChange={setRegion}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {cafes.length > 0 && query.error?.isOffline === false && (
          <SearchErrorBanner query={query} />
        )}
        <View style={styles.status}>
          {hasMoved && (
            <Chip
              label="Search this area"
              icon="magnify"
              isFloating
              onPress={() => onChooseArea({ source: 'map', lat: region.lat, lng: region.lng })}
            />
          )}
          {!hasMoved && query.isFetching && (
            <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.spinner} />
          )}
        </View>
        {cardContent ? (
          <Card isFloating style={styles.card}>
            <ScrollView alwaysBounceVertical={false}>{cardContent}</ScrollView>
          </Card>
        ) : (
          <DataCredit />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow, radius, spacing }) => ({
  container: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  overlay: { gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
  status: { flexGrow: 1, alignItems: 'center', pointerEvents: 'box-none' },
  spinner: {
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  card: { flexShrink: 1, paddingVertical: spacing.xxs },
}));
