import type { PermissionService } from '@/device';

import { getSettings, subscribeToSettings, updateSettings } from '../settings';
import { showConfirmDialog } from './SystemDialog';

export function createPermission(name: 'location' | 'camera'): PermissionService {
  const settingName = `${name}Permission` as const;
  return {
    getPermission: () => Promise.resolve(getSettings()[settingName]),
    requestPermission: async () => {
      if (getSettings()[settingName] === 'undetermined') {
        const isAllowed = await showConfirmDialog({
          title: `Allow Cupstamp to use your ${name}?`,
          message: 'A phone shows its own prompt here.',
          confirmLabel: 'Allow',
          cancelLabel: 'Don’t allow',
        });
        updateSettings({ [settingName]: isAllowed ? 'granted' : 'blocked' });
      }
      return getSettings()[settingName];
    },
  };
}

export async function openSettings(): Promise<void> {
  const isAllowed = await showConfirmDialog({
    title: 'Allow location and camera?',
    message: 'A phone opens its settings for Cupstamp here.',
    confirmLabel: 'Allow',
  });
  if (isAllowed) updateSettings({ locationPermission: 'granted', cameraPermission: 'granted' });
}

/** On a phone, settings change while the app is in the background, so it reads them on return. */
export function emitForegroundOnSettingsChange(): void {
  subscribeToSettings(() => document.dispatchEvent(new Event('visibilitychange')));
}
