import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice, type PermissionState } from '@/device';

/** Tracks the camera permission, which can change in the system settings at any time. */
export function useCameraPermission() {
  const { camera, openSettings } = useDevice();
  const [permission, setPermission] = useState<PermissionState>('undetermined');
  const isDenied = permission === 'denied' || permission === 'blocked';

  useEffect(() => {
    const refreshPermission = () => void camera.getPermission().then(setPermission);
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [camera]);

  /** Resolves to whether the camera may open. After an earlier denial, it opens the settings. */
  async function requestAccess(): Promise<boolean> {
    // Android also reports "Ask every time" as denied, and only a request tells them apart.
    const result = await camera.requestPermission();
    setPermission(result);
    if (result !== 'granted' && isDenied) await openSettings();
    return result === 'granted';
  }

  return { isDenied, requestAccess };
}
