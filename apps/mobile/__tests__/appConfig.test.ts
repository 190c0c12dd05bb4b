import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const PROJECT_ROOT = path.join(__dirname, '..');

function readConfig(type, environment = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', ...environment },
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

/** Gradle merges these into the app's manifest. */
function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => path.join(PROJECT_ROOT, '../../node_modules', name))
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(
      (manifestPath) => readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? [],
    );
}

describe('generated permissions', () => {
  let nativeConfig;

  beforeAll(() => {
    nativeConfig = readConfig('introspect')._internal.modResults;
  });

  it('asks iOS for the camera and foreground location only', () => {
    const keys = Object.keys(nativeConfig.ios.infoPlist);

    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
      'NSCameraUsageDescription',
      // Finds the development server. expo-dev-client removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('asks Android for the camera, foreground location and the network only', () => {
    const permissions = new Set(readLibraryPermissions());
    for (const { $: attributes } of nativeConfig.android.manifest.manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
    ]);
  });
});

describe('release build', () => {
  it('embeds an https address', () => {
    const config = readConfig('public', { NODE_ENV: 'production', API_URL: 'https://example.com' });

    expect(config.extra.apiUrl).toBe('https://example.com');
  });

  it.each(['http://example.com', ''])('refuses the address "%s"', (apiUrl) => {
    expect(() => readConfig('public', { NODE_ENV: 'production', API_URL: apiUrl })).toThrow(
      'A release build requires an https:// API_URL',
    );
  });
});
