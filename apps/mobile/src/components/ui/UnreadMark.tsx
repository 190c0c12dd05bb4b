import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme';

/** A dot over an icon. The enclosing control's label must state what is unread. */
export function UnreadMark({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.mark, style]} />;
}

const useStyles = createStyles(({ colors, radius }) => ({
  mark: {
    position: 'absolute',
    width: 12,
    height: 12,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
