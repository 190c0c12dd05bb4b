import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient } from '@/api/client';
import type { Connectivity } from '@/api/connectivity';
import { createQueryClient } from '@/api/queryClient';
import type { DeviceServices } from '@/device';
import { createLocalData, type LocalData } from '@/offline/localData';
import { createQueryUpdater } from '@/offline/queryUpdater';
import { createSyncEngine, type SyncEngine } from '@/offline/syncEngine';
import { addSequenceNumbers } from '@/offline/writeSequence';
import { createLiveConnection, type LiveConnection } from '@/realtime/liveConnection';
import { createAccountStorage, type AccountStorage } from '@/stores/accountStorage';

import type { Credentials } from './credentials';

/** Everything that belongs to one sign-in. Nothing in it is shared with another account. */
export interface Account {
  api: ApiClient;
  connectivity: Connectivity;
  credentials: Credentials;
  liveConnection: LiveConnection;
  localData: LocalData;
  queryClient: QueryClient;
  storage: AccountStorage;
  syncEngine: SyncEngine;
  close: () => void;
}

interface AccountOptions {
  profileId: string;
  credentials: Credentials;
  connectivity: Connectivity;
  device: Pick<DeviceServices, 'apiUrl' | 'photoFiles' | 'storage'>;
}

export function createAccount(options: AccountOptions): Account {
  const { profileId, credentials, connectivity, device } = options;
  const { apiUrl, photoFiles } = device;
  const api = createApiClient(credentials.sendRequest);
  const storage = createAccountStorage(device.storage, profileId);
  const sequencedApi = createApiClient(addSequenceNumbers(credentials.sendRequest, storage));
  const localData = createLocalData(storage, photoFiles);
  const queryClient = createQueryClient();
  const observer = createQueryUpdater(queryClient);
  const syncEngine = createSyncEngine({
    api,
    sequencedApi,
    connectivity,
    localData,
    photoFiles,
    observer,
  });
  const liveConnection = createLiveConnection(api, apiUrl);

  function close() {
    syncEngine.stop();
    liveConnection.disconnect();
    credentials.close();
    storage.close();
    queryClient.clear();
  }

  return {
    api,
    connectivity,
    credentials,
    liveConnection,
    localData,
    queryClient,
    storage,
    syncEngine,
    close,
  };
}

export function deleteAccountData(device: AccountOptions['device'], profileId: string): void {
  const accountStorage = createAccountStorage(device.storage, profileId);
  for (const key of accountStorage.getAllKeys()) accountStorage.removeItem(key);
  deleteOrphanedPhotoFiles(device);
}

/** Searches every account's queue and drafts: one whose sign-in expired keeps its photos. */
export function deleteOrphanedPhotoFiles({ photoFiles, storage }: AccountOptions['device']): void {
  const fileNames = photoFiles.listFileNames();
  if (fileNames.length === 0) return;
  const storedValues = storage.getAllKeys().map((key) => storage.getItem(key));
  for (const fileName of fileNames) {
    if (!storedValues.some((value) => value?.includes(fileName))) photoFiles.delete(fileName);
  }
}
