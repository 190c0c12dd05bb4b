import { View } from 'react-native';

import { getMonogram } from '@/stamps/stampDesign';
import { createStyles } from '@/theme';

import { StampText } from './StampText';
import { useStampColor } from './useStampColor';

interface CafeMonogramProps {
  cafe: { id: string; name: string };
  size: number;
}

/** The café's initial in the colour of its stamp, for a café without a photo. */
export function CafeMonogram({ cafe, size }: CafeMonogramProps) {
  const styles = useStyles();
  const color = useStampColor(cafe.id);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <View style={[styles.ring, { borderColor: color }]}>
        <StampText style={[styles.initial, { color, fontSize: size / 3 }]}>
          {getMonogram(cafe.name)}
        </StampText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, radius }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  ring: {
    width: '68%',
    height: '68%',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
  },
  initial: { fontFamily: fonts.serifItalic, textAlign: 'center' },
}));
