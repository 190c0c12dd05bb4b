import { toPng } from 'html-to-image';

import type { DeviceServices } from '@/device';

import { LeafletMap } from '../map/LeafletMap';
import { getSettings } from '../settings';
import { pickDocument, pickPhotos, saveDownload, saveRemoteFile } from './files';
import { installOfflineSwitch, network } from './network';
import { createPermission, emitForegroundOnSettingsChange, openSettings } from './permissions';
import { loadPhotoFiles } from './photoFiles';
import { PreviewDatePicker } from './PreviewDatePicker';
import { secureStorage, storage } from './storage';
import { showConfirmDialog } from './SystemDialog';

export async function createPreviewDevice(): Promise<DeviceServices> {
  installOfflineSwitch();
  emitForegroundOnSettingsChange();

  return {
    apiUrl: getSettings().apiUrl,
    measurementSystem: 'metric',
    MapView: LeafletMap,
    DatePicker: PreviewDatePicker,
    location: {
      ...createPermission('location'),
      isEnabled: () => Promise.resolve(true),
      openSettings,
      getCurrentPosition: () => Promise.resolve(getSettings().position),
      getLastKnownPosition: () => Promise.resolve(null),
    },
    camera: {
      ...createPermission('camera'),
      takePhoto: () => pickPhotos(1),
      pickPhotos,
      getPendingPhotos: () => Promise.resolve([]),
    },
    photoFiles: await loadPhotoFiles(),
    storage,
    secureStorage,
    network,
    haptics: { playSelection: () => undefined, playImpact: () => undefined },
    confirm: showConfirmDialog,
    openSettings,
    openDirections: ({ lat, lng }) =>
      openUrl(`https://www.openstreetmap.org/directions?to=${lat},${lng}`),
    openUrl,
    pickDocument,
    shareText,
    shareView: async (view, baseName) => {
      // In react-native-web, a View's ref is its DOM element.
      const imageUrl = await toPng(view as unknown as HTMLElement, { pixelRatio: 3 });
      saveDownload(imageUrl, `${baseName}.png`);
    },
    shareRemoteFile: saveRemoteFile,
    deleteCachedFiles: () => undefined,
  };
}

function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return Promise.resolve();
}

async function shareText(text: string): Promise<void> {
  const shouldCopy = await showConfirmDialog({
    title: 'Share',
    message: text,
    confirmLabel: 'Copy',
  });
  if (shouldCopy) await navigator.clipboard.writeText(text);
}
