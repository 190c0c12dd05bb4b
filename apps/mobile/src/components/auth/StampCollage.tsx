import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PassportStamp } from '@/components/stamps/PassportStamp';
import { createStyles } from '@/theme';

const CANVAS = { width: 390, height: 350 };
const MAX_HEIGHT_FRACTION = 0.42;

/** Positions are in canvas points. Each id is a seed that gives a different colour and glyph. */
const STAMPS = [
  {
    id: '1694',
    name: 'Casa Alba',
    city: 'Lisbon',
    visitedOn: '2027-01-08',
    left: 18,
    top: 18,
    size: 156,
  },
  {
    id: '321',
    name: 'Torra Lenta',
    city: 'Porto',
    visitedOn: '2027-01-06',
    left: 220,
    top: 14,
    size: 136,
  },
  {
    id: '827',
    name: 'Quiosque do Miradouro',
    city: 'Lisbon',
    visitedOn: '2027-01-05',
    left: 134,
    top: 150,
    size: 124,
  },
  {
    id: '275',
    name: 'Kissa Tsubame',
    city: 'Kyoto',
    visitedOn: '2026-11-19',
    left: 12,
    top: 206,
    size: 124,
  },
  {
    id: '233',
    name: 'Kamo Roast',
    city: 'Kyoto',
    visitedOn: '2026-11-18',
    left: 258,
    top: 212,
    size: 122,
  },
];

export function StampCollage() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / CANVAS.width, (height * MAX_HEIGHT_FRACTION) / CANVAS.height);
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={{ width: CANVAS.width * scale, height: CANVAS.height * scale }}>
        {STAMPS.map((stamp) => (
          <View
            key={stamp.id}
            style={[styles.stamp, { left: stamp.left * scale, top: stamp.top * scale }]}
          >
            <PassportStamp cafe={stamp} visit={stamp} size={stamp.size * scale} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: {
    alignItems: 'center',
    marginHorizontal: -spacing.screen,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  stamp: { position: 'absolute' },
}));
