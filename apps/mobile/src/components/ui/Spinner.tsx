import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme';

/** `ActivityIndicator` ignores `aria-label` on a phone, so a view around it carries `label`. */
export function Spinner({ label, style }: { label: string; style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={style}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}
