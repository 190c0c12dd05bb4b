import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PlaceFilters } from '@/api/places';
import { useAutoPaging } from '@/api/useAutoPaging';
import { CafeMap } from '@/components/map/CafeMap';
import { Banner, Card, Chip, Spinner } from '@/components/ui';
import type { Coordinates } from '@/device';
import { getVisibleRadiusMeters, hasMovedFrom, type SearchArea } from '@/explore/searchArea';
import { useAreaCafes } from '@/explore/useAreaCafes';
import { useAreaCamera } from '@/explore/useAreaCamera';
import { useNow } from '@/lib/useNow';
import { getDistanceMeters } from '@/map/regions';
import { useOwnData } from '@/offline/hooks';
import { createStyles } from '@/theme';

import { CafeRow } from './CafeRow';
import { DataCredit } from './DataCredit';
import { SearchErrorBanner } from './SearchErrorBanner';

const MAX_PIN_COUNT = 100;

interface ResultMapProps {
  area: SearchArea;
  filters: PlaceFilters;
  userPosition: Coordinates | null;
  onChooseArea: (area: SearchArea) => void;
  onShowList: () => void;
}

export function ResultMap({
  area,
  filters,
  userPosition,
  onChooseArea,
  onShowList,
}: ResultMapProps) {
  const styles = useStyles();
  const now = useNow();
  const { savedCafes } = useOwnData();
  const { query, cafes } = useAreaCafes(area, filters, now);
  const { mapRef, initialRegion } = useAreaCamera(area, cafes);
  const [region, setRegion] = useState(initialRegion);
  const [selectedCafeId, setSelectedCafeId] = useState<string | null>(null);

  const hasMoved = hasMovedFrom(area, region);
  const loadedRadius = getDistanceMeters(area, cafes.at(-1) ?? area);
  useAutoPaging(
    query,
    cafes.length < MAX_PIN_COUNT && loadedRadius < getVisibleRadiusMeters(region),
  );

  const selectedCafe = cafes.find(({ id }) => id === selectedCafeId);
  const isEmpty = query.data?.length === 0 && !query.hasNextPage;
  // While there are pins to show, the sync banner is enough to explain a missing connection.
  const hasFailed = query.isError && (cafes.length === 0 || !query.error.isOffline);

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
        {hasFailed && <SearchErrorBanner query={query} />}
        {isEmpty && (
          <Banner
            tone="accent"
            icon="coffee-outline"
            message="No cafés to show here."
            actionLabel="See options"
            onPress={onShowList}
          />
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
          {!hasMoved && query.isFetching && <Spinner label="Loading" style={styles.spinner} />}
        </View>
        {selectedCafe ? (
          <Card isFloating style={styles.card}>
            <ScrollView alwaysBounceVertical={false}>
              <CafeRow cafe={selectedCafe} origin={area} now={now} />
            </ScrollView>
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
