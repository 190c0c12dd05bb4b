import { View } from 'react-native';

import type { City } from '@/api/places';
import { Icon, Text, Touchable } from '@/components/ui';
import { useDevice } from '@/device';
import { formatDistance } from '@/explore/distance';
import { describeCityLocation, getCityArea, type SearchArea } from '@/explore/searchArea';
import { formatCount } from '@/lib/plural';
import { createStyles } from '@/theme';

interface CityRowProps {
  city: City & { distanceMeters?: number };
  onChoose: (area: SearchArea) => void;
}

export function CityRow({ city, onChoose }: CityRowProps) {
  const styles = useStyles();
  const { measurementSystem } = useDevice();
  const isDistrict = city.city !== city.name;
  return (
    <Touchable onPress={() => onChoose(getCityArea(city))} style={styles.row}>
      <View style={styles.icon}>
        <Icon
          name={isDistrict ? 'map-marker-radius-outline' : 'city-variant-outline'}
          color="textSecondary"
        />
      </View>
      <View style={styles.names}>
        <Text variant="bodyStrong">{city.name}</Text>
        <Text variant="caption" color="textSecondary">
          {city.distanceMeters === undefined
            ? describeCityLocation(city)
            : `${city.countryName} · ${formatDistance(city.distanceMeters, measurementSystem)}`}
        </Text>
      </View>
      {city.cafeCount > 0 && (
        <Text variant="number" color="textTertiary">
          {formatCount(city.cafeCount, 'café')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  icon: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  names: { flex: 1 },
}));
