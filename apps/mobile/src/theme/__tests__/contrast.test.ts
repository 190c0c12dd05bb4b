import { themes } from '../themes';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...['textPrimary', 'textSecondary', 'textTertiary', 'accent', 'success', 'danger'].flatMap(
    (text) => ['background', 'surface', 'surfaceMuted'].map((background) => [text, background]),
  ),
  ['textPrimary', 'surfaceSelected'],
  ['onPrimary', 'primary'],
  ['onVisited', 'visited'],
  ['onGoBack', 'goBack'],
  ['goBackText', 'goBackSurface'],
  ['accent', 'accentSurface'],
  ['danger', 'dangerSurface'],
];

describe.each(Object.values(themes))('the $scheme theme', ({ colors, stampColors }) => {
  it.each(COLOR_PAIRS)('has a contrast of 4.5 for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(stampColors)('has a contrast of 4.5 for avatar initials on %s', (stampColor) => {
    expect(getContrastRatio(colors.onPrimary, stampColor)).toBeGreaterThanOrEqual(4.5);
  });
});
