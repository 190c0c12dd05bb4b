/** Searches the cafés on the phone, for when the server has not responded. */
import type { PlaceFilters } from '@/api/places';
import type { KnownCafe } from '@/cafes/knownCafes';
import type { NewCafe } from '@/cafes/newCafe';
import type { Coordinates } from '@/device';
import { getOpenStatus } from '@/hours/openStatus';
import { createWordMatcher } from '@/lib/text';
import { filterByDistance, sortByDistance } from '@/map/regions';

// The server applies the same limits to similar cafés.
const SIMILAR_NAME_RADIUS_METERS = 300;
const SAME_BUILDING_RADIUS_METERS = 25;
const MAX_SIMILAR_CAFE_COUNT = 3;

/** Returns the cafés within `radiusMeters` of `origin`, nearest first. */
export function findCafesNear(
  cafes: readonly KnownCafe[],
  origin: Coordinates,
  radiusMeters: number,
): KnownCafe[] {
  return sortByDistance(filterByDistance(cafes, origin, radiusMeters), origin);
}

export function findCafesByName(cafes: readonly KnownCafe[], query: string): KnownCafe[] {
  const matchesQuery = createWordMatcher(query);
  return cafes.filter(({ name, city }) => matchesQuery([name, city].join(' ')));
}

/** Returns the cafés that `newCafe` may duplicate: those with a similar name, then its neighbours. */
export function findSimilarCafes(cafes: readonly KnownCafe[], newCafe: NewCafe): KnownCafe[] {
  const nameMatches = findCafesNear(cafes, newCafe, SIMILAR_NAME_RADIUS_METERS).filter(({ name }) =>
    areNamesSimilar(name, newCafe.name),
  );
  const positionMatches = findCafesNear(cafes, newCafe, SAME_BUILDING_RADIUS_METERS);
  return [...new Set([...nameMatches, ...positionMatches])].slice(0, MAX_SIMILAR_CAFE_COUNT);
}

export function applyFilters(
  cafes: readonly KnownCafe[],
  { openNow, recommended }: PlaceFilters,
  now: Date,
): KnownCafe[] {
  return cafes
    .filter((cafe) => !recommended || Boolean(cafe.recommendation))
    .filter((cafe) => !openNow || getOpenStatus(cafe, now).kind === 'open');
}

function areNamesSimilar(name: string, otherName: string): boolean {
  const matchesName = createWordMatcher(name);
  const matchesOtherName = createWordMatcher(otherName);
  return matchesName(otherName) || matchesOtherName(name);
}
