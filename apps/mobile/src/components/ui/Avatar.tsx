import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { pickByHash } from '@/lib/hash';
import { getInitials } from '@/lib/text';
import { useTheme } from '@/theme';

import { Text } from './Text';

/** Below this size, only one initial fits. */
const TWO_INITIALS_MIN_SIZE = 28;

interface AvatarProps {
  profile: { id: string; displayName: string | null };
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({ profile, size = 36, style }: AvatarProps) {
  const { stampColors } = useTheme();
  const backgroundColor = pickByHash(profile.id, stampColors);
  const fontSize = Math.max(10, Math.round(size * 0.38));
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
        style,
      ]}
    >
      <Text
        variant="bodyStrong"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(profile.displayName ?? '', size < TWO_INITIALS_MIN_SIZE ? 1 : 2)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
