import Constants from 'expo-constants';
import { View } from 'react-native';

import { SettingsSection } from '@/components/settings/SettingsSection';
import { BackHeader, MenuRow, ScrollScreen, showToast, Text } from '@/components/ui';
import { useDevice } from '@/device';
import { createStyles } from '@/theme';

const CREDITS = [
  {
    label: 'Cafés and opening hours',
    description: '© OpenStreetMap contributors, Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { label: 'Cities', description: 'GeoNames, CC BY 4.0', url: 'https://www.geonames.org' },
  {
    label: 'Typefaces',
    description: 'Fraunces, Inter and JetBrains Mono, SIL Open Font License',
    url: 'https://openfontlicense.org',
  },
  {
    label: 'Icons',
    description: 'Material Design Icons by Pictogrammers, Apache License 2.0',
    url: 'https://pictogrammers.com',
  },
];

export default function AboutScreen() {
  const styles = useStyles();
  const { apiUrl } = useDevice();
  return (
    <ScrollScreen header={<BackHeader title="About" />}>
      <View style={styles.brand}>
        <Text variant="wordmark" align="center">
          Cupstamp
        </Text>
        <Text variant="label" color="textTertiary" align="center">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      <SettingsSection label="Privacy">
        <LinkRow
          label="Privacy policy"
          description="What we store, and who sees it"
          url={`${apiUrl}/privacy`}
        />
      </SettingsSection>
      <SettingsSection label="Credits">
        {CREDITS.map((credit) => (
          <LinkRow key={credit.url} {...credit} />
        ))}
      </SettingsSection>
    </ScrollScreen>
  );
}

function LinkRow({ label, description, url }: { label: string; description: string; url: string }) {
  const { openUrl } = useDevice();
  return (
    <MenuRow
      label={label}
      description={description}
      trailingIcon="open-in-new"
      onPress={() => void openUrl(url).catch(() => showToast('The page couldn’t be opened.'))}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  brand: { gap: spacing.xs, paddingVertical: spacing.lg },
}));
