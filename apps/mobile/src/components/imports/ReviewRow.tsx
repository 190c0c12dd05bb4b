import { router } from 'expo-router';
import { View } from 'react-native';

import type { CafeImport, ImportRow } from '@/api/imports';
import type { Cafe, SavedCafe } from '@/api/types';
import { formatAddress } from '@/cafes/cafeText';
import { Icon, IconButton, Touchable } from '@/components/ui';
import { listCandidates } from '@/imports/candidates';
import { getRowName, SKIP_REASON_LABELS } from '@/imports/labels';
import {
  buildSelections,
  wouldChangeSavedCafe,
  getSelection,
  type Selection,
} from '@/imports/selections';
import { formatCount } from '@/lib/plural';
import { formatCoordinates } from '@/map/coordinates';
import { useOwnData } from '@/offline/hooks';
import { useImportStore } from '@/stores/importStore';
import { createStyles } from '@/theme';

import { RowSummary } from './RowSummary';

interface ReviewRowProps {
  row: ImportRow;
  cafeImport: CafeImport;
}

export function ReviewRow({ row, cafeImport }: ReviewRowProps) {
  const storedSelection = useImportStore(({ selections }) => selections[row.number]);
  const selection = getSelection(row, { [row.number]: storedSelection });

  if (row.skipReason) {
    const detail = `Row ${row.number} · ${SKIP_REASON_LABELS[row.skipReason]}`;
    return <SkippedRow row={row} cafeImport={cafeImport} detail={detail} />;
  }
  if (row.outcome === 'ambiguous') {
    return <AmbiguousRow row={row} cafeImport={cafeImport} selection={selection} />;
  }
  return <CheckboxRow row={row} isChecked={Boolean(selection)} />;
}

function SkippedRow({ row, cafeImport, detail }: ReviewRowProps & { detail: string }) {
  const styles = useStyles();
  const [city] = cafeImport.cities;
  const params = { name: row.name, near: city && formatCoordinates(city) };
  return (
    <View style={styles.skippedRow}>
      <View accessible style={[styles.row, styles.skippedSummary]}>
        <RowSummary row={row} cafe={row.cafe} icon="map-marker-off-outline" detail={detail} />
      </View>
      {row.skipReason === 'not_in_city' && (
        <IconButton
          icon="plus"
          label={`Add ${getRowName(row)} by hand`}
          onPress={() => router.push({ pathname: '/cafes/new', params })}
        />
      )}
    </View>
  );
}

function CheckboxRow({ row, isChecked }: { row: ImportRow; isChecked: boolean }) {
  const styles = useStyles();
  const updateSelections = useImportStore((state) => state.updateSelections);
  const { savedCafes } = useOwnData();
  const detail = row.cafe
    ? describeCafe(row, row.cafe, savedCafes.get(row.cafe.id))
    : describeLocation(row);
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

function AmbiguousRow({ row, cafeImport, selection }: ReviewRowProps & { selection?: Selection }) {
  const styles = useStyles();
  const { savedCafes } = useOwnData();
  const candidates = listCandidates(cafeImport, row);
  const cafe = candidates.find(({ id }) => id === selection?.cafeId);
  const detail = cafe
    ? describeCafe(row, cafe, savedCafes.get(cafe.id))
    : describeSelection(selection, candidates);
  return (
    <Touchable onPress={() => router.push(`/import/rows/${row.number}`)} style={styles.row}>
      <RowSummary
        row={row}
        cafe={cafe}
        icon="map-marker-question-outline"
        detail={detail}
        needsAttention={selection === undefined}
      />
      <Icon name="chevron-right" color="textTertiary" />
    </Touchable>
  );
}

function describeCafe(row: ImportRow, cafe: Cafe, savedCafe: SavedCafe | undefined): string {
  if (!savedCafe) return formatAddress(cafe);
  return wouldChangeSavedCafe(row, savedCafe)
    ? 'Already on your map. Only the note is added.'
    : SKIP_REASON_LABELS.already_saved;
}

function describeLocation({ address, lat, lng }: ImportRow): string {
  return address ?? (lat === null || lng === null ? '' : `At ${formatCoordinates({ lat, lng })}`);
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
  skippedRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  skippedSummary: { flex: 1 },
}));
