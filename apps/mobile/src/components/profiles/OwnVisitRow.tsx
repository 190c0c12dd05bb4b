import { router } from 'expo-router';
import { View } from 'react-native';

import { CafeThumbnail } from '@/components/cafes/CafeThumbnail';
import { Scores, Tag, Text, Touchable } from '@/components/ui';
import { formatRelativeDate } from '@/lib/calendarDate';
import { useToday } from '@/lib/useToday';
import { isPendingPhoto } from '@/offline/types';
import type { StampedVisit } from '@/passport/stamps';
import { createStyles } from '@/theme';
import { VISIBILITY_OPTIONS } from '@/visits/labels';

export function OwnVisitRow({ visit, cafe }: StampedVisit) {
  const styles = useStyles();
  const today = useToday();
  const audience = visit.visibility !== 'public' && VISIBILITY_OPTIONS[visit.visibility].label;
  const details = [visit.drink, cafe.city, audience].filter(Boolean);
  return (
    <Touchable onPress={() => router.push(`/visits/${visit.id}`)} style={styles.row}>
      <CafeThumbnail
        cafe={cafe}
        photo={visit.photos.find((photo) => isPendingPhoto(photo) || !photo.hidden)}
      />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {cafe.name}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatRelativeDate(visit.visitedOn, today)}
          </Text>
        </View>
        <Text variant="caption" color="textTertiary" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
        <Scores
          cup={visit.cupScore}
          room={visit.roomScore}
          tag={visit.wouldGoBack && <Tag label="Go back" tone="goBack" />}
        />
        {visit.hidden && <Tag label="Hidden by a moderator" tone="danger" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 3 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: 110 },
}));
