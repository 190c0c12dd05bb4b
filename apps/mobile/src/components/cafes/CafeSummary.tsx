import { View } from 'react-native';

import { buildShareText, formatAddress } from '@/cafes/cafeText';
import { Banner, Chip, ChipRow, showToast, Text } from '@/components/ui';
import { useDevice } from '@/device';
import type { LocalCafe } from '@/offline/types';
import { createStyles } from '@/theme';

import { OpeningHours } from './OpeningHours';

const MAX_DISPLAY_NAME_LENGTH = 28;

/** The café's name, address and hours, and the actions that hand it to other apps. */
export function CafeSummary({ cafe }: { cafe: LocalCafe }) {
  const styles = useStyles();
  const { openDirections, openUrl, shareText } = useDevice();
  const { name, lat, lng, website, isClosed } = cafe;

  return (
    <View style={styles.summary}>
      <Text role="heading" variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}>
        {name}
      </Text>
      <Text variant="callout" color="textSecondary">
        {formatAddress(cafe) || 'Added by you'}
      </Text>
      {!isClosed && <OpeningHours hours={cafe} />}
      <ChipRow style={styles.section}>
        <Chip
          label="Directions"
          icon="directions"
          onPress={() => reportFailure(openDirections({ name, lat, lng }))}
        />
        {website !== null && (
          <Chip label="Website" icon="web" onPress={() => reportFailure(openUrl(website))} />
        )}
        <Chip
          label="Share"
          icon="share-variant-outline"
          onPress={() => reportFailure(shareText(buildShareText(cafe)))}
        />
      </ChipRow>
      {isClosed && (
        <View style={styles.section}>
          <Banner
            tone="accent"
            icon="store-off-outline"
            message="This café has closed for good. Its visits and stamps stay."
          />
        </View>
      )}
    </View>
  );
}

function reportFailure(result: Promise<void>): void {
  result.catch(() => showToast('No app on this phone could open that.'));
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { gap: spacing.xxs },
  section: { marginTop: spacing.sm },
}));
