import { View } from 'react-native';

import { Button, SectionLabel, Text } from '@/components/ui';
import { OUTCOME_LABELS } from '@/imports/labels';
import type { ReviewSection } from '@/imports/reviewItems';
import { buildSelections, getSelection } from '@/imports/selections';
import { useImportStore } from '@/stores/importStore';
import { createStyles } from '@/theme';

export function ReviewSectionHeader({ section: { outcome, rows } }: { section: ReviewSection }) {
  const styles = useStyles();
  const updateSelections = useImportStore((state) => state.updateSelections);
  const areAllSelected = useImportStore(({ selections }) =>
    rows.every((row) => getSelection(row, selections)),
  );
  const { heading, hint } = OUTCOME_LABELS[outcome];
  const hasCheckboxes = outcome === 'matched' || outcome === 'new';
  const toggleLabel = areAllSelected ? 'Select none' : 'Select all';

  return (
    <View>
      <View style={styles.heading}>
        <SectionLabel label={heading} style={styles.label} />
        {hasCheckboxes && rows.length > 1 && (
          <Button
            label={toggleLabel}
            aria-label={`${toggleLabel}: ${heading}`}
            variant="text"
            size="small"
            onPress={() => updateSelections(buildSelections(rows, !areAllSelected))}
            style={styles.toggle}
          />
        )}
      </View>
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  heading: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  hint: { marginBottom: spacing.xs },
  toggle: { marginRight: -spacing.sm },
}));
