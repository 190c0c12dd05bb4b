import { View } from 'react-native';

import { Card, Icon, Text, type IconName } from '@/components/ui';
import { createStyles } from '@/theme';

const DELETED_DATA: { icon: IconName; label: string }[] = [
  { icon: 'passport', label: 'Your passport, visits and stamps' },
  { icon: 'map-marker-outline', label: 'Your saved cafés and their notes' },
  { icon: 'image-outline', label: 'Your photos, likes and comments' },
  { icon: 'account-multiple-outline', label: 'Your profile, followers and follows' },
];

export function DeletionSummary() {
  const styles = useStyles();
  return (
    <Card>
      <Text variant="subtitle">This can’t be undone</Text>
      <Text variant="callout" color="textSecondary">
        All of this is deleted at once:
      </Text>
      {DELETED_DATA.map(({ icon, label }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} size={20} color="danger" />
          <Text variant="callout" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
}));
