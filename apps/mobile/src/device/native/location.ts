import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Coordinates } from '../mapTypes';
import type { LocationService } from '../types';
import { toPermissionState } from './permissions';

/** iOS withholds a fix while it tries to reach `High` indoors. Android uses GPS only from `High`. */
const ACCURACY = Platform.OS === 'ios' ? Location.Accuracy.Balanced : Location.Accuracy.High;

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),
  isEnabled: () => Location.hasServicesEnabledAsync(),
  openSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  getCurrentPosition: () =>
    Location.getCurrentPositionAsync({
      accuracy: ACCURACY,
      // Android's accuracy dialog would otherwise reappear on every return to the app.
      mayShowUserSettingsDialog: false,
    }).then(toCoordinates),
  getLastKnownPosition: async () => {
    const lastKnown = await Location.getLastKnownPositionAsync();
    return lastKnown && toCoordinates(lastKnown);
  },
};
