import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import { Button, useAnnouncement } from '@/components/ui';
import { createStyles } from '@/theme';

const FADE_IN = FadeIn.duration(200).reduceMotion(ReduceMotion.Never);

export function NewVisitsPill({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  useAnnouncement('New visits');
  return (
    <Animated.View entering={FADE_IN} style={styles.container}>
      <Button
        label="New visits"
        icon="arrow-up"
        size="small"
        onPress={onPress}
        style={styles.pill}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ floatingShadow, radius, spacing }) => ({
  container: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  pill: { paddingRight: spacing.screen, borderRadius: radius.full, ...floatingShadow },
}));
