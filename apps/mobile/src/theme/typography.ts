import type { TextStyle } from 'react-native';

/** One family per face: Android ignores a custom family combined with `fontWeight`. */
export const fonts = {
  serif: 'Fraunces_600SemiBold',
  serifItalic: 'Fraunces_600SemiBold_Italic',
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansSemiBold: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

export const typography = {
  wordmark: { fontFamily: fonts.serifItalic, fontSize: 46, lineHeight: 56, letterSpacing: -0.5 },
  display: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  displayItalic: { fontFamily: fonts.serifItalic, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: fonts.serif, fontSize: 26, lineHeight: 32, letterSpacing: -0.2 },
  title: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  titleItalic: { fontFamily: fonts.serifItalic, fontSize: 24, lineHeight: 30 },
  subtitle: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 25 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.sansSemiBold, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 21 },
  calloutStrong: { fontFamily: fonts.sansSemiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.sansMedium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.sansSemiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  labelStrong: {
    fontFamily: fonts.monoBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  number: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  numberStrong: { fontFamily: fonts.monoBold, fontSize: 13, lineHeight: 18 },
  count: { fontFamily: fonts.monoBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
