import type { ImportChoice, ImportRow } from '@/api/imports';
import type { SavedCafe } from '@/api/types';

/** What to save for a row. A null `cafeId` adds a new café; a null selection saves nothing. */
export type Selection = Pick<ImportChoice, 'cafeId'> | null;

/** The member's own selections, by row number. */
export type Selections = Readonly<Partial<Record<number, Selection>>>;

/** Returns undefined for an ambiguous row that the member has not decided. */
export function getSelection(row: ImportRow, selections: Selections): Selection | undefined {
  const selection = selections[row.number];
  if (row.outcome === 'skipped') return null;
  // Choosing other cities can withdraw a café that was selected.
  if (selection === null || (selection && isOffered(row, selection.cafeId))) return selection;
  if (row.outcome === 'ambiguous') return undefined;
  // A list from Google Maps also holds hotels and shops, which should not become cafés unasked.
  return row.outcome === 'matched' || row.isFromExport ? getProposedSelection(row) : null;
}

/** Returns the selections that include or exclude matched and new `rows`. */
export function buildSelections(rows: readonly ImportRow[], isIncluded: boolean): Selections {
  return Object.fromEntries(
    rows.map((row) => [row.number, isIncluded ? getProposedSelection(row) : null]),
  );
}

export function listChoices(rows: readonly ImportRow[], selections: Selections): ImportChoice[] {
  return rows.flatMap((row) => {
    const selection = getSelection(row, selections);
    return selection ? [{ rowNumber: row.number, ...selection }] : [];
  });
}

/** An import changes a saved café only by giving it a note that it lacks. */
export function wouldChangeSavedCafe(row: ImportRow, savedCafe: SavedCafe | undefined): boolean {
  return !savedCafe || (savedCafe.note === null && row.note !== null);
}

/** Counts as the server's `savedCount` does: each café once, and only if it changes. */
export function countCafesToSave(
  rows: readonly ImportRow[],
  selections: Selections,
  savedCafes: ReadonlyMap<string, SavedCafe>,
): number {
  const cafeKeys = rows.flatMap<string | number | null>((row) => {
    const selection = getSelection(row, selections);
    if (!selection) return [];
    if (selection.cafeId === null) return [row.newCafeKey];
    return wouldChangeSavedCafe(row, savedCafes.get(selection.cafeId)) ? [selection.cafeId] : [];
  });
  return new Set(cafeKeys).size;
}

export function countUndecidedRows(rows: readonly ImportRow[], selections: Selections): number {
  return rows.filter((row) => getSelection(row, selections) === undefined).length;
}

function getProposedSelection(row: ImportRow): Selection {
  return { cafeId: row.cafe?.id ?? null };
}

function isOffered(row: ImportRow, cafeId: string | null): boolean {
  if (cafeId === null) return row.canBeAdded && row.cafe === null;
  return cafeId === row.cafe?.id || row.candidateIds.includes(cafeId);
}
