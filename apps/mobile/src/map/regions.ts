import type { Coordinates, MapRegion } from '@/device';
import { sortBy } from '@/lib/sortBy';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
/** The Mercator projection ends here. */
const MAX_LATITUDE = 85;
/** Leaves room around the outermost positions for their pins and the map's controls. */
const PADDING_FACTORS = { lat: 1.5, lng: 1.25 };

export const WORLD_REGION: MapRegion = { lat: 30, lng: 10, latDelta: 90, lngDelta: 90 };

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2 *
      getLongitudeScale(from.lat) *
      getLongitudeScale(to.lat);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): Item[] {
  return sortBy(items, (item) => getDistanceMeters(origin, item));
}

export function filterByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
  radiusMeters: number,
): Item[] {
  return items.filter((item) => getDistanceMeters(origin, item) <= radiusMeters);
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getRegionAround({ lat, lng }: Coordinates, spanMeters = 1200): MapRegion {
  const latDelta = spanMeters / METERS_PER_DEGREE;
  return { lat, lng, latDelta, lngDelta: Math.min(360, latDelta / getLongitudeScale(lat)) };
}

/** Returns a padded region around `positions`, or the world if there are none. */
export function getRegionContaining(
  positions: readonly Coordinates[],
  minSpanMeters = 600,
): MapRegion {
  if (positions.length === 0) return WORLD_REGION;

  const latitudes = positions.map(({ lat }) => lat);
  const south = Math.min(...latitudes);
  const north = Math.max(...latitudes);
  const { west, width } = getLongitudeRange(positions);
  const center = { lat: (south + north) / 2, lng: wrapLongitude(west + width / 2) };
  const minRegion = getRegionAround(center, minSpanMeters);
  const maxLatDelta = 2 * (MAX_LATITUDE - Math.abs(center.lat));
  const latDelta = Math.min(maxLatDelta, (north - south) * PADDING_FACTORS.lat);
  const lngDelta = Math.min(360, width * PADDING_FACTORS.lng);
  return {
    ...center,
    latDelta: Math.max(minRegion.latDelta, latDelta),
    lngDelta: Math.max(minRegion.lngDelta, lngDelta),
  };
}

/** The narrowest range lies opposite the widest gap, and may cross the antimeridian. */
function getLongitudeRange(positions: readonly Coordinates[]): { west: number; width: number } {
  const longitudes = positions.map(({ lng }) => lng).sort((first, second) => first - second);
  let range = { west: -180, width: 360 };
  let previousLng = Math.max(...longitudes) - 360;
  for (const lng of longitudes) {
    const width = 360 - (lng - previousLng);
    if (width < range.width) range = { west: lng, width };
    previousLng = lng;
  }
  return range;
}

function wrapLongitude(lng: number): number {
  return lng > 180 ? lng - 360 : lng;
}
