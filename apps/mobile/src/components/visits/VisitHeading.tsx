import { router } from 'expo-router';
import { View } from 'react-native';

import { PassportStamp } from '@/components/stamps/PassportStamp';
import { Icon, Text, Touchable } from '@/components/ui';
import { formatLongDate } from '@/lib/calendarDate';
import type { LocalCafe } from '@/offline/types';
import { createStyles } from '@/theme';

export const STAMP_SIZE = 148;

export interface VisitHeadingProps {
  visit: { id: string; visitedOn: string };
  cafe: Pick<LocalCafe, 'id' | 'name' | 'city' | 'countryName'>;
}

/** The visit's stamp and date, above a link to its café. */
export function VisitHeading({ visit, cafe }: VisitHeadingProps) {
  const styles = useStyles();
  const locality = [cafe.city, cafe.countryName].filter(Boolean).join(', ');
  return (
    <View style={styles.heading}>
      <PassportStamp cafe={cafe} visit={visit} size={STAMP_SIZE} />
      <Text variant="label" color="textTertiary" align="center" style={styles.date}>
        {formatLongDate(visit.visitedOn)}
      </Text>
      <Touchable
        role="link"
        accessibilityHint="Opens the café"
        onPress={() => router.push(`/cafes/${cafe.id}`)}
        style={styles.cafe}
      >
        <Text role="heading" variant="headline" align="center">
          {cafe.name}
        </Text>
        <View style={styles.localityRow}>
          <Text variant="callout" color="textSecondary" align="center" style={styles.locality}>
            {locality || 'View café'}
          </Text>
          <Icon name="chevron-right" size={18} color="textSecondary" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { alignItems: 'center', paddingVertical: spacing.xs },
  date: { marginTop: spacing.lg, marginBottom: spacing.xxs },
  cafe: { alignSelf: 'stretch' },
  localityRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  locality: { flexShrink: 1 },
}));
