import { useWindowDimensions, View } from 'react-native';

import type { City } from '@/api/places';
import { Icon, Text, Touchable } from '@/components/ui';
import { useDevice } from '@/device';
import { formatDistance } from '@/explore/distance';
import { describeCityLocation, getCityArea, type SearchArea } from '@/explore/searchArea';
import { formatCount } from '@/lib/plural';
import { createStyles } from '@/theme';

/** With less width than this, multiplied by the text scale, the count wraps under the names. */
const MIN_NAMES_WIDTH = 100;

interface CityRowProps {
  city: City & { distanceMeters?: number };
  onChoose: (area: SearchArea) => void;
}

export function CityRow({ city, onChoose }: CityRowProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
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
      <View style={[styles.names, { flexBasis: MIN_NAMES_WIDTH * fontScale }]}>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  icon: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  names: { flexGrow: 1 },
}));
