import type { KeyValueStorage } from '@/device';
import { createStoredValue } from '@/stores/storedValue';

import {
  applyPatches,
  createEmptyPatch,
  EMPTY_SNAPSHOT,
  type Snapshot,
  type SnapshotPatch,
} from './snapshot';

const MAX_JOURNAL_ROW_COUNT = 300;

interface Journal {
  /** Identifies the base, so that a journal left over from an interrupted write is ignored. */
  baseRevision: number;
  patches: SnapshotPatch[];
}

export interface SnapshotStorage {
  load: () => Snapshot;
  /** Stores `patch` and returns `snapshot` with the patch applied. */
  append: (snapshot: Snapshot, patch: SnapshotPatch) => Snapshot;
  replace: (snapshot: Snapshot) => void;
}

function countRows(patches: SnapshotPatch[]): number {
  return patches.reduce(
    (rowCount, { visits, savedCafes, cafes }) =>
      rowCount + Math.max(1, visits.length + savedCafes.length + cafes.length),
    0,
  );
}

/**
 * A snapshot can be several megabytes, so it is stored as a base and a journal of later patches.
 * The base is rewritten only when the journal is full.
 */
export function createSnapshotStorage(storage: KeyValueStorage): SnapshotStorage {
  const storedBase = createStoredValue<SnapshotPatch>(storage, 'snapshot');
  const storedJournal = createStoredValue<Journal>(storage, 'snapshotJournal');
  let journal: Journal = { baseRevision: 0, patches: [] };

  function load(): Snapshot {
    const base = storedBase.read() ?? createEmptyPatch(EMPTY_SNAPSHOT);
    const lastJournal = storedJournal.read();
    const patches = lastJournal?.baseRevision === base.revision ? lastJournal.patches : [];
    journal = { baseRevision: base.revision, patches };
    return applyPatches(EMPTY_SNAPSHOT, [base, ...patches]);
  }

  function replace(snapshot: Snapshot) {
    storedBase.write({
      ...createEmptyPatch(snapshot),
      visits: [...snapshot.visits.values()],
      savedCafes: [...snapshot.savedCafes.values()],
      cafes: [...snapshot.cafes.values()],
    });
    journal = { baseRevision: snapshot.revision, patches: [] };
    storedJournal.remove();
  }

  function append(snapshot: Snapshot, patch: SnapshotPatch): Snapshot {
    const nextSnapshot = applyPatches(snapshot, [patch]);
    const nextJournal = { ...journal, patches: [...journal.patches, patch] };
    if (countRows(nextJournal.patches) > MAX_JOURNAL_ROW_COUNT) {
      replace(nextSnapshot);
    } else {
      storedJournal.write(nextJournal);
      journal = nextJournal;
    }
    return nextSnapshot;
  }

  return { load, append, replace };
}
