import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { Coordinates, MapViewProps } from './mapTypes';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission: () => Promise<PermissionState>;
  /** Shows the system prompt, unless the permission is blocked. */
  requestPermission: () => Promise<PermissionState>;
}

export interface LocationService extends PermissionService {
  /** Whether location is switched on for the whole phone. */
  isEnabled: () => Promise<boolean>;
  /** Opens the system settings as close to that switch as the platform allows. */
  openSettings: () => Promise<void>;
  /** May never settle indoors; the caller sets the timeout. */
  getCurrentPosition: () => Promise<Coordinates>;
  getLastKnownPosition: () => Promise<Coordinates | null>;
}

/** Every method returns temporary image URIs, and none if the user cancels. */
export interface CameraService extends PermissionService {
  takePhoto: () => Promise<string[]>;
  /** Opens the system photo picker, which needs no permission. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** The result of a camera or picker during which Android killed the app. */
  getPendingPhotos: () => Promise<string[]>;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** A file as `FormData.append` takes it. */
type FormFile = Blob | { uri: string; name: string; type: string };

/** Photos kept across restarts. Persist a file's name: its URI changes on an iOS update. */
export interface PhotoFileStore {
  /** Stores the image as a JPEG within the limits of `photoFormat.ts`. */
  save: (sourceUri: string, fileName: string) => Promise<ImageSize>;
  getUri: (fileName: string) => string;
  /** Returns null if the file does not exist. */
  getFormFile: (fileName: string) => FormFile | null;
  listFileNames: () => string[];
  /** Does nothing if the file does not exist. */
  delete: (fileName: string) => void;
}

export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  getAllKeys: () => string[];
}

export interface SecureStorage {
  /** Rejects while the keychain is unavailable, which does not mean that the value is gone. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface Haptics {
  playSelection: () => void;
  playImpact: () => void;
}

/** Dates are `YYYY-MM-DD` strings. */
export interface DatePickerProps {
  value: string;
  maximumDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PickedDocument {
  name: string;
  /** Null if the document's provider does not report it. */
  sizeBytes: number | null;
  file: FormFile;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export type MeasurementSystem = 'metric' | 'imperial';

/** Everything that the app needs from the phone. `device/native` implements it. */
export interface DeviceServices {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  measurementSystem: MeasurementSystem;
  /** Fills its parent. Null in an Android build without a Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  /** A dialog that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  location: LocationService;
  camera: CameraService;
  photoFiles: PhotoFileStore;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  haptics: Haptics;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  openSettings: () => Promise<void>;
  openDirections: (destination: Coordinates & { name: string }) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Resolves to null if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  shareText: (text: string) => Promise<void>;
  /** Captures `view` as a PNG and opens the share sheet. `baseName` has no extension. */
  shareView: (view: View, baseName: string) => Promise<void>;
  /** Downloads the file and opens the share sheet. Rejects if the download fails. */
  shareRemoteFile: (file: RemoteFile) => Promise<void>;
  /** Deletes the temporary copies that sharing, the camera and the pickers leave. */
  deleteCachedFiles: () => void;
}
