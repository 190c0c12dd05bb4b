import './LeafletMap.css';

import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { MapViewProps } from '@/device';
import { useTheme } from '@/theme';

import { addBackdrop } from './backdrop';
import { LeafletMarker } from './LeafletMarker';
import { getVisibleRegion, toBounds, useLeafletMap } from './useLeafletMap';

export function LeafletMap({
  ref,
  initialRegion,
  markers,
  userPosition,
  onRegionChange,
  onPress,
}: MapViewProps) {
  const { mapColors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useLeafletMap(containerRef, initialRegion);
  const handleRegionChange = useEffectEvent(onRegionChange);
  const handlePress = useEffectEvent(onPress);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => void map?.fitBounds(toBounds(region)),
  }));

  useEffect(() => {
    if (!map) return;
    const handlers: Leaflet.LeafletEventHandlerFnMap = {
      moveend: () => handleRegionChange(getVisibleRegion(map)),
      click: ({ latlng }) => handlePress({ lat: latlng.lat, lng: latlng.wrap().lng }),
    };
    map.on(handlers).fire('moveend');
    return () => void map.off(handlers);
  }, [map]);

  useEffect(() => (map ? addBackdrop(map, mapColors) : undefined), [map, mapColors]);

  useEffect(() => {
    if (!map || !userPosition) return;
    const layer = Leaflet.marker(userPosition, {
      icon: Leaflet.divIcon({ className: 'preview-map-position', iconSize: [18, 18] }),
      interactive: false,
      keyboard: false,
      zIndexOffset: -1000,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, userPosition]);

  return (
    <div
      ref={containerRef}
      role="region"
      aria-label="Map"
      className="preview-map"
      data-testid="map"
    >
      {map && markers.map((marker) => <LeafletMarker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}
