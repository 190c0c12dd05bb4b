import { pickStampColor } from '@/stamps/stampDesign';
import { useTheme } from '@/theme';

export function useStampColor(cafeId: string): string {
  return pickStampColor(cafeId, useTheme().stampColors);
}
