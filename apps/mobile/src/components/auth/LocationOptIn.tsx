import { View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/ui';
import { usePosition } from '@/location/usePosition';
import { createStyles } from '@/theme';

export function LocationOptIn() {
  const styles = useStyles();
  const { status, requestPosition } = usePosition();
  const isAllowed = status === 'available' || status === 'unavailable';
  return (
    <Card>
      <View style={styles.row}>
        <Icon
          name={isAllowed ? 'check-circle' : 'map-marker-radius-outline'}
          color={isAllowed ? 'success' : 'accent'}
        />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{isAllowed ? 'Location is on' : 'See cafés near you'}</Text>
          <Text variant="caption" color="textSecondary">
            Your position finds the nearest cafés and is never stored. It’s optional: you can always
            search by city.
          </Text>
        </View>
      </View>
      {!isAllowed && (
        <Button
          label={status === 'blocked' ? 'Allow location in settings' : 'Allow location'}
          variant="secondary"
          size="small"
          isLoading={status === 'locating'}
          onPress={() => void requestPosition()}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
}));
