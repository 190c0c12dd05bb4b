import type { Coordinates, MapRegion } from '@/device';

import { filterByDistance, getRegionAround, getRegionContaining, WORLD_REGION } from './regions';

const CITY_RADIUS_METERS = 25_000;
const EMPTY_MAP_SPAN_METERS = 400;

/**
 * Frames one city instead of every country: the cafés near `position`, or else those near the first
 * of `cafes`. Without cafés it shows the user's surroundings.
 */
export function getStartRegion(
  cafes: readonly Coordinates[],
  position: Coordinates | null,
): MapRegion {
  const [firstCafe] = cafes;
  if (!firstCafe) return position ? getRegionAround(position, EMPTY_MAP_SPAN_METERS) : WORLD_REGION;

  const nearbyCafes = position ? filterByDistance(cafes, position, CITY_RADIUS_METERS) : [];
  if (nearbyCafes.length > 0) return getRegionContaining(nearbyCafes);
  return getRegionContaining(filterByDistance(cafes, firstCafe, CITY_RADIUS_METERS));
}
