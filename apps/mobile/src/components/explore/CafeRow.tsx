import { router } from 'expo-router';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import type { CafeStats } from '@/api/cafes';
import type { KnownCafe } from '@/cafes/knownCafes';
import { hasScores } from '@/cafes/stats';
import { CafeThumbnail } from '@/components/cafes/CafeThumbnail';
import { OpenStatusText } from '@/components/cafes/OpenStatusText';
import { RecommendationLine } from '@/components/cafes/RecommendationLine';
import { SaveCafeButton } from '@/components/cafes/SaveCafeButton';
import { PinGlyph } from '@/components/map/PinGlyph';
import { Scores, Tag, Text, Touchable } from '@/components/ui';
import { useDevice, type Coordinates } from '@/device';
import { formatDistance } from '@/explore/distance';
import { getOpenStatus } from '@/hours/openStatus';
import { getDistanceMeters } from '@/map/regions';
import { SAVE_STATE_LABELS } from '@/map/saveStates';
import { useOwnData } from '@/offline/hooks';
import { createStyles } from '@/theme';

/** With less width than this, multiplied by the text scale, the distance wraps under the name. */
const MIN_NAME_WIDTH = 110;

interface CafeRowProps {
  cafe: KnownCafe;
  /** The distance is measured from here. */
  origin: Coordinates | null;
  now: Date;
  /** Replaces the street, in a list that spans cities. */
  locationText?: string;
  onOpen?: () => void;
}

export function CafeRow({ cafe, origin, now, locationText, onOpen }: CafeRowProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { measurementSystem } = useDevice();
  const saveState = useOwnData().savedCafes.get(cafe.id)?.state;
  const status = getOpenStatus(cafe, now);
  const location = locationText ?? cafe.address;
  const isStatusShown = status.kind !== 'unknown' || !location;

  function openCafe() {
    Keyboard.dismiss();
    onOpen?.();
    router.push(`/cafes/${cafe.id}`);
  }

  return (
    <View>
      <Touchable onPress={openCafe} style={styles.row}>
        <CafeThumbnail cafe={cafe} photo={cafe.coverPhoto} />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <Text
              variant="bodyStrong"
              numberOfLines={2}
              style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
            >
              {cafe.name}
            </Text>
            {origin && (
              <Text variant="number" color="textTertiary">
                {formatDistance(getDistanceMeters(origin, cafe), measurementSystem)}
              </Text>
            )}
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {isStatusShown && <OpenStatusText status={status} variant="caption" />}
            {isStatusShown && location ? ` · ${location}` : location}
          </Text>
          <View style={styles.community}>
            {cafe.stats && <StatsSummary stats={cafe.stats} />}
            {cafe.recommendation && <RecommendationLine recommendation={cafe.recommendation} />}
          </View>
        </View>
        {saveState && (
          <View
            role="img"
            aria-label={`Saved: ${SAVE_STATE_LABELS[saveState]}`}
            style={styles.badge}
          >
            <PinGlyph state={saveState} size={24} />
          </View>
        )}
      </Touchable>
      {/* A sibling of the row, because a screen reader cannot reach a button inside another. */}
      {!saveState && <SaveCafeButton cafe={cafe} style={styles.saveButton} />}
    </View>
  );
}

function StatsSummary({ stats }: { stats: CafeStats }) {
  if (!hasScores(stats)) {
    return (
      <Text variant="caption" color="textTertiary">
        Not enough visits yet
      </Text>
    );
  }
  const tag = (
    <Tag
      label={`${stats.goBackPct}% go back`}
      tone={stats.goBackPct >= 50 ? 'goBack' : 'neutral'}
    />
  );
  return <Scores cup={stats.avgCup} room={stats.avgRoom} isAverage tag={tag} />;
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  community: { gap: spacing.xs, paddingRight: spacing.xl },
  saveButton: { position: 'absolute', bottom: 0, right: -spacing.md },
  badge: { position: 'absolute', top: 6, left: 50 },
}));
