import type { ComponentType } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { canDrawOnArc, truncateForArc } from '@/stamps/arcLayout';
import type { StampGlyph, StampShape } from '@/stamps/stampDesign';

import type { StampStyles } from './stampStyles';
import { ArcText, FittedName, StampText } from './StampText';

interface ShapeProps {
  name: string;
  city: string;
  date: string;
  glyph: StampGlyph;
  /** Points per unit of the design grid. */
  unit: number;
  styles: StampStyles;
}

function CircleShape({ name, city, date, glyph, unit, styles }: ShapeProps) {
  const shortCity = truncateForArc(city);
  return (
    <View style={styles.circle}>
      <ArcText text={name} edge="top" styles={styles} />
      {canDrawOnArc(shortCity) && <ArcText text={shortCity} edge="bottom" styles={styles} />}
      <View style={styles.circleInner}>
        <Icon name={glyph} size={22 * unit} style={styles.glyph} />
        <StampText style={styles.date}>{date}</StampText>
      </View>
    </View>
  );
}

function ArchShape({ name, city, date, glyph, unit, styles }: ShapeProps) {
  return (
    <View style={styles.arch}>
      <View style={styles.archInner}>
        <Icon name={glyph} size={17 * unit} style={styles.glyph} />
        <FittedName name={name} box={{ width: 67, height: 35 }} unit={unit} styles={styles} />
        <StampText style={styles.city}>{city}</StampText>
        <StampText style={styles.date}>{date}</StampText>
      </View>
    </View>
  );
}

function RectangleShape({ name, city, date, glyph, unit, styles }: ShapeProps) {
  return (
    <View style={styles.rectangle}>
      <View style={styles.rectangleInner}>
        <StampText style={styles.city}>{city}</StampText>
        <FittedName name={name} box={{ width: 80, height: 33 }} unit={unit} styles={styles} />
        <View style={styles.dateRow}>
          <Icon name={glyph} size={10 * unit} style={styles.glyph} />
          <StampText style={styles.date}>{date}</StampText>
        </View>
      </View>
    </View>
  );
}

function OvalShape({ name, city, date, glyph, unit, styles }: ShapeProps) {
  return (
    <View style={styles.oval}>
      <Icon name={glyph} size={12 * unit} style={styles.glyph} />
      <StampText style={[styles.city, styles.cityInOval]}>{city}</StampText>
      <FittedName name={name} box={{ width: 80, height: 31 }} unit={unit} styles={styles} />
      <View style={styles.dateBadge}>
        <StampText style={[styles.date, styles.dateOnBadge]}>{date}</StampText>
      </View>
    </View>
  );
}

export const STAMP_SHAPES: Record<StampShape, ComponentType<ShapeProps>> = {
  circle: CircleShape,
  arch: ArchShape,
  rectangle: RectangleShape,
  oval: OvalShape,
};
