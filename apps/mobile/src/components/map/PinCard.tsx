import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { Button, Card, Touchable, useAnnouncement } from '@/components/ui';
import { useNow } from '@/lib/useNow';
import type { MapEntry } from '@/map/mapEntries';
import { createStyles } from '@/theme';

import { EntrySummary } from './EntrySummary';

export function PinCard({ entry }: { entry: MapEntry }) {
  const styles = useStyles();
  const now = useNow();
  const openCafe = () => router.push(`/cafes/${entry.id}`);
  useAnnouncement(entry.name);
  return (
    <Card isFloating style={styles.card}>
      <ScrollView alwaysBounceVertical={false}>
        <Touchable role="link" onPress={openCafe}>
          <EntrySummary entry={entry} now={now} locationText={entry.city} nameVariant="subtitle" />
        </Touchable>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label="View café"
          variant="secondary"
          size="small"
          onPress={openCafe}
          style={styles.action}
        />
        <Button
          label="Log visit"
          icon="stamper"
          size="small"
          onPress={() => router.push(`/cafes/${entry.id}/log-visit`)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexShrink: 1, padding: 14 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));
