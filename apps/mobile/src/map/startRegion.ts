import type { Coordinates, MapRegion } from '@/device';

import { getDistanceMeters, getRegionContaining, WORLD_REGION } from './regions';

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

  const nearbyCafes = position ? getCafesNear(position, cafes) : [];
  return getRegionContaining(nearbyCafes.length > 0 ? nearbyCafes : getCafesNear(firstCafe, cafes));
}

function getCafesNear(origin: Coordinates, cafes: readonly Coordinates[]): Coordinates[] {
  return cafes.filter((cafe) => getDistanceMeters(origin, cafe) <= CITY_RADIUS_METERS);
}
