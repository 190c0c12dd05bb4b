import { useState } from 'react';
import { shallow } from 'zustand/shallow';

interface StableRows<Row> {
  rows: Row[];
  newRows: Row[];
  /** The last of `rows`, which new rows have pushed out of the fetched pages. */
  retainedRows: Row[];
  /** Changes whenever `rows` starts again from the newest row. */
  anchorId: string | undefined;
  showNewRows: () => void;
}

interface StableRowsOptions<Row> {
  /** If true, a row that is missing from the end of `fetchedRows` may be on a later page. */
  hasNextPage: boolean;
  isVisible: (row: Row) => boolean;
}

/** Withholds the rows that a refetch adds at the top, so that the list does not move by itself. */
export function useStableRows<Row extends { id: string }>(
  fetchedRows: Row[],
  { hasNextPage, isVisible }: StableRowsOptions<Row>,
): StableRows<Row> {
  const [shownRows, setShownRows] = useState<Row[]>([]);
  const [anchorId, setAnchorId] = useState<string>();

  const visibleRows = fetchedRows.filter(isVisible);
  const visibleIds = new Set(visibleRows.map((row) => row.id));
  const lastFetchedIndex = shownRows.findLastIndex((row) => visibleIds.has(row.id));
  const retainedRows = hasNextPage ? shownRows.slice(lastFetchedIndex + 1).filter(isVisible) : [];

  const shownIds = new Set(shownRows.map((row) => row.id));
  let newRowCount = visibleRows.findIndex((row) => shownIds.has(row.id));
  const isRestarting = newRowCount === -1 && retainedRows.length === 0;
  if (newRowCount === -1) newRowCount = isRestarting ? 0 : visibleRows.length;

  const rows = [...visibleRows.slice(newRowCount), ...retainedRows];
  if (!shallow(rows, shownRows)) {
    setShownRows(rows);
    if (isRestarting) setAnchorId(rows[0]?.id);
  }

  return {
    rows,
    newRows: visibleRows.slice(0, newRowCount),
    retainedRows,
    anchorId,
    showNewRows: () => setShownRows([]),
  };
}
