import type { Ref } from 'react';
import { View } from 'react-native';

import { useMe } from '@/auth/useAccount';
import { PassportStamp } from '@/components/stamps/PassportStamp';
import { Card, Text } from '@/components/ui';
import { VisitScores } from '@/components/visits/VisitScores';
import { groupBy } from '@/lib/groupBy';
import { STAMPS_PER_ROW } from '@/passport/passportRows';
import { countPassport, type StampedVisit } from '@/passport/stamps';
import { createStyles } from '@/theme';

import { PassportCover } from './PassportCover';
import { STAMP_GAP, useStampSize } from './useStampSize';

const SHARED_STAMP_COUNT = 3 * STAMPS_PER_ROW;

function PassportSummary({ stamps }: { stamps: StampedVisit[] }) {
  const styles = useStyles();
  const me = useMe();
  const size = useStampSize();
  const stampsByCafe = groupBy(stamps, ({ cafe }) => cafe.id);
  const latestStamps = Array.from(stampsByCafe.values(), ([latestStamp]) => latestStamp);
  return (
    <>
      <PassportCover holderName={me.displayName} counts={countPassport(stamps)} />
      <Card style={styles.stampGrid}>
        {latestStamps.slice(0, SHARED_STAMP_COUNT).map((stamp) => (
          <PassportStamp key={stamp.visit.id} {...stamp} size={size} />
        ))}
      </Card>
    </>
  );
}

function StampSummary({ visit, cafe }: StampedVisit) {
  const styles = useStyles();
  return (
    <Card style={styles.singleStamp}>
      <PassportStamp cafe={cafe} visit={visit} size={224} />
      <View style={styles.caption}>
        <Text variant="title" align="center">
          {cafe.name}
        </Text>
        <Text variant="callout" color="textSecondary" align="center">
          {[cafe.city, cafe.countryName].filter(Boolean).join(', ')}
        </Text>
      </View>
      <VisitScores visit={visit} />
    </Card>
  );
}

interface ShareImageProps {
  stamps: StampedVisit[];
  /** Shows this stamp instead of the whole passport. */
  stamp?: StampedVisit;
  ref: Ref<View>;
}

export function ShareImage({ stamps, stamp, ref }: ShareImageProps) {
  const styles = useStyles();
  const me = useMe();
  return (
    // Android can only capture a view that it has not flattened into its parent.
    <View ref={ref} collapsable={false} style={styles.image}>
      {stamp ? <StampSummary {...stamp} /> : <PassportSummary stamps={stamps} />}
      <View style={styles.signature}>
        <Text variant="titleItalic">Cupstamp</Text>
        <Text variant="number" color="textTertiary">
          @{me.handle}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  image: {
    gap: spacing.md,
    marginHorizontal: -spacing.screen,
    padding: spacing.screen,
    backgroundColor: colors.background,
  },
  stampGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: STAMP_GAP,
    paddingHorizontal: STAMP_GAP,
  },
  singleStamp: { alignItems: 'center', paddingVertical: spacing.xxl },
  caption: { marginTop: spacing.md },
  signature: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
}));
