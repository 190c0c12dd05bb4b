import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Icon, Scores, SectionLabel, Text, Touchable } from '@/components/ui';
import { formatRelativeDate } from '@/lib/calendarDate';
import { formatCount } from '@/lib/plural';
import { capitalizeText } from '@/lib/text';
import { useToday } from '@/lib/useToday';
import type { LocalVisit } from '@/offline/types';
import { createStyles } from '@/theme';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 10;

export function OwnVisits({ visits }: { visits: LocalVisit[] }) {
  const styles = useStyles();
  const today = useToday();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <View style={styles.section}>
      <SectionLabel label="Your visits" detail={formatCount(visits.length, 'stamp')} />
      {visits.slice(0, rowCount).map((visit) => (
        <Touchable
          key={visit.id}
          onPress={() => router.push(`/visits/${visit.id}`)}
          style={styles.row}
        >
          <Text variant="callout" color="textSecondary" numberOfLines={2} style={styles.summary}>
            <Text variant="calloutStrong">
              {capitalizeText(formatRelativeDate(visit.visitedOn, today))}
            </Text>
            {visit.drink !== null && ` · ${visit.drink}`}
          </Text>
          <Scores cup={visit.cupScore} room={visit.roomScore} />
          <Icon name="chevron-right" size={20} color="textTertiary" />
        </Touchable>
      ))}
      {visits.length > rowCount && (
        <Button
          label="Show earlier visits"
          variant="text"
          size="small"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  section: { marginTop: spacing.xs },
  row: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
}));
