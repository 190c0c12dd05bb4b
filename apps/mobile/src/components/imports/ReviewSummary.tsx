import { Card, Text, Touchable } from '@/components/ui';
import { OUTCOME_LABELS } from '@/imports/labels';
import type { ReviewSection } from '@/imports/reviewItems';
import { createStyles } from '@/theme';

interface ReviewSummaryProps {
  sections: readonly ReviewSection[];
  onPressSection: (section: ReviewSection) => void;
}

export function ReviewSummary({ sections, onPressSection }: ReviewSummaryProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {sections.map((section) => {
        const { outcome, rows } = section;
        const needsAttention = outcome === 'ambiguous' && rows.length > 0;
        return (
          <Touchable
            key={outcome}
            aria-label={`${OUTCOME_LABELS[outcome].heading}: ${rows.length}`}
            disabled={rows.length === 0}
            onPress={() => onPressSection(section)}
            style={styles.column}
          >
            <Text variant="count" color={needsAttention ? 'accent' : 'textPrimary'}>
              {rows.length}
            </Text>
            <Text variant="label" color="textTertiary" style={styles.label}>
              {OUTCOME_LABELS[outcome].short}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 0 },
  column: { flexGrow: 1, minWidth: size.button, alignItems: 'center', paddingVertical: spacing.md },
  label: { letterSpacing: 0.8 },
}));
