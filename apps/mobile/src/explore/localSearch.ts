/** Searches the cafés on the phone, for when the server has not answered. */
import type { PlaceFilters } from '@/api/places';
import type { KnownCafe } from '@/cafes/knownCafes';
import type { Coordinates } from '@/device';
import { getOpenStatus } from '@/hours/openStatus';
import { foldText } from '@/lib/text';
import { filterByDistance, sortByDistance } from '@/map/regions';

/** Returns the cafés within `radiusMeters` of `origin`, nearest first. */
export function findCafesNear(
  cafes: readonly KnownCafe[],
  origin: Coordinates,
  radiusMeters: number,
): KnownCafe[] {
  return sortByDistance(filterByDistance(cafes, origin, radiusMeters), origin);
}

export function findCafesByName(cafes: readonly KnownCafe[], query: string): KnownCafe[] {
  const words = foldText(query).split(' ');
  return cafes.filter((cafe) => {
    const name = foldText(cafe.name);
    return words.every((word) => name.includes(word));
  });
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
