import { Text, Touchable } from '@/components/ui';
import { useDevice } from '@/device';
import { createStyles } from '@/theme';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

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
  credit: { minHeight: size.touchTarget, alignSelf: 'center', justifyContent: 'center' },
  creditText: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.background,
  },
}));
