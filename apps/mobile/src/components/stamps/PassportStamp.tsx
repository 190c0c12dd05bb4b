import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { parseCalendarDate } from '@/lib/calendarDate';
import {
  pickStampGlyph,
  pickStampRotation,
  pickStampShape,
  type StampCafe,
} from '@/stamps/stampDesign';
import { useTheme } from '@/theme';

import { STAMP_SHAPES } from './StampShapes';
import { buildStampStyles, STAMP_GRID_SIZE } from './stampStyles';
import { useStampColor } from './useStampColor';

const BLANK_DATE = '·· ··· ··';

interface PassportStampProps {
  cafe: StampCafe;
  /** Without a visit, the stamp shows a blank date. */
  visit?: { id: string; visitedOn: string };
  size: number;
}

/** A decorative picture, hidden from screen readers. The enclosing element carries the label. */
export function PassportStamp({ cafe, visit, size }: PassportStampProps) {
  const theme = useTheme();
  const color = useStampColor(cafe.id);
  const unit = size / STAMP_GRID_SIZE;
  const Shape = STAMP_SHAPES[pickStampShape(cafe)];
  const rotate = `${pickStampRotation(visit?.id ?? cafe.id)}deg`;
  const date = visit ? format(parseCalendarDate(visit.visitedOn), 'dd MMM yy') : BLANK_DATE;

  return (
    <View
      aria-hidden
      style={[styles.stamp, { width: size, height: size, transform: [{ rotate }] }]}
    >
      <Shape
        name={cafe.name}
        city={cafe.city ?? ''}
        date={date.toUpperCase()}
        glyph={pickStampGlyph(cafe.id)}
        unit={unit}
        styles={buildStampStyles(theme, color, unit)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', justifyContent: 'center' },
});
