import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/** The `extra` values of app.config.ts. */
interface BuildConfig {
  apiUrl?: string;
  hasMapsKey?: boolean;
}

function getBuildConfig(): BuildConfig {
  return Constants.expoConfig?.extra ?? {};
}

export function getApiUrl(): string {
  const { apiUrl } = getBuildConfig();
  if (apiUrl) return apiUrl.replace(/\/+$/, '');

  // On a phone, localhost is the phone. The API runs on the machine that serves the bundle.
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('API_URL must be set in a build without a development server.');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

/** Google Maps crashes without a key; Apple Maps needs none. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || getBuildConfig().hasMapsKey === true;
}
