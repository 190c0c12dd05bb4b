import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ScoresProps {
  cup: number;
  room: number;
  /** Shows one decimal place. */
  isAverage?: boolean;
  /** A tag that precedes the scores. */
  tag?: ReactNode;
}

export function Scores({ cup, room, isAverage = false, tag }: ScoresProps) {
  const styles = useStyles();
  const fractionDigits = isAverage ? 1 : 0;
  return (
    <View style={styles.row}>
      {tag}
      <View style={styles.scores}>
        <Score name="Cup" icon="coffee" value={cup.toFixed(fractionDigits)} />
        <Score name="Room" icon="sofa" value={room.toFixed(fractionDigits)} />
      </View>
    </View>
  );
}

function Score({ name, icon, value }: { name: string; icon: IconName; value: string }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${name} ${value} out of 5`} style={styles.score}>
      <Icon name={icon} size={16} color="textTertiary" />
      <Text variant="numberStrong">{value}</Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xs,
  },
  scores: { flexDirection: 'row', gap: 10 },
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
