import { View } from 'react-native';

import type { CafeStats, Recommendation } from '@/api/cafes';
import { hasScores, type CafeScores } from '@/cafes/stats';
import { Card, Text } from '@/components/ui';
import { formatCount } from '@/lib/plural';
import { createStyles } from '@/theme';

import { RecommendationLine } from './RecommendationLine';

interface StatsCardProps {
  stats: CafeStats;
  recommendation?: Recommendation | null;
}

export function StatsCard({ stats, recommendation }: StatsCardProps) {
  const styles = useStyles();
  const visitorText = formatCount(stats.visitorCount, 'visitor');
  return (
    <Card style={styles.card}>
      {hasScores(stats) ? (
        <>
          <CommunityScores scores={stats} />
          <Text variant="caption" color="textSecondary">
            {visitorText}
          </Text>
        </>
      ) : (
        <View>
          <Text variant="subtitle">Not enough visits yet</Text>
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {stats.visitorCount === 0 ? 'Be the first.' : `${visitorText} so far.`} Scores show once
            three people have shared a visit.
          </Text>
        </View>
      )}
      {recommendation && <RecommendationLine recommendation={recommendation} />}
    </Card>
  );
}

function CommunityScores({ scores: { goBackPct, avgCup, avgRoom } }: { scores: CafeScores }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.figures}>
        <View
          accessible
          role="img"
          aria-label={`${goBackPct}% would go back`}
          style={styles.goBack}
        >
          <Text
            variant="count"
            color="goBackText"
            allowFontScaling={false}
            style={styles.percentage}
          >
            {goBackPct}%
          </Text>
          <Text variant="label" color="textTertiary">
            Would go back
          </Text>
        </View>
        <View style={styles.averages}>
          <Average name="Cup" score={avgCup} />
          <Average name="Room" score={avgRoom} />
        </View>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${goBackPct}%` }]} />
      </View>
    </>
  );
}

function Average({ name, score }: { name: string; score: number }) {
  return (
    <View accessible role="img" aria-label={`${name} ${score.toFixed(1)} out of 5`}>
      <Text variant="count">{score.toFixed(1)}</Text>
      <Text variant="label" color="textTertiary" align="center">
        {name}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.sm },
  hint: { marginTop: spacing.xxs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.xl,
  },
  goBack: { flexGrow: 1, marginRight: -spacing.md },
  averages: { flexDirection: 'row', gap: spacing.xl },
  percentage: { fontSize: 40, lineHeight: 44, letterSpacing: 0 },
  track: {
    marginVertical: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.goBack },
}));
