import { useIsFocused } from 'expo-router';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme';

import type { MapRegion, MapViewProps } from '../mapTypes';
import { createGoogleMapStyle } from './googleMapStyle';
import { NativeMarker } from './NativeMarker';
import { useAppendOnlyOrder } from './useAppendOnlyOrder';

const ANIMATION_DURATION_MS = 350;

function toNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  // Android reports east minus west, which is negative across the antimeridian.
  const lngDelta = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta };
}

export function NativeMapView({
  ref,
  initialRegion,
  markers,
  userPosition,
  onRegionChange,
  onPress,
}: MapViewProps) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const mapRef = useRef<MapView>(null);
  const requestedRegionRef = useRef<MapRegion>(null);
  const [lastRegion, setLastRegion] = useState<Region | null>(null);
  // On Android, a marker inserted at an occupied index overwrites the library's reference to the
  // marker at that index, which can then never be removed.
  const orderedMarkers = useAppendOnlyOrder(markers);

  function animateToRegion(region: MapRegion) {
    requestedRegionRef.current = region;
    const duration = isMotionReduced ? 0 : ANIMATION_DURATION_MS;
    mapRef.current?.animateToRegion(toNativeRegion(region), duration);
  }
  useImperativeHandle(ref, () => ({ animateToRegion }));

  // Android detaches an unfocused screen, and a detached map ignores the removal of its markers.
  if (Platform.OS === 'android' && !isFocused) return null;
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={lastRegion ?? toNativeRegion(initialRegion)}
      // Apple Maps takes no custom style; its muted type is the closest.
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={createGoogleMapStyle(theme)}
      // On iOS this prop would show the permission prompt, so it waits for a position.
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => {
        // Android ignores a move that is requested before the map is ready.
        if (requestedRegionRef.current) animateToRegion(requestedRegionRef.current);
      }}
      onRegionChangeComplete={(region) => {
        requestedRegionRef.current = null;
        setLastRegion(region);
        onRegionChange(toMapRegion(region));
      }}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action === 'marker-press') return;
        onPress({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {orderedMarkers.map((marker) => (
        <NativeMarker key={`${theme.scheme}:${marker.key}`} marker={marker} />
      ))}
    </MapView>
  );
}
