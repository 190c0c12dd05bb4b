import { Linking, Platform } from 'react-native';

import type { DeviceServices } from '../types';

export const openDirections: DeviceServices['openDirections'] = async ({ name, lat, lng }) => {
  // A geo: URI lets the user choose the maps app. Parentheses would end its label early.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  await Linking.openURL(
    Platform.OS === 'android'
      ? `geo:${lat},${lng}?q=${lat},${lng}(${label})`
      : `https://maps.apple.com/?daddr=${lat},${lng}`,
  );
};
