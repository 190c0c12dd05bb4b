import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { formatCount, pluralizeNoun } from '@/lib/plural';
import type { PassportTotals } from '@/passport/stamps';
import type { ColorName } from '@/theme';

const COLUMNS = [
  { field: 'stampCount', singular: 'stamp', plural: 'stamps' },
  { field: 'cafeCount', singular: 'café', plural: 'cafés' },
  { field: 'cityCount', singular: 'city', plural: 'cities' },
  { field: 'countryCount', singular: 'country', plural: 'countries' },
] as const;

const MAX_FONT_SCALE_FOR_ONE_ROW = 1.2;

interface PassportCountsProps {
  counts: PassportTotals;
  /** A count that is greater than here takes the accent colour. */
  previousCounts?: PassportTotals;
  color?: ColorName;
  labelColor?: ColorName;
}

export function PassportCounts({
  counts,
  previousCounts = counts,
  color = 'textPrimary',
  labelColor = 'textTertiary',
}: PassportCountsProps) {
  const hasTwoRows = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_ONE_ROW;
  return (
    <View style={styles.row}>
      {COLUMNS.map(({ field, singular, plural }) => (
        <View
          key={field}
          accessible
          role="group"
          aria-label={formatCount(counts[field], singular, plural)}
          style={[styles.column, hasTwoRows && styles.halfWidth]}
        >
          <Text variant="count" color={counts[field] > previousCounts[field] ? 'accent' : color}>
            {counts[field]}
          </Text>
          <Text variant="label" color={labelColor} style={styles.label}>
            {pluralizeNoun(counts[field], singular, plural)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  column: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2 },
  halfWidth: { flexBasis: '50%' },
  label: { letterSpacing: 0.8 },
});
