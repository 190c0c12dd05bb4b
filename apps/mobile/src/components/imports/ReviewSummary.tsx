import { Card, Text, Touchable } from '@/components/ui';
import { OUTCOME_LABELS } from '@/imports/labels';
import type { Outcome, ReviewSection } from '@/imports/reviewItems';
import { createStyles } from '@/theme';

interface ReviewSummaryProps {
  sections: readonly ReviewSection[];
  shownOutcome?: Outcome;
  onChange: (outcome: Outcome | null) => void;
}

/** The row counts. Pressing one shows only its rows, and pressing it again shows all. */
export function ReviewSummary({ sections, shownOutcome, onChange }: ReviewSummaryProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {sections.map(({ outcome, rows }) => {
        const isShown = outcome === shownOutcome;
        const needsAttention = outcome === 'ambiguous' && rows.length > 0;
        return (
          <Touchable
            key={outcome}
            aria-label={`${OUTCOME_LABELS[outcome].heading}: ${rows.length}`}
            disabled={rows.length === 0}
            aria-selected={isShown}
            onPress={() => onChange(isShown ? null : outcome)}
            style={[styles.column, isShown && styles.shownColumn]}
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

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
  column: {
    flexGrow: 1,
    minWidth: size.button,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  shownColumn: { backgroundColor: colors.surfaceMuted },
  label: { letterSpacing: 0.8 },
}));
