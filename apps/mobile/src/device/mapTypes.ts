import type { ReactNode, Ref } from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A map area: its centre, and its height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  /** A marker is drawn once, so its key must change whenever its content does. */
  key: string;
  position: Coordinates;
  /** Read by screen readers. */
  label: string;
  /** Centred on `position`. */
  content: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export interface MapViewHandle {
  animateToRegion: (region: MapRegion) => void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  userPosition: Coordinates | null;
  /** Called with the visible region when the map stops moving. */
  onRegionChange: (region: MapRegion) => void;
  /** Called for a press outside every marker. */
  onPress: (position: Coordinates) => void;
}
