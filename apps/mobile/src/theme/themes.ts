import { darkColors, lightColors, mapColors, stampColors } from './colors';
import { fonts, typography } from './typography';

function createTheme(scheme: 'light' | 'dark') {
  const isDark = scheme === 'dark';
  return {
    scheme,
    colors: isDark ? darkColors : lightColors,
    stampColors: stampColors[scheme],
    mapColors: mapColors[scheme],
    fonts,
    typography,
    spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 20 },
    radius: { tag: 6, field: 14, button: 16, card: 18, sheet: 24, full: 999 },
    size: { touchTarget: 44, button: 52 },
    /** For elements that float above a map or a list. `boxShadow` needs Android 9 or later. */
    floatingShadow: {
      boxShadow: isDark ? '0 4px 14px rgba(0, 0, 0, 0.45)' : '0 4px 14px rgba(36, 22, 14, 0.14)',
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;

export const themes = { light: createTheme('light'), dark: createTheme('dark') };
