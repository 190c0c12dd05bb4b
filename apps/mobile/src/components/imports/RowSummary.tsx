import { View } from 'react-native';

import type { ImportRow } from '@/api/imports';
import type { Cafe } from '@/api/types';
import { CafeMonogram } from '@/components/stamps/CafeMonogram';
import { Icon, Tag, Text, type IconName } from '@/components/ui';
import { getRowName } from '@/imports/labels';
import { SAVE_STATE_LABELS } from '@/map/saveStates';
import { createStyles } from '@/theme';

const TILE_SIZE = 48;

interface RowSummaryProps {
  row: ImportRow;
  cafe?: Cafe | null;
  /** Shown while the row has no `cafe`. */
  icon: IconName;
  detail: string;
  needsAttention?: boolean;
}

export function RowSummary({ row, cafe, icon, detail, needsAttention }: RowSummaryProps) {
  const styles = useStyles();
  const color = needsAttention ? 'accent' : 'textSecondary';
  return (
    <>
      {cafe ? (
        <CafeMonogram cafe={cafe} size={TILE_SIZE} />
      ) : (
        <View style={[styles.tile, needsAttention && styles.accentTile]}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {cafe?.name ?? getRowName(row)}
        </Text>
        <Text variant={needsAttention ? 'captionStrong' : 'caption'} color={color}>
          {detail}
        </Text>
        {cafe && row.name !== null && row.name !== cafe.name && (
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            In your file: {row.name}
          </Text>
        )}
        {row.note !== null && (
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            “{row.note}”
          </Text>
        )}
        {row.outcome !== 'skipped' && (
          <View style={styles.tags}>
            {row.state !== 'want_to_try' && (
              <Tag
                label={SAVE_STATE_LABELS[row.state]}
                tone={row.state === 'go_back' ? 'goBack' : 'neutral'}
              />
            )}
            {cafe?.isClosed && <Tag label="Closed for good" tone="danger" />}
            {row.isNoteTruncated && <Tag label="Note shortened" tone="accent" />}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  accentTile: { backgroundColor: colors.accentSurface },
  texts: { flex: 1, gap: spacing.xxs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
