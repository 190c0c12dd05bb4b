import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useOwnData } from '@/offline/hooks';
import { createStyles } from '@/theme';

export function PrivateNote({ cafeId }: { cafeId: string }) {
  const styles = useStyles();
  const savedCafe = useOwnData().savedCafes.get(cafeId);
  if (!savedCafe) return null;

  const { note } = savedCafe;
  return (
    <Touchable onPress={() => router.push(`/cafes/${cafeId}/note`)} style={styles.note}>
      <Icon name="lock-outline" size={18} color="textTertiary" />
      <View style={styles.texts}>
        {note !== null && (
          <Text variant="label" color="textTertiary">
            Private note
          </Text>
        )}
        <Text variant="callout" color={note === null ? 'textSecondary' : 'textPrimary'}>
          {note ?? 'Add a private note'}
        </Text>
      </View>
      <Icon name={note === null ? 'plus' : 'pencil-outline'} size={18} color="textTertiary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
