import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'com.cupstamp.app';
const BUILD_NUMBER = 1;
const BACKGROUND_COLORS = { light: '#F7F1E7', dark: '#15100C' };

export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL;
  const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build requires an https:// API_URL; received "${apiUrl ?? ''}".`);
  }

  return {
    name: 'Cupstamp',
    slug: 'cupstamp',
    scheme: 'cupstamp',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // A restored backup would replay an outdated mutation queue.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: '#A8392B',
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      'expo-router',
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Cupstamp shows where you are on the map and finds cafés near you. Your position is never stored.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Cupstamp uses the camera for the photos that you add to a visit.',
          microphonePermission: false,
          photosPermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
        },
      ],
      [
        'expo-build-properties',
        // Before Android 10 (API 29), expo-image-picker's camera requires the storage permission.
        { android: { minSdkVersion: 29, enableMinifyInReleaseBuilds: true } },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { apiUrl, hasMapsKey: Boolean(mapsKey) },
  };
}
