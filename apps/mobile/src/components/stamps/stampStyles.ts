import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Theme } from '@/theme';

/** A stamp is designed on a square of this many units. */
export const STAMP_GRID_SIZE = 100;

/** Scales the design by `unit` points. A scale transform would blur the text on iOS. */
export function buildStampStyles({ colors, fonts }: Theme, color: string, unit: number) {
  const defineOutline = (width: number, height: number, stroke: number): ViewStyle => ({
    width: width * unit,
    height: height * unit,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: Math.ceil(stroke * unit),
    borderColor: color,
  });
  const defineText = (fontFamily: string, fontSize: number): TextStyle => ({
    color,
    fontFamily,
    fontSize: fontSize * unit,
    lineHeight: fontSize * 1.3 * unit,
    textAlign: 'center',
  });
  const defineArch = (topRadius: number, bottomRadius: number): ViewStyle => ({
    borderRadius: bottomRadius * unit,
    borderTopLeftRadius: topRadius * unit,
    borderTopRightRadius: topRadius * unit,
  });

  const tint = { backgroundColor: `${color}0F` };

  return StyleSheet.create({
    circle: { ...defineOutline(98, 98, 1.8), ...tint, borderRadius: 49 * unit },
    circleInner: { ...defineOutline(60, 60, 0.9), borderRadius: 30 * unit },
    arch: { ...defineOutline(82, 96, 1.8), ...tint, ...defineArch(41, 8) },
    archInner: { ...defineOutline(74, 88, 0.8), ...defineArch(37, 4.5), gap: 1.5 * unit },
    rectangle: { ...defineOutline(96, 78, 1.8), ...tint, borderRadius: 9 * unit },
    rectangleInner: { ...defineOutline(88, 70, 0.8), borderRadius: 5 * unit, gap: 2 * unit },
    oval: {
      ...defineOutline(100, 86, 1.7),
      ...tint,
      gap: 1.5 * unit,
      paddingBottom: 5 * unit,
      borderRadius: '50%',
      borderStyle: 'dashed',
    },
    arcCharacter: { position: 'absolute', width: 14 * unit, height: 90 * unit },
    arcCharacterBottom: { justifyContent: 'flex-end' },
    arcText: defineText(fonts.monoBold, 10),
    glyph: { color },
    name: { color, fontFamily: fonts.serif, textAlign: 'center' },
    city: {
      ...defineText(fonts.monoBold, 7),
      maxWidth: 66 * unit,
      letterSpacing: 0.5 * unit,
      textTransform: 'uppercase',
    },
    cityInOval: { maxWidth: 52 * unit },
    date: defineText(fonts.monoBold, 7.8),
    dateRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3 * unit,
      paddingTop: 2 * unit,
      borderTopWidth: Math.ceil(0.8 * unit),
      borderTopColor: color,
    },
    dateBadge: { paddingHorizontal: 3 * unit, borderRadius: 2.5 * unit, backgroundColor: color },
    dateOnBadge: { color: colors.surface },
  });
}

export type StampStyles = ReturnType<typeof buildStampStyles>;
