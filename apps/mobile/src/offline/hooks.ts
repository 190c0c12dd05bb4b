import { useStore } from 'zustand';

import type { RequestError } from '@/api/errors';
import { useAccount } from '@/auth/useAccount';

import type { LocalState } from './localData';
import { getVisitId, isUnsynced, listPendingChanges } from './queue';
import type { SyncEngine } from './syncEngine';
import type { Mutation, OwnData, Queue, QueueEntry } from './types';

const VISIT_EDIT_TYPES: Mutation['type'][] = [
  'createVisit',
  'updateVisit',
  'deleteVisit',
  'deletePhoto',
];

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

export function useIsOffline(): boolean {
  return useStore(useAccount().connectivity, (state) => !state.isOnline);
}

export function useSyncStatus(): SyncStatus {
  const isOffline = useIsOffline();
  const waitingCount = useEntryCount('waiting');
  const rejectedCount = useEntryCount('rejected');
  const error = useLocalState((state) => state.pullError);
  const unsyncedCount = waitingCount + rejectedCount;
  return { isOffline, waitingCount, rejectedCount, unsyncedCount, error };
}

/** False until the server has accepted the visit's creation. */
export function useIsVisitOnServer(visitId: string): boolean {
  return useLocalState(({ queue }) => listStatuses(queue, visitId, ['createVisit']).length === 0);
}

/** A waiting upload does not count, because the photo carries its own tag. */
export function useVisitSyncState(visitId: string): 'synced' | 'waiting' | 'rejected' {
  return useLocalState(({ queue }) => {
    const editStatuses = listStatuses(queue, visitId, VISIT_EDIT_TYPES);
    const uploadStatuses = listStatuses(queue, visitId, ['addPhoto']);
    if ([...editStatuses, ...uploadStatuses].includes('rejected')) return 'rejected';
    return editStatuses.length > 0 ? 'waiting' : 'synced';
  });
}

/** The statuses of the visit's unsynced entries of the given `types`. */
function listStatuses(queue: Queue, visitId: string, types: Mutation['type'][]) {
  return queue
    .filter(isUnsynced)
    .filter(({ mutation }) => types.includes(mutation.type) && getVisitId(mutation) === visitId)
    .map((entry) => entry.status);
}
