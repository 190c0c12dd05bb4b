import { View } from 'react-native';

import { useCreateExport, useExports } from '@/api/exports';
import { ConnectionNotice } from '@/components/offline/ConnectionNotice';
import {
  BackHeader,
  Banner,
  Button,
  Card,
  Icon,
  ScrollScreen,
  Text,
  type IconName,
} from '@/components/ui';
import { formatCount } from '@/lib/plural';
import { useSyncStatus } from '@/offline/hooks';
import { createStyles } from '@/theme';

const CONTENTS: { icon: IconName; label: string; description: string }[] = [
  { icon: 'table', label: 'Visits', description: 'A CSV file for any spreadsheet' },
  {
    icon: 'map-marker-outline',
    label: 'Saved cafés and notes',
    description: 'GeoJSON for map apps, or to import again',
  },
  { icon: 'image-outline', label: 'Photos', description: 'Every photo from your visits' },
  {
    icon: 'code-json',
    label: 'Your whole account',
    description: 'JSON, with follows, likes and comments',
  },
];

export function ExportIntro({ hasFailed }: { hasFailed: boolean }) {
  const styles = useStyles();
  const { error: loadError } = useExports();
  const createExport = useCreateExport();
  const { unsyncedCount } = useSyncStatus();
  return (
    <ScrollScreen
      header={<BackHeader title="Export my data" />}
      footer={
        <>
          <ConnectionNotice activity="Exporting" error={createExport.error ?? loadError} />
          <Button
            label="Create my export"
            icon="tray-arrow-up"
            isLoading={createExport.isPending}
            onPress={() => createExport.mutate()}
          />
        </>
      }
    >
      {hasFailed && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message="Your last export didn’t finish. Try again."
        />
      )}
      <View style={styles.introduction}>
        <Text variant="titleItalic">Yours to keep</Text>
        <Text variant="callout" color="textSecondary">
          One ZIP file with everything you’ve stored in Cupstamp, private visits and notes included.
        </Text>
      </View>
      <Card style={styles.contents}>
        {CONTENTS.map(({ icon, label, description }) => (
          <View key={label} style={styles.row}>
            <Icon name={icon} color="accent" />
            <View style={styles.texts}>
              <Text variant="calloutStrong">{label}</Text>
              <Text variant="caption" color="textSecondary">
                {description}
              </Text>
            </View>
          </View>
        ))}
      </Card>
      {unsyncedCount > 0 && (
        <Banner
          icon="cloud-sync-outline"
          tone="accent"
          message={`${formatCount(unsyncedCount, 'change')} on this phone won’t be included until synced.`}
        />
      )}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
  contents: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
