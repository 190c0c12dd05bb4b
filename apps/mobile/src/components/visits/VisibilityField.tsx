import { View } from 'react-native';

import type { Visibility } from '@/api/types';
import { SegmentedControl, Text } from '@/components/ui';
import { createStyles } from '@/theme';
import { HIDDEN_VISIT_DESCRIPTION, VISIBILITY_OPTIONS } from '@/visits/labels';

interface VisibilityFieldProps {
  value: Visibility;
  isVisitHidden: boolean;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityField({ value, isVisitHidden, onChange }: VisibilityFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <SegmentedControl
        label="Who can see this visit"
        segments={Object.values(VISIBILITY_OPTIONS)}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption" color="textTertiary" align="center">
        {isVisitHidden ? HIDDEN_VISIT_DESCRIPTION : VISIBILITY_OPTIONS[value].description}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
}));
