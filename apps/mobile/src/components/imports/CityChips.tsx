import { router } from 'expo-router';

import { useSetImportCities, type CafeImport } from '@/api/imports';
import type { City } from '@/api/places';
import { Banner, Chip, ChipRow, showActionMenu, showToast } from '@/components/ui';
import { countRowsNeedingCity } from '@/imports/reviewItems';
import { formatCount } from '@/lib/plural';

function openCityPicker() {
  router.push('/import/city');
}

/** The cities in which rows without a position are matched. */
export function CityChips({ cafeImport: { id, cities, rows } }: { cafeImport: CafeImport }) {
  const setCities = useSetImportCities(id);
  const rowCount = countRowsNeedingCity(rows);

  function openCityMenu(city: City) {
    const otherCityIds = cities.filter((other) => other !== city).map((other) => other.id);
    const removeCity = () =>
      setCities.mutate(otherCityIds, { onError: (error) => showToast(error.message) });
    showActionMenu({
      title: `${city.name}, ${city.countryName}`,
      actions: [{ label: 'Don’t look in this city', icon: 'close', onPress: removeCity }],
    });
  }

  if (rowCount > 0) {
    return (
      <Banner
        icon="city-variant-outline"
        tone="accent"
        message={`Choose a city for ${formatCount(rowCount, 'place')} without a position`}
        onPress={openCityPicker}
      />
    );
  }
  if (cities.length === 0) return null;

  return (
    <ChipRow>
      {cities.map((city) => (
        <Chip
          key={city.id}
          icon="city-variant-outline"
          label={city.name}
          onPress={() => openCityMenu(city)}
        />
      ))}
      <Chip icon="plus" label="Add a city" onPress={openCityPicker} />
    </ChipRow>
  );
}
