import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '@/theme';

const HIDDEN = [{ visibility: 'off' }];

/** Later rules override earlier ones. Google's own places are hidden to leave the pins clear. */
export function createGoogleMapStyle({ colors, mapColors }: Theme): MapStyleElement[] {
  const { land, road, park, water, border } = mapColors;
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textTertiary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: border }] },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
