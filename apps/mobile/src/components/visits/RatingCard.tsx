import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider, GoBackTag, Icon, Text } from '@/components/ui';
import type { VisitFields } from '@/offline/types';
import { createStyles } from '@/theme';
import { describeScore, SCORES } from '@/visits/labels';

import { Star } from './Star';

/** What the member thought of the café. `header` names them, unless the visit is the viewer's. */
export function RatingCard({ visit, header }: { visit: VisitFields; header?: ReactNode }) {
  const styles = useStyles();
  return (
    <Card>
      {header}
      <View style={styles.row}>
        <ScoreSummary label="The cup" value={visit.cupScore} />
        <ScoreSummary label="The room" value={visit.roomScore} />
      </View>
      <Divider />
      <View style={styles.row}>
        {visit.drink !== null && (
          <View style={styles.drink}>
            <Icon name="coffee-outline" size={20} color="textTertiary" />
            <Text variant="bodyStrong" style={styles.drinkName}>
              {visit.drink}
            </Text>
          </View>
        )}
        <GoBackTag wouldGoBack={visit.wouldGoBack} />
      </View>
      {visit.note !== null && (
        <Text selectable color="textSecondary">
          {visit.note}
        </Text>
      )}
    </Card>
  );
}

function ScoreSummary({ label, value }: { label: string; value: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${value} out of ${SCORES.length}`}
      style={styles.score}
    >
      <Text variant="label" color="textTertiary">
        {label}
      </Text>
      <View style={styles.stars}>
        {SCORES.map((score) => (
          <Star key={score} isFilled={score <= value} size={22} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {describeScore(value)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  score: { flex: 1, gap: spacing.xxs },
  stars: { flexDirection: 'row', marginLeft: -spacing.xxs },
  drink: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  drinkName: { flexShrink: 1 },
}));
