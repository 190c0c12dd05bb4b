import { useState } from 'react';
import { View } from 'react-native';

import { useCreateImport } from '@/api/imports';
import { ConnectionNotice } from '@/components/offline/ConnectionNotice';
import {
  BackHeader,
  Banner,
  Button,
  Card,
  ScrollScreen,
  SegmentedControl,
  showToast,
  Text,
} from '@/components/ui';
import { useDevice } from '@/device';
import { useImportStore } from '@/stores/importStore';
import { createStyles } from '@/theme';

const TAKEOUT_URL = 'https://takeout.google.com';

const SOURCES = [
  { value: 'google', label: 'Google Maps' },
  { value: 'spreadsheet', label: 'Sheet' },
  { value: 'cupstamp', label: 'Cupstamp' },
] as const;

const STEPS = {
  google: [
    'In Google Takeout, export “Saved” for your lists, or “Maps (your places)” for your stars.',
    'Download the archive and unzip it in your Files app.',
    'Choose a list’s CSV file here, or “Saved Places.json”.',
  ],
  spreadsheet: [
    'Give your spreadsheet a Name column. Latitude, Longitude, Note and State are optional.',
    'Save it as CSV UTF-8, with up to 5,000 rows.',
    'Choose that file here.',
  ],
  cupstamp: [
    'In the other account, open Settings and export your data.',
    'Unzip the archive in your Files app.',
    'Choose “saved-cafes.geojson” here.',
  ],
};

export function ImportIntro({ hasExpired }: { hasExpired: boolean }) {
  const styles = useStyles();
  const { openUrl, pickDocument } = useDevice();
  const startImport = useImportStore((state) => state.startImport);
  const createImport = useCreateImport();
  const [source, setSource] = useState<keyof typeof STEPS>('google');

  async function chooseFile() {
    const document = await pickDocument().catch(() => {
      showToast('That file didn’t open. Download it to your phone first.');
      return null;
    });
    if (document) createImport.mutate(document, { onSuccess: ({ id }) => startImport(id) });
  }

  return (
    <ScrollScreen
      header={<BackHeader title="Import cafés" />}
      footer={
        <>
          <ConnectionNotice activity="Importing" error={createImport.error} />
          <Button
            label="Choose a file"
            icon="file-upload-outline"
            isLoading={createImport.isPending}
            onPress={() => void chooseFile()}
          />
        </>
      }
    >
      {hasExpired && (
        <Banner icon="clock-outline" message="Your last import expired. Choose the file again." />
      )}
      <View style={styles.introduction}>
        <Text variant="titleItalic">Bring your cafés along</Text>
        <Text variant="callout" color="textSecondary">
          We find each one in Cupstamp and keep your notes. Nothing is saved until you’ve checked
          the list.
        </Text>
      </View>
      <SegmentedControl
        label="Import from"
        segments={SOURCES}
        value={source}
        onChange={setSource}
      />
      <Card>
        {STEPS[source].map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="numberStrong" color="accent">
                {index + 1}
              </Text>
            </View>
            <Text variant="callout" style={styles.stepText}>
              {step}
            </Text>
          </View>
        ))}
        {source === 'google' && (
          <Button
            label="Open Google Takeout"
            icon="open-in-new"
            variant="secondary"
            size="small"
            onPress={() => void openUrl(TAKEOUT_URL)}
          />
        )}
      </Card>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSurface,
  },
  stepText: { flex: 1, paddingTop: 3 },
}));
