import { View } from 'react-native';

import { Card, Text, Touchable } from '@/components/ui';
import { formatCount } from '@/lib/plural';
import type { RankedItem } from '@/passport/growth';
import { createStyles } from '@/theme';

interface RankingProps {
  title: string;
  /** Ordered by descending count. */
  items: RankedItem[];
  /** The singular noun for what is counted. */
  unit: string;
  onPressItem?: (id: string) => void;
}

export function Ranking({ title, items, unit, onPressItem }: RankingProps) {
  const styles = useStyles();
  const maxCount = items[0]?.count;
  if (maxCount === undefined) return null;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      {items.map((item) => {
        const row = <RankingRow item={item} unit={unit} maxCount={maxCount} />;
        return onPressItem ? (
          <Touchable key={item.id} onPress={() => onPressItem(item.id)}>
            {row}
          </Touchable>
        ) : (
          <View key={item.id} accessible>
            {row}
          </View>
        );
      })}
    </Card>
  );
}

interface RankingRowProps {
  item: RankedItem;
  unit: string;
  maxCount: number;
}

function RankingRow({ item, unit, maxCount }: RankingRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="calloutStrong" numberOfLines={1} style={styles.name}>
          {item.name}
        </Text>
        <Text variant="number" color="textTertiary">
          {formatCount(item.count, unit)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { flex: item.count / maxCount }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  card: { gap: spacing.xs },
  row: { minHeight: size.touchTarget, justifyContent: 'center', gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  track: { flexDirection: 'row', borderRadius: radius.full, backgroundColor: colors.surfaceMuted },
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.accent },
}));
