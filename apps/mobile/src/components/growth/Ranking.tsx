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

  const Row = onPressItem ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      {items.map(({ id, name, count }) => (
        <Row key={id} accessible onPress={() => onPressItem?.(id)} style={styles.row}>
          <View style={styles.labels}>
            <Text variant="calloutStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="number" color="textTertiary">
              {formatCount(count, unit)}
            </Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { flex: count / maxCount }]} />
          </View>
        </Row>
      ))}
    </Card>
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
