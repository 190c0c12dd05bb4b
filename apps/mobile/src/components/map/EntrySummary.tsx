import { View } from 'react-native';

import { CafeThumbnail } from '@/components/cafes/CafeThumbnail';
import { OpenStatusText } from '@/components/cafes/OpenStatusText';
import { Icon, Scores, Tag, Text } from '@/components/ui';
import { getOpenStatus } from '@/hours/openStatus';
import { formatRelativeDate, toCalendarDate } from '@/lib/calendarDate';
import { capitalizeText } from '@/lib/text';
import type { MapEntry } from '@/map/mapEntries';
import { SAVE_STATE_LABELS } from '@/map/saveStates';
import { createStyles, type TextVariant } from '@/theme';

interface EntrySummaryProps {
  entry: MapEntry;
  now: Date;
  /** Starts the second line, such as the city or the distance. */
  locationText: string | null;
  nameVariant: TextVariant;
}

/** A saved café's thumbnail, name, open status, save state, last ratings and private note. */
export function EntrySummary({ entry, now, locationText, nameVariant }: EntrySummaryProps) {
  const styles = useStyles();
  const today = toCalendarDate(now);
  const openStatus = getOpenStatus(entry, now);
  const { name, state, note, lastVisit, isClosed } = entry;
  const visitText = lastVisit && `last visit ${formatRelativeDate(lastVisit.visitedOn, today)}`;
  const details = [isClosed && 'Closed for good', locationText, visitText ?? entry.address];
  const detailText = capitalizeText(details.filter(Boolean).join(' · '));
  const tag = (
    <Tag label={SAVE_STATE_LABELS[state]} tone={state === 'go_back' ? 'goBack' : 'neutral'} />
  );

  return (
    <View style={styles.summary}>
      <CafeThumbnail cafe={entry} photo={lastVisit?.photos[0]} />
      <View style={styles.details}>
        <Text variant={nameVariant} numberOfLines={2}>
          {name}
        </Text>
        {detailText !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {detailText}
          </Text>
        )}
        {!isClosed && openStatus.kind !== 'unknown' && (
          <OpenStatusText status={openStatus} variant="caption" />
        )}
        {lastVisit ? <Scores cup={lastVisit.cupScore} room={lastVisit.roomScore} tag={tag} /> : tag}
        {note !== null && (
          <View style={styles.note}>
            <Icon name="lock-outline" size={14} color="textTertiary" style={styles.noteIcon} />
            <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.noteText}>
              {note}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  details: { flex: 1, gap: 3 },
  note: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  noteIcon: { marginTop: spacing.xxs },
  noteText: { flex: 1, minWidth: 0 },
}));
