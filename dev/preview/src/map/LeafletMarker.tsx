import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/device';

export function LeafletMarker({ map, marker }: { map: Leaflet.Map; marker: MapMarker }) {
  const { position, label, content, isSelected } = marker;
  const [container] = useState(() => document.createElement('div'));
  const handleClick = useEffectEvent(marker.onPress);

  useEffect(() => {
    const layer = Leaflet.marker([position.lat, position.lng], {
      icon: Leaflet.divIcon({ html: container, className: '', iconSize: [0, 0] }),
      keyboard: false,
      zIndexOffset: isSelected ? 1000 : 0,
    });
    layer.on('click', () => handleClick()).addTo(map);
    return () => void layer.remove();
  }, [map, container, position.lat, position.lng, isSelected]);

  return createPortal(
    <button
      type="button"
      className="preview-map-marker"
      aria-label={label}
      aria-pressed={isSelected}
    >
      {content}
    </button>,
    container,
  );
}
