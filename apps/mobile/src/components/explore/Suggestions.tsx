import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useCitiesByName, usePlacesByName } from '@/api/places';
import { formatAddress } from '@/cafes/cafeText';
import type { KnownCafe } from '@/cafes/knownCafes';
import { useKnownCafes } from '@/cafes/useCafe';
import { Banner, EmptyState, RowsSkeleton, SectionLabel } from '@/components/ui';
import { findCafesByName } from '@/explore/localSearch';
import { SEARCH_RADIUS_METERS, type SearchArea } from '@/explore/searchArea';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useNow } from '@/lib/useNow';
import { getDistanceMeters } from '@/map/regions';
import { useExploreStore } from '@/stores/exploreStore';
import { createStyles } from '@/theme';

import { CafeRow } from './CafeRow';
import { CityRow } from './CityRow';
import { openNewCafeForm } from './openNewCafeForm';
import { ResultsFooter } from './ResultsFooter';

const MAX_CITY_COUNT_ABOVE_CAFES = 3;
const MAX_LOCAL_CAFE_COUNT = 20;

interface SuggestionsProps {
  text: string;
  area: SearchArea | null;
  onChooseArea: (area: SearchArea) => void;
}

/** The cities, districts and cafés that match the text being typed. */
export function Suggestions({ text, area, onChooseArea }: SuggestionsProps) {
  const styles = useStyles();
  const now = useNow();
  const knownCafes = useKnownCafes();
  const storePlaces = useExploreStore((state) => state.storePlaces);
  const debouncedText = useDebouncedValue(text);
  const cityQuery = useCitiesByName(debouncedText);
  const cafeQuery = usePlacesByName(debouncedText, area);

  const cafes: KnownCafe[] = cafeQuery.isLoadingError
    ? findCafesByName(knownCafes, debouncedText).slice(0, MAX_LOCAL_CAFE_COUNT)
    : (cafeQuery.data ?? []);
  const allCities = cityQuery.data ?? [];
  const cities = cafes.length > 0 ? allCities.slice(0, MAX_CITY_COUNT_ABOVE_CAFES) : allCities;
  const error = cityQuery.error ?? cafeQuery.error;
  const isSearching = text !== debouncedText || cityQuery.isFetching || cafeQuery.isFetching;
  const addCafe = () => openNewCafeForm(area, text);

  function renderEnd() {
    if (error || cities.length + cafes.length > 0) return <ResultsFooter onAddCafe={addCafe} />;
    if (isSearching) return <RowsSkeleton leading="avatar" rowCount={3} />;
    return (
      <EmptyState
        icon="magnify"
        title="Nothing by that name"
        message="Check the spelling, or add the café if it’s missing."
        action={{ label: 'Add a café', onPress: addCafe }}
      />
    );
  }

  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {error && (
        <Banner
          icon="refresh"
          message={
            error.isOffline ? 'You’re offline. Searching the cafés on your phone.' : error.message
          }
          actionLabel="Retry"
          onPress={() => void Promise.all([cityQuery.refetch(), cafeQuery.refetch()])}
        />
      )}
      {cities.length > 0 && (
        <View>
          <SectionLabel label="Places" />
          {cities.map((city) => (
            <CityRow key={city.id} city={city} onChoose={onChooseArea} />
          ))}
        </View>
      )}
      {cafes.length > 0 && (
        <View>
          <SectionLabel label="Cafés" />
          {cafes.map((cafe) => (
            <CafeRow
              key={cafe.id}
              cafe={cafe}
              origin={area}
              now={now}
              locationText={getLocationText(cafe, area)}
              onOpen={() => storePlaces(cafeQuery.data ?? [])}
            />
          ))}
        </View>
      )}
      {renderEnd()}
    </KeyboardAwareScrollView>
  );
}

function getLocationText(cafe: KnownCafe, area: SearchArea | null): string {
  const isNearby = area !== null && getDistanceMeters(area, cafe) <= SEARCH_RADIUS_METERS;
  return isNearby ? formatAddress(cafe) : [cafe.city, cafe.address].filter(Boolean).join(' · ');
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
}));
