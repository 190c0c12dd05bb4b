import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import type { DeviceServices, MeasurementSystem } from '../types';
import { getApiUrl, isMapAvailable } from './buildConfig';
import { deleteCachedFiles } from './cachedFiles';
import { camera } from './camera';
import { confirm } from './confirm';
import { AndroidDatePicker, IosDatePicker } from './datePickers';
import { openDirections } from './directions';
import { pickDocument } from './documents';
import { haptics } from './haptics';
import { location } from './location';
import { NativeMapView } from './NativeMapView';
import { createNetworkMonitor } from './network';
import { photoFiles } from './photoFiles';
import { shareRemoteFile, shareText, shareView } from './sharing';
import { secureStorage, storage } from './storage';

function getMeasurementSystem(): MeasurementSystem {
  const [{ measurementSystem }] = getLocales();
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric';
}

const apiUrl = getApiUrl();

export const nativeDevice: DeviceServices = {
  apiUrl,
  measurementSystem: getMeasurementSystem(),
  MapView: isMapAvailable() ? NativeMapView : null,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  location,
  camera,
  photoFiles,
  storage,
  secureStorage,
  network: createNetworkMonitor(apiUrl),
  haptics,
  confirm,
  openSettings: () => Linking.openSettings(),
  openDirections,
  openUrl: (url) => Linking.openURL(url),
  pickDocument,
  shareText,
  shareView,
  shareRemoteFile,
  deleteCachedFiles,
};
