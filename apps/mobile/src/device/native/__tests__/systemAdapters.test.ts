import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Alert } from 'react-native';

import { confirm } from '../confirm';
import { location } from '../location';
import { createNetworkMonitor } from '../network';
import { secureStorage, storage } from '../storage';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
  setItemAsync: jest.fn(),
}));
// Under Jest, react-native-mmkv uses its own in-memory store instead of this module.
jest.mock('react-native-nitro-modules', () => ({}));

describe('location', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  ])('reads the permission %j as %s', async (response, expectedState) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.getPermission()).toBe(expectedState);
  });

  it('returns only the coordinates of a position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 60.17, longitude: 24.94, altitude: 12 },
    });

    expect(await location.getCurrentPosition()).toEqual({ lat: 60.17, lng: 24.94 });
  });
});

describe('network', () => {
  const network = createNetworkMonitor('https://api.example.com');
  const [configuration] = NetInfo.configure.mock.lastCall;

  it('checks reachability against the API', () => {
    expect(configuration).toMatchObject({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    });
  });

  it.each([
    ['application/json', true],
    ['text/html; charset=utf-8', false],
  ])('counts a %s response as reachable: %s', async (contentType, expected) => {
    const headers = new Headers({ 'Content-Type': contentType });

    expect(await configuration.reachabilityTest({ headers })).toBe(expected);
  });

  it.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reports %j as online: %s', (state, expected) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation((emitState) => emitState(state));

    network.subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('storage', () => {
  it('returns a stored value', () => {
    storage.setItem('queue', '[]');

    expect(storage.getItem('queue')).toBe('[]');
  });

  it('returns null for a removed value', () => {
    storage.setItem('queue', '[]');

    storage.removeItem('queue');

    expect(storage.getItem('queue')).toBeNull();
  });

  it('keeps secrets on this phone only', async () => {
    await secureStorage.setItem('tokens', '{}');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', '{}', {
      keychainAccessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
    });
  });
});

describe('confirm', () => {
  const options = {
    title: 'Delete visit?',
    message: 'Its stamp goes too.',
    confirmLabel: 'Delete',
  };
  const alert = jest.spyOn(Alert, 'alert');

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (label, expected) => {
    alert.mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === label).onPress(),
    );

    expect(await confirm(options)).toBe(expected);
  });

  it('resolves to false when Android’s back button closes the dialog', async () => {
    alert.mockImplementation((_title, _message, _buttons, { onDismiss }) => onDismiss());

    expect(await confirm(options)).toBe(false);
  });
});
