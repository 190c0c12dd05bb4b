import { router } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';

import { PassportStamp } from '@/components/stamps/PassportStamp';
import { STAMP_LANDING_MS, StampDrop } from '@/components/stamps/StampDrop';
import { Button, ScrollScreen, Text, useAnnouncement } from '@/components/ui';
import { useDevice } from '@/device';
import { useTimeout } from '@/lib/useTimeout';
import { describeMilestone } from '@/passport/milestone';
import { countPassport, type StampedVisit } from '@/passport/stamps';
import { createStyles } from '@/theme';

import { PassportCounts } from './PassportCounts';

const COUNT_UP_MS = STAMP_LANDING_MS + 550;
const AUTO_CLOSE_MS = 5000;
const MAX_STAMP_SIZE = 264;

interface NewStampProps {
  stamp: StampedVisit;
  /** All of the member's stamps, including `stamp`. */
  stamps: StampedVisit[];
}

/** The stamp lands, the counts that grew tick up, and the café page opens. */
export function NewStamp({ stamp, stamps }: NewStampProps) {
  const styles = useStyles();
  const { haptics } = useDevice();
  const { height } = useWindowDimensions();
  const [hasLanded, setHasLanded] = useState(false);
  const [isCounted, setIsCounted] = useState(false);
  const milestone = describeMilestone(stamp, stamps);
  const previousCounts = countPassport(stamps.filter((other) => other !== stamp));
  const openCafe = () => router.dismissTo(`/cafes/${stamp.cafe.id}`);

  useAnnouncement(`Stamped. ${milestone}`);
  useTimeout(haptics.playImpact, STAMP_LANDING_MS);
  useTimeout(() => setHasLanded(true), STAMP_LANDING_MS);
  useTimeout(() => setIsCounted(true), COUNT_UP_MS);
  useTimeout(openCafe, AUTO_CLOSE_MS);

  const fadeIn = {
    opacity: hasLanded ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: 250,
  } as const;
  return (
    <ScrollScreen
      contentStyle={styles.content}
      footer={<Button label="Done" variant="secondary" onPress={openCafe} />}
    >
      <StampDrop>
        <PassportStamp {...stamp} size={Math.min(MAX_STAMP_SIZE, height / 3)} />
      </StampDrop>
      <Animated.View style={[styles.section, fadeIn]}>
        <Text variant="label" color="textTertiary" align="center">
          Stamp no. {stamps.length}
        </Text>
        <Text role="heading" variant="displayItalic" align="center">
          Stamped.
        </Text>
        <Text color="textSecondary" align="center">
          {milestone}
        </Text>
      </Animated.View>
      <Animated.View style={[styles.section, fadeIn]}>
        <PassportCounts
          counts={isCounted ? countPassport(stamps) : previousCounts}
          previousCounts={previousCounts}
        />
      </Animated.View>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingTop: spacing.xl,
  },
  section: { alignSelf: 'stretch', gap: spacing.xxs },
}));
