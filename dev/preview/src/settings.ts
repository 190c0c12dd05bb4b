import type { Coordinates, PermissionState } from '@/device';

const STORAGE_KEY = 'preview-settings';

/** Stored as one JSON value, in which every field is optional. */
export interface PreviewSettings {
  apiUrl: string;
  inboxUrl: string;
  locationPermission: PermissionState;
  cameraPermission: PermissionState;
  position: Coordinates;
  isOffline: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  apiUrl: `http://${window.location.hostname}:8000`,
  inboxUrl: 'http://localhost:8025',
  locationPermission: 'granted',
  cameraPermission: 'granted',
  position: { lat: 60.168, lng: 24.9442 },
  isOffline: false,
};

function readOverrides(): Partial<PreviewSettings> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PreviewSettings>;
}

export function getSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...readOverrides() };
}

export function updateSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readOverrides(), ...changes }));
  // The browser sends this event to every window except the one that made the change.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function subscribeToSettings(listener: (settings: PreviewSettings) => void): () => void {
  const handleStorage = (event: StorageEvent) => {
    if (event.key === STORAGE_KEY) listener(getSettings());
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
