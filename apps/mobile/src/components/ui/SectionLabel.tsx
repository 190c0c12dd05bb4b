import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme';

import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ label, detail, style }: SectionLabelProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="label" color="textTertiary" style={styles.text}>
        {label}
      </Text>
      <View style={styles.rule} />
      {detail !== undefined && (
        <Text variant="label" color="textTertiary" align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexShrink: 1 },
  detail: { flexShrink: 1, marginLeft: 'auto' },
  rule: { flexGrow: 1, minWidth: spacing.md, height: 1, backgroundColor: colors.border },
}));
