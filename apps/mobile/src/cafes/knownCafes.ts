import type { Place } from '@/api/places';
import type { LocalCafe } from '@/offline/types';

const MAX_RECENT_CAFE_COUNT = 150;

export type RecentCafe = Omit<Place, 'distanceMeters'>;

/** A café from any source on the phone. The community's fields are undefined until fetched. */
export type KnownCafe = LocalCafe & Partial<Pick<Place, 'stats' | 'recommendation' | 'coverPhoto'>>;

/** The server assigns the city, so a café without one is still waiting in the queue. */
export function isCafeSynced(cafe: LocalCafe): boolean {
  return cafe.cityId !== null;
}

/** Keeps the first café with each id. */
function removeDuplicateCafes<Cafe extends { id: string }>(cafes: readonly Cafe[]): Cafe[] {
  const cafesById = new Map<string, Cafe>();
  for (const cafe of cafes) {
    if (!cafesById.has(cafe.id)) cafesById.set(cafe.id, cafe);
  }
  return [...cafesById.values()];
}

/** Drops the distances, from which the member's position could be computed. */
export function addRecentCafes(recentCafes: RecentCafe[], places: readonly Place[]): RecentCafe[] {
  const addedCafes = places.map(({ distanceMeters, ...cafe }) => cafe);
  return removeDuplicateCafes([...addedCafes, ...recentCafes]).slice(0, MAX_RECENT_CAFE_COUNT);
}

/** Combines copies of one café. The copy whose hours reach furthest wins, then the last given. */
export function mergeCafeCopies(copies: (KnownCafe | undefined)[]): KnownCafe | undefined {
  return copies
    .filter((copy) => copy !== undefined)
    .sort((a, b) => (a.hoursValidUntil ?? '').localeCompare(b.hoursValidUntil ?? ''))
    .reduce<KnownCafe | undefined>((merged, copy) => ({ ...merged, ...copy }), undefined);
}

/** Returns one copy of each café that has not closed. */
export function listSearchableCafes(
  recentCafes: readonly RecentCafe[],
  ownCafes: ReadonlyMap<string, LocalCafe>,
): KnownCafe[] {
  const mergedCafes = recentCafes.flatMap(
    (cafe) => mergeCafeCopies([cafe, ownCafes.get(cafe.id)]) ?? [],
  );
  return removeDuplicateCafes([...mergedCafes, ...ownCafes.values()]).filter(
    ({ isClosed }) => !isClosed,
  );
}
