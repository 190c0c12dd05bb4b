import { MAX_CAFE_NAME_LENGTH } from '@/api/places';
import type { Coordinates, MapRegion } from '@/device';
import { countCharacters } from '@/lib/text';
import { getRegionAround, WORLD_REGION } from '@/map/regions';

/** About 2 km of map, beyond which a pin cannot be placed on a building. */
const MAX_PIN_LAT_DELTA = 0.02;
const STREET_SPAN_METERS = 300;
const CITY_SPAN_METERS = 3500;

export interface NewCafe extends Coordinates {
  name: string;
}

/** Returns the message for the member, or null for a valid name. */
export function validateCafeName(name: string): string | null {
  const length = countCharacters(name.trim());
  if (length === 0) return 'Enter the café’s name.';
  if (length > MAX_CAFE_NAME_LENGTH) return `Use at most ${MAX_CAFE_NAME_LENGTH} characters.`;
  return null;
}

/** A searched area starts zoomed out, so that its centre is not accepted as the café's position. */
export function getPinStartRegion(
  position: Coordinates | null,
  area: Coordinates | null,
): MapRegion {
  if (area) return getRegionAround(area, CITY_SPAN_METERS);
  return position ? getRegionAround(position, STREET_SPAN_METERS) : WORLD_REGION;
}

/** Returns the centre of `region`, or null while the map is zoomed out too far. */
export function getPinPosition({ lat, lng, latDelta }: MapRegion): Coordinates | null {
  return latDelta <= MAX_PIN_LAT_DELTA ? { lat, lng } : null;
}
