import { useWindowDimensions } from 'react-native';

import { STAMPS_PER_ROW } from '@/passport/passportRows';
import { useTheme } from '@/theme';

export const STAMP_GAP = 8;

const CARD_BORDER_WIDTH = 1;

/** Returns the size at which one row of stamps fills a card that spans the screen. */
export function useStampSize(): number {
  const { spacing } = useTheme();
  const { width } = useWindowDimensions();
  const cardWidth = width - 2 * (spacing.screen + CARD_BORDER_WIDTH);
  return Math.floor((cardWidth - (STAMPS_PER_ROW + 1) * STAMP_GAP) / STAMPS_PER_ROW);
}
