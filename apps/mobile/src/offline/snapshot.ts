import type { CafeWithHours, Changes, OwnVisit, SavedCafe } from '@/api/types';

import { sortVisits } from './visitOrder';

/** `fetchedAt` is in milliseconds since the epoch. */
export type CachedCafe = CafeWithHours & { fetchedAt: number };

/** The member's own data as the server last reported it. Local changes never enter it. */
export interface Snapshot {
  revision: number;
  isLoaded: boolean;
  /** Oldest first, so that `applyMutations` seldom has to sort. */
  visits: ReadonlyMap<string, OwnVisit>;
  savedCafes: ReadonlyMap<string, SavedCafe>;
  cafes: ReadonlyMap<string, CachedCafe>;
}

export type SnapshotPatch = Omit<Changes, 'cafes'> & { cafes: CachedCafe[] };

export const EMPTY_SNAPSHOT: Snapshot = {
  revision: 0,
  isLoaded: false,
  visits: new Map(),
  savedCafes: new Map(),
  cafes: new Map(),
};

/** A patch that leaves `snapshot` as it is. */
export function createEmptyPatch(snapshot: Snapshot): SnapshotPatch {
  return {
    revision: snapshot.revision,
    hasMore: !snapshot.isLoaded,
    visits: [],
    savedCafes: [],
    cafes: [],
    deletedVisitIds: [],
    deletedSavedCafeIds: [],
  };
}

function deleteUnusedCafes(cafes: Map<string, CachedCafe>, rows: { cafeId: string }[]) {
  const usedCafeIds = new Set(rows.map((row) => row.cafeId));
  for (const cafeId of cafes.keys()) {
    if (!usedCafeIds.has(cafeId)) cafes.delete(cafeId);
  }
}

export function applyPatches(snapshot: Snapshot, patches: readonly SnapshotPatch[]): Snapshot {
  const visits = new Map(snapshot.visits);
  const savedCafes = new Map(snapshot.savedCafes);
  const cafes = new Map(snapshot.cafes);
  let { revision, isLoaded } = snapshot;

  for (const patch of patches) {
    for (const visitId of patch.deletedVisitIds) visits.delete(visitId);
    for (const cafeId of patch.deletedSavedCafeIds) savedCafes.delete(cafeId);
    for (const visit of patch.visits) visits.set(visit.id, visit);
    for (const savedCafe of patch.savedCafes) savedCafes.set(savedCafe.cafeId, savedCafe);
    for (const cafe of patch.cafes) cafes.set(cafe.id, cafe);
    revision = patch.revision;
    isLoaded ||= !patch.hasMore;
  }

  const hasDeletions = patches.some(
    (patch) => patch.deletedVisitIds.length > 0 || patch.deletedSavedCafeIds.length > 0,
  );
  if (hasDeletions) deleteUnusedCafes(cafes, [...visits.values(), ...savedCafes.values()]);

  return { revision, isLoaded, visits: sortVisits(visits), savedCafes, cafes };
}
