import { Text, View, type TextProps } from 'react-native';

import { layOutArc } from '@/stamps/arcLayout';
import { fitText, LINE_HEIGHT_RATIO, type TextBox } from '@/stamps/fitText';

import type { StampStyles } from './stampStyles';

const ARC_DEGREES_PER_CHARACTER = 11.2;

/** A stamp is a picture of fixed size, so its text ignores the system's text size. */
export function StampText(props: TextProps) {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

interface FittedNameProps {
  name: string;
  box: TextBox;
  unit: number;
  styles: StampStyles;
}

export function FittedName({ name, box, unit, styles }: FittedNameProps) {
  const { fontSize, maxLineCount } = fitText(name, box);
  const fittedStyle = {
    width: box.width * unit,
    fontSize: fontSize * unit,
    lineHeight: fontSize * LINE_HEIGHT_RATIO * unit,
  };
  return (
    <StampText numberOfLines={maxLineCount} style={[styles.name, fittedStyle]}>
      {name}
    </StampText>
  );
}

interface ArcTextProps {
  text: string;
  edge: 'top' | 'bottom';
  styles: StampStyles;
}

/** Draws each character at one end of a diameter, and rotates the diameter about the centre. */
export function ArcText({ text, edge, styles }: ArcTextProps) {
  const isBottom = edge === 'bottom';
  return layOutArc(text, ARC_DEGREES_PER_CHARACTER).map(({ character, angle }, index) => (
    <View
      key={index}
      style={[
        styles.arcCharacter,
        isBottom && styles.arcCharacterBottom,
        { transform: [{ rotate: `${isBottom ? -angle : angle}deg` }] },
      ]}
    >
      <StampText style={styles.arcText}>{character}</StampText>
    </View>
  ));
}
