import { View } from 'react-native';

import type { ImportRow } from '@/api/imports';
import { Icon, List, SectionLabel, Text } from '@/components/ui';
import { formatCount } from '@/lib/plural';
import { createStyles } from '@/theme';

/** Shows the names in the file, from which the member can tell their city. */
export function UnlocatedRows({ rows }: { rows: readonly ImportRow[] }) {
  const styles = useStyles();
  return (
    <List
      data={rows}
      keyExtractor={(row) => String(row.number)}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text variant="callout" color="textSecondary">
            Your file doesn’t say where its places are. Choose a city and we’ll look for them there.
            You can add more cities afterwards.
          </Text>
          {rows.length > 0 && (
            <SectionLabel label="To find" detail={formatCount(rows.length, 'place')} />
          )}
        </View>
      }
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          <Icon name="map-marker-question-outline" size={20} color="textTertiary" />
          <Text numberOfLines={1} style={styles.name}>
            {row.name}
          </Text>
        </View>
      )}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.xl, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  name: { flex: 1 },
}));
