import { router } from 'expo-router';
import { View } from 'react-native';

import type { ImportRow } from '@/api/imports';
import type { Cafe } from '@/api/types';
import { formatAddress } from '@/cafes/cafeText';
import { Icon, Touchable } from '@/components/ui';
import { SKIP_REASON_LABELS } from '@/imports/labels';
import { buildSelections, getSelection, type Selection } from '@/imports/selections';
import { formatCount } from '@/lib/plural';
import { useImportStore } from '@/stores/importStore';
import { createStyles } from '@/theme';

import { RowSummary } from './RowSummary';

interface ReviewRowProps {
  row: ImportRow;
  candidatesById: ReadonlyMap<string, Cafe>;
}

export function ReviewRow({ row, candidatesById }: ReviewRowProps) {
  const styles = useStyles();
  const storedSelection = useImportStore(({ selections }) => selections[row.number]);
  const selection = getSelection(row, { [row.number]: storedSelection });

  if (row.skipReason) {
    const detail = `Row ${row.number} · ${SKIP_REASON_LABELS[row.skipReason]}`;
    return (
      <View accessible style={styles.row}>
        <RowSummary row={row} cafe={row.cafe} icon="map-marker-off-outline" detail={detail} />
      </View>
    );
  }
  if (row.outcome === 'ambiguous') {
    return <AmbiguousRow row={row} candidatesById={candidatesById} selection={selection} />;
  }
  return <CheckboxRow row={row} isChecked={Boolean(selection)} />;
}

function CheckboxRow({ row, isChecked }: { row: ImportRow; isChecked: boolean }) {
  const styles = useStyles();
  const updateSelections = useImportStore((state) => state.updateSelections);
  const detail = row.cafe ? formatAddress(row.cafe) : (row.address ?? 'Add as a new café');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => updateSelections(buildSelections([row], !isChecked))}
      style={styles.row}
    >
      <RowSummary row={row} cafe={row.cafe} icon="map-marker-plus-outline" detail={detail} />
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'accent' : 'textTertiary'}
      />
    </Touchable>
  );
}

function AmbiguousRow({
  row,
  candidatesById,
  selection,
}: ReviewRowProps & { selection?: Selection }) {
  const styles = useStyles();
  const candidates = row.candidateIds.flatMap((id) => candidatesById.get(id) ?? []);
  const cafe = candidates.find(({ id }) => id === selection?.cafeId);
  return (
    <Touchable onPress={() => router.push(`/import/rows/${row.number}`)} style={styles.row}>
      <RowSummary
        row={row}
        cafe={cafe}
        icon="map-marker-question-outline"
        detail={cafe ? formatAddress(cafe) : describeSelection(selection, candidates)}
        needsAttention={selection === undefined}
      />
      <Icon name="chevron-right" color="textTertiary" />
    </Touchable>
  );
}

function describeSelection(selection: Selection | undefined, candidates: readonly Cafe[]): string {
  if (selection !== undefined) return selection ? 'Add as a new café' : 'Left out';
  const [first, second] = candidates;
  return first && !second
    ? `Is it ${first.name}?`
    : `Choose from ${formatCount(candidates.length, 'café')}`;
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
}));
