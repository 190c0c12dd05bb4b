import type {
  Coordinates,
  DeviceServices,
  KeyValueStorage,
  PermissionService,
  PermissionState,
  PhotoFileStore,
  SecureStorage,
} from '@/device';
import { PHOTO_MIME_TYPE } from '@/device/photoFormat';

import { FakeDatePicker, FakeMapView } from './fakeDeviceViews';

export const FAKE_POSITION: Coordinates = { lat: 60.1699, lng: 24.9384 };

export interface FakeDeviceOptions extends Partial<DeviceServices> {
  /** An `undetermined` permission is granted when it is requested. */
  locationPermission?: PermissionState;
  cameraPermission?: PermissionState;
  position?: Coordinates;
  isOnline?: boolean;
}

export interface FakeDevice extends DeviceServices {
  setOnline: (isOnline: boolean) => void;
}

/** An in-memory device. Whatever would open a system dialog or another app is a Jest mock. */
export function createFakeDevice({
  locationPermission = 'granted',
  cameraPermission = 'granted',
  position = FAKE_POSITION,
  isOnline = true,
  ...overrides
}: FakeDeviceOptions = {}): FakeDevice {
  return {
    apiUrl: 'https://api.cupstamp.test',
    measurementSystem: 'metric',
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
    location: {
      ...createFakePermission(locationPermission),
      isEnabled: mockAsync(true),
      openSettings: mockAsync(undefined),
      getCurrentPosition: mockAsync(position),
      getLastKnownPosition: mockAsync(null),
    },
    camera: {
      ...createFakePermission(cameraPermission),
      takePhoto: mockAsync(['file:///cache/camera.jpg']),
      pickPhotos: mockAsync(['file:///cache/library.jpg']),
      getPendingPhotos: mockAsync([]),
    },
    photoFiles: createFakePhotoFiles(),
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    ...createFakeNetwork(isOnline),
    haptics: { playSelection: jest.fn(), playImpact: jest.fn() },
    confirm: mockAsync(true),
    openSettings: mockAsync(undefined),
    openDirections: mockAsync(undefined),
    openUrl: mockAsync(undefined),
    pickDocument: mockAsync(null),
    shareText: mockAsync(undefined),
    shareView: mockAsync(undefined),
    shareRemoteFile: mockAsync(undefined),
    deleteCachedFiles: jest.fn(),
    ...overrides,
  };
}

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

function createFakeSecureStorage(): SecureStorage {
  const storage = createFakeStorage();
  return {
    getItem: (key) => Promise.resolve().then(() => storage.getItem(key)),
    setItem: (key, value) => Promise.resolve().then(() => storage.setItem(key, value)),
    removeItem: (key) => Promise.resolve().then(() => storage.removeItem(key)),
  };
}

function createFakePermission(initialState: PermissionState): PermissionService {
  let state = initialState;
  return {
    getPermission: jest.fn(() => Promise.resolve(state)),
    requestPermission: jest.fn(() => {
      if (state === 'undetermined') state = 'granted';
      return Promise.resolve(state);
    }),
  };
}

function createFakePhotoFiles(): PhotoFileStore {
  const fileNames = new Set<string>();
  const getUri = (fileName: string) => `file:///photos/${fileName}`;
  return {
    save: jest.fn((_sourceUri: string, fileName: string) => {
      fileNames.add(fileName);
      return Promise.resolve({ width: 1600, height: 1200 });
    }),
    getUri,
    getFormFile: (name) =>
      fileNames.has(name) ? { uri: getUri(name), name, type: PHOTO_MIME_TYPE } : null,
    listFileNames: () => [...fileNames],
    delete: (fileName) => void fileNames.delete(fileName),
  };
}

function createFakeNetwork(isInitiallyOnline: boolean): Pick<FakeDevice, 'network' | 'setOnline'> {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    network: {
      subscribe: (listener) => {
        listeners.add(listener);
        listener(isOnline);
        return () => void listeners.delete(listener);
      },
    },
    setOnline: (value) => {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function mockAsync<Result>(result: Result): () => Promise<Result> {
  return jest.fn(() => Promise.resolve(result));
}
