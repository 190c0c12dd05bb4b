import { View } from 'react-native';

import { Button, Text, Touchable } from '@/components/ui';
import { useDevice } from '@/device';
import { createStyles } from '@/theme';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function ResultsFooter({ onAddCafe }: { onAddCafe: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Button
        label="Add a missing café"
        icon="plus"
        variant="secondary"
        size="small"
        onPress={onAddCafe}
      />
      <DataCredit />
    </View>
  );
}

export function DataCredit() {
  const styles = useStyles();
  const { openUrl } = useDevice();
  return (
    <Touchable role="link" onPress={() => void openUrl(COPYRIGHT_URL)} style={styles.credit}>
      <Text variant="caption" color="textTertiary" align="center" style={styles.creditText}>
        Cafés © OpenStreetMap contributors
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  footer: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg },
  credit: { minHeight: size.touchTarget, alignSelf: 'center', justifyContent: 'center' },
  creditText: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.background,
  },
}));
