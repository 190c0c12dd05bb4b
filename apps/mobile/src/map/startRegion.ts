import type { Coordinates, MapRegion } from '@/device';

import { filterByDistance, getRegionContaining, WORLD_REGION } from './regions';

const CITY_RADIUS_METERS = 25_000;

/**
 * Frames one city instead of every country: the cafés near `position`, or else those near the first
 * of `cafes`. Without cafés it shows the user's surroundings.
 */
export function getStartRegion(
  cafes: readonly Coordinates[],
  position: Coordinates | null,
): MapRegion {
  const [firstCafe] = cafes;
  if (!firstCafe) return position ? getRegionContaining([position]) : WORLD_REGION;

  const nearbyCafes = position ? filterByDistance(cafes, position, CITY_RADIUS_METERS) : [];
  if (nearbyCafes.length > 0) return getRegionContaining(nearbyCafes);
  return getRegionContaining(filterByDistance(cafes, firstCafe, CITY_RADIUS_METERS));
}
