import type { Coordinates } from '@/device';

const COORDINATES_PATTERN = /^\(?(-?\d+[.,]\d+)[,;\s]+(-?\d+[.,]\d+)\)?$/;

/** Reads "60.1695, 24.9354" as maps apps copy it, with decimal commas and parentheses too. */
export function parseCoordinates(text: string): Coordinates | null {
  const [, ...parts] = COORDINATES_PATTERN.exec(text.trim()) ?? [];
  const [lat = NaN, lng = NaN] = parts.map((part) => Number(part.replace(',', '.')));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
