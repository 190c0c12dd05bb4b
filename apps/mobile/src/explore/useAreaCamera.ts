import { useEffect, useRef } from 'react';

import type { Coordinates, MapViewHandle } from '@/device';
import { getDistanceMeters, getRegionAround } from '@/map/regions';

import type { SearchArea } from './searchArea';

const MIN_SPAN_METERS = 500;
const SPAN_PER_METER_OF_DISTANCE = 2.5;

/** Keeps a map on `area` with the nearest café in view, unless the member framed it themselves. */
export function useAreaCamera(area: SearchArea, nearestCafe: Coordinates | undefined) {
  const mapRef = useRef<MapViewHandle>(null);
  const { source, lat, lng } = area;
  const distanceMeters = getDistanceMeters(area, nearestCafe ?? area);
  const spanMeters = Math.max(MIN_SPAN_METERS, distanceMeters * SPAN_PER_METER_OF_DISTANCE);

  useEffect(() => {
    if (source !== 'map')
      mapRef.current?.animateToRegion(getRegionAround({ lat, lng }, spanMeters));
  }, [source, lat, lng, spanMeters]);

  return { mapRef, initialRegion: getRegionAround(area, spanMeters) };
}
