import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorName, type TextVariant } from '@/theme';

export const MAX_FONT_SCALE = 2;
/** Headings stop scaling at this size, so that a word still fits on a narrow screen. */
const MAX_FONT_SIZE = 46;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Defaults to left, so that a right-to-left name lines up with the rest of its row. */
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align = 'left',
  style,
  ...props
}: TextProps) {
  const { colors, typography } = useTheme();
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / variantStyle.fontSize)}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
