import { useStore } from 'zustand';

import type { RequestError } from '@/api/errors';
import { useAccount } from '@/auth/useAccount';

import type { LocalState } from './localData';
import { listPendingChanges } from './queue';
import type { SyncEngine } from './syncEngine';
import type { OwnData, QueueEntry } from './types';

export interface SyncStatus {
  isOffline: boolean;
  waitingCount: number;
  rejectedCount: number;
  /** The changes that a sign-out would lose. */
  unsyncedCount: number;
  /** Why the last read of the member's own data failed. */
  error: RequestError | null;
}

export function useLocalState<Slice>(selector: (state: LocalState) => Slice): Slice {
  return useStore(useAccount().localData.store, selector);
}

/** The member's visits, saved cafés and their cafés, with unsynced changes applied. */
export function useOwnData(): OwnData {
  return useLocalState((state) => state.ownData);
}

export function useEnqueue(): SyncEngine['enqueue'] {
  return useAccount().syncEngine.enqueue;
}

export function useSyncNow(): SyncEngine['syncNow'] {
  return useAccount().syncEngine.syncNow;
}

function useEntryCount(status: QueueEntry['status']): number {
  return useLocalState(
    ({ queue }) => listPendingChanges(queue).filter((entry) => entry.status === status).length,
  );
}

export function useSyncStatus(): SyncStatus {
  const isOffline = useStore(useAccount().connectivity, (state) => !state.isOnline);
  const waitingCount = useEntryCount('waiting');
  const rejectedCount = useEntryCount('rejected');
  const error = useLocalState((state) => state.pullError);
  const unsyncedCount = waitingCount + rejectedCount;
  return { isOffline, waitingCount, rejectedCount, unsyncedCount, error };
}

/** `synced` means that the server has the visit, whether or not later edits are waiting. */
export function useVisitSyncState(visitId: string): 'synced' | 'waiting' | 'rejected' {
  return useLocalState(({ queue }) => {
    const creation = queue.find(
      ({ mutation }) => mutation.type === 'createVisit' && mutation.visitId === visitId,
    );
    return !creation || creation.status === 'accepted' ? 'synced' : creation.status;
  });
}
