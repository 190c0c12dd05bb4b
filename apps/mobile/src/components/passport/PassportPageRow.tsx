import { router } from 'expo-router';
import { View } from 'react-native';

import { PassportStamp } from '@/components/stamps/PassportStamp';
import { SectionLabel, Text, Touchable } from '@/components/ui';
import { formatLongDate } from '@/lib/calendarDate';
import { formatCount } from '@/lib/plural';
import { STAMPS_PER_ROW, type PassportRow } from '@/passport/passportRows';
import type { StampedVisit } from '@/passport/stamps';
import { createStyles } from '@/theme';

import { STAMP_GAP, useStampSize } from './useStampSize';

function StampButton({ visit, cafe }: StampedVisit) {
  const size = useStampSize();
  return (
    <Touchable
      aria-label={`Stamp: ${cafe.name}, ${formatLongDate(visit.visitedOn)}`}
      onPress={() => router.push(`/visits/${visit.id}`)}
    >
      <PassportStamp cafe={cafe} visit={visit} size={size} />
    </Touchable>
  );
}

function EmptySlot() {
  const styles = useStyles();
  const size = useStampSize();
  return (
    <View style={{ width: size, height: size }}>
      <View style={styles.emptySlot} />
    </View>
  );
}

/** One horizontal slice of a country's card. */
export function PassportPageRow({ row }: { row: PassportRow }) {
  const styles = useStyles();
  switch (row.type) {
    case 'country':
      return (
        <View style={[styles.page, styles.pageStart]}>
          {row.flag !== null && (
            <Text aria-hidden variant="title">
              {row.flag}
            </Text>
          )}
          <Text role="heading" variant="title" style={styles.countryName}>
            {row.name}
          </Text>
        </View>
      );
    case 'city':
      return (
        <SectionLabel
          label={row.name}
          detail={formatCount(row.stampCount, 'stamp')}
          style={[styles.page, styles.city]}
        />
      );
    case 'stamps':
      return (
        <View style={[styles.page, styles.stamps]}>
          {row.stamps.map((stamp, index) => (
            // The index as key lets the list recycle these views.
            <StampButton key={index} {...stamp} />
          ))}
          {Array.from({ length: STAMPS_PER_ROW - row.stamps.length }, (_, index) => (
            <EmptySlot key={index} />
          ))}
        </View>
      );
    case 'pageEnd':
      return <View style={[styles.page, styles.pageEnd]} />;
  }
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  page: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pageStart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  countryName: { flexShrink: 1, minWidth: 0 },
  city: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  stamps: { flexDirection: 'row', gap: STAMP_GAP, padding: STAMP_GAP },
  emptySlot: {
    flex: 1,
    margin: spacing.md,
    borderRadius: radius.full,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  pageEnd: {
    height: radius.card,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
