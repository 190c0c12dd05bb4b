import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, InlineError } from '@/components/ui';
import { createStyles } from '@/theme';

interface DateErrorProps {
  message?: string;
  /** The visit that already has the date. */
  duplicateVisitId?: string;
}

export function DateError({ message, duplicateVisitId }: DateErrorProps) {
  const styles = useStyles();
  if (message === undefined) return null;
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <InlineError message={message} />
      </View>
      {duplicateVisitId !== undefined && (
        <Button
          label="View visit"
          variant="text"
          size="small"
          onPress={() => router.push(`/visits/${duplicateVisitId}`)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  row: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  message: { flex: 1 },
}));
