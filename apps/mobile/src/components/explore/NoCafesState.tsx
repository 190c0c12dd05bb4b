import { router } from 'expo-router';
import { View } from 'react-native';

import { useNearestCities, type PlaceFilters } from '@/api/places';
import { EmptyState, SectionLabel } from '@/components/ui';
import type { SearchArea } from '@/explore/searchArea';
import { createStyles } from '@/theme';

import { CityRow } from './CityRow';
import { openNewCafeForm } from './openNewCafeForm';

export interface AreaResultsProps {
  area: SearchArea;
  filters: PlaceFilters;
  onChooseArea: (area: SearchArea) => void;
  onClearFilters: () => void;
}

export function NoCafesState({ area, filters, onChooseArea, onClearFilters }: AreaResultsProps) {
  const clearAction = { label: 'Show all cafés', onPress: onClearFilters };
  if (filters.openNow) {
    return (
      <EmptyState
        icon="clock-outline"
        title="Nothing open right now"
        message={
          filters.recommended
            ? 'No café here that people you follow would go back to is known to be open.'
            : 'Many cafés list no hours, so some may still be open.'
        }
        action={clearAction}
      />
    );
  }
  if (filters.recommended) {
    return (
      <EmptyState
        icon="account-heart-outline"
        title="No favourites here yet"
        message="Cafés show up here when someone you follow would go back."
        action={clearAction}
        secondaryAction={{ label: 'Find people', onPress: () => router.push('/members/search') }}
      />
    );
  }
  return (
    <EmptyState
      icon="coffee-outline"
      title="No cafés here yet"
      message="Know one? Put it on the map."
      action={{ label: 'Add a café', onPress: () => openNewCafeForm(area) }}
    >
      <NearestCities area={area} onChooseArea={onChooseArea} />
    </EmptyState>
  );
}

function NearestCities({ area, onChooseArea }: Pick<AreaResultsProps, 'area' | 'onChooseArea'>) {
  const styles = useStyles();
  const { data: cities = [] } = useNearestCities(area);
  if (cities.length === 0) return null;

  return (
    <View style={styles.cities}>
      <SectionLabel label="Nearest cities with cafés" />
      {cities.map((city) => (
        <CityRow key={city.id} city={city} onChoose={onChooseArea} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cities: { alignSelf: 'stretch', marginTop: spacing.lg, marginHorizontal: -spacing.md },
}));
