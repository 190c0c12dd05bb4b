import type { ApiClient } from '@/api/client';
import type { Connectivity } from '@/api/connectivity';
import type { PhotoFileStore } from '@/device';

import type { LocalData } from './localData';
import type { Mutation } from './types';

/** Keeps data that is cached outside the snapshot in step with the sync. */
export interface SyncObserver {
  onAccept: (mutation: Mutation) => void;
  onVisitsChange: () => void;
  /** Resolves once the data on screen reflects `mutations`. */
  refetchAffected: (mutations: Mutation[]) => Promise<void>;
}

export interface SyncContext {
  api: ApiClient;
  /** Numbers its requests; see `addSequenceNumbers`. */
  sequencedApi: ApiClient;
  connectivity: Connectivity;
  localData: LocalData;
  photoFiles: PhotoFileStore;
  observer: SyncObserver;
}
