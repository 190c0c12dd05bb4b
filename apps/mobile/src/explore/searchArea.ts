import type { City } from '@/api/places';
import type { Coordinates, MapRegion } from '@/device';
import { getDistanceMeters } from '@/map/regions';

/** The server's search radius. */
export const SEARCH_RADIUS_METERS = 25_000;

/** The point that Explore lists cafés around, and how the member chose it. */
export type SearchArea = Coordinates &
  ({ source: 'position' | 'map' } | { source: 'city'; name: string; countryName: string });

export function getCityArea({ name, countryName, lat, lng }: City): SearchArea {
  return { source: 'city', name, countryName, lat, lng };
}

/** Returns text such as "Oregon, United States", or "Helsinki, Finland" for a district. */
export function describeCityLocation({ name, city, region, countryName }: City): string {
  const parent = city === name ? region : city;
  return parent === null || parent === name ? countryName : `${parent}, ${countryName}`;
}

/** Returns the distance from the centre of `region` to a corner. */
export function getVisibleRadiusMeters(region: MapRegion): number {
  const corner = { lat: region.lat + region.latDelta / 2, lng: region.lng + region.lngDelta / 2 };
  return getDistanceMeters(region, corner);
}

export function hasMovedFrom(area: SearchArea, region: MapRegion): boolean {
  return getDistanceMeters(area, region) > getVisibleRadiusMeters(region) / 4;
}
