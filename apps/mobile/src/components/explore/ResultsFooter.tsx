import { View } from 'react-native';

import { Button } from '@/components/ui';
import { createStyles } from '@/theme';

import { DataCredit } from './DataCredit';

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

const useStyles = createStyles(({ spacing }) => ({
  footer: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg },
}));
