import { useEffect, useRef } from 'react';

import type { Coordinates, MapViewHandle } from '@/device';
import { getDistanceMeters, getRegionAround } from '@/map/regions';

import type { SearchArea } from './searchArea';

const FRAMED_CAFE_COUNT = 10;
const MIN_SPAN_METERS = 500;
const SPAN_PER_METER_OF_DISTANCE = 2.5;

/** Keeps a map on `area` with the nearest of `cafes` in view, unless the member framed it. */
export function useAreaCamera(area: SearchArea, cafes: readonly Coordinates[]) {
  const mapRef = useRef<MapViewHandle>(null);
  const { source, lat, lng } = area;
  const distanceMeters = getDistanceMeters(area, cafes.slice(0, FRAMED_CAFE_COUNT).at(-1) ?? area);
  const spanMeters = Math.max(MIN_SPAN_METERS, distanceMeters * SPAN_PER_METER_OF_DISTANCE);

  useEffect(() => {
    if (source !== 'map')
      mapRef.current?.animateToRegion(getRegionAround({ lat, lng }, spanMeters));
  }, [source, lat, lng, spanMeters]);

  return { mapRef, initialRegion: getRegionAround(area, spanMeters) };
}
