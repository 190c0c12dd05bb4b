import { View } from 'react-native';

import type { Recommendation } from '@/api/cafes';
import { describeRecommendation } from '@/cafes/cafeText';
import { Avatar, Text } from '@/components/ui';
import { LEFT_TO_RIGHT_MARK } from '@/lib/text';
import { createStyles } from '@/theme';

export function RecommendationLine({ recommendation }: { recommendation: Recommendation }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {recommendation.followees.map((followee) => (
        <Avatar key={followee.id} profile={followee} size={22} style={styles.avatar} />
      ))}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {LEFT_TO_RIGHT_MARK}
        {describeRecommendation(recommendation)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xxs },
  avatar: { marginRight: -5, borderWidth: 1, borderColor: colors.background },
  text: { flex: 1, marginLeft: spacing.md },
}));
