import { useState } from 'react';

interface StableRows<Row> {
  rows: Row[];
  newRows: Row[];
  /** Changes whenever `rows` starts again from the newest row. */
  anchorId: string | undefined;
  showNewRows: () => void;
}

/** Withholds the rows that a refetch adds at the top, so that the list does not move by itself. */
export function useStableRows<Row extends { id: string }>(fetchedRows: Row[]): StableRows<Row> {
  const [shownIds, setShownIds] = useState<string[]>([]);
  const firstShownIndex = fetchedRows.findIndex((row) => shownIds.includes(row.id));
  if (firstShownIndex === -1 && fetchedRows.length > 0) {
    setShownIds(fetchedRows.map((row) => row.id));
  }

  const newRowCount = Math.max(firstShownIndex, 0);
  return {
    rows: fetchedRows.slice(newRowCount),
    newRows: fetchedRows.slice(0, newRowCount),
    anchorId: shownIds[0],
    showNewRows: () => setShownIds([]),
  };
}
