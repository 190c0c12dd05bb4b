import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import type { MapRegion } from '@/device';

export function toBounds({ lat, lng, latDelta, lngDelta }: MapRegion): Leaflet.LatLngBounds {
  return Leaflet.latLngBounds(
    [lat - latDelta / 2, lng - lngDelta / 2],
    [lat + latDelta / 2, lng + lngDelta / 2],
  );
}

export function getVisibleRegion(map: Leaflet.Map): MapRegion {
  const bounds = map.getBounds();
  const { lat, lng } = bounds.getCenter().wrap();
  return {
    lat,
    lng,
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}

/** Creates the map once its container has a size; a screen behind another one has none. */
export function useLeafletMap(
  containerRef: RefObject<HTMLDivElement | null>,
  initialRegion: MapRegion,
): Leaflet.Map | null {
  const getInitialBounds = useEffectEvent(() => toBounds(initialRegion));
  const [map, setMap] = useState<Leaflet.Map | null>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;

    let instance: Leaflet.Map | undefined;
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      instance = instance?.invalidateSize() ?? createMap(container).fitBounds(getInitialBounds());
      setMap(instance);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      instance?.remove();
      setMap(null);
    };
  }, [containerRef]);

  return map;
}

function createMap(container: HTMLElement): Leaflet.Map {
  const map = Leaflet.map(container, {
    minZoom: 0,
    maxZoom: 20,
    zoomSnap: 0,
    zoomAnimation: false,
    zoomControl: false,
    trackResize: false,
    worldCopyJump: true,
    renderer: Leaflet.svg({ padding: 1 }),
  });
  map.attributionControl.setPrefix('© OpenStreetMap contributors, Natural Earth');
  return map;
}
