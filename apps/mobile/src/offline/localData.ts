import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RequestError } from '@/api/errors';
import type { KeyValueStorage, PhotoFileStore } from '@/device';
import { createStoredValue } from '@/stores/storedValue';

import type { CreateEntry } from './addMutations';
import { affectsOwnData, applyMutations } from './applyMutations';
import { EMPTY_SNAPSHOT, type Snapshot, type SnapshotPatch } from './snapshot';
import { createSnapshotStorage } from './snapshotStorage';
import type { OwnData, Queue } from './types';

export interface LocalState {
  snapshot: Snapshot;
  queue: Queue;
  /** Always `applyMutations(snapshot, queue)`. */
  ownData: OwnData;
  /** Why the last read of the server's changes failed. */
  pullError: RequestError | null;
}

export type QueueTransform = (queue: Queue, createEntry: CreateEntry, snapshot: Snapshot) => Queue;

/** The snapshot and the queue. Every change is stored before it is shown. */
export interface LocalData {
  store: StoreApi<LocalState>;
  updateQueue: (transform: QueueTransform) => void;
  patchSnapshot: (patch: SnapshotPatch) => void;
  resetSnapshot: () => void;
  /** Deletes the files that no queued upload needs. */
  releasePhotoFiles: (fileNames: string[]) => void;
}

function getPhotoFileNames(queue: Queue): string[] {
  return queue.flatMap(({ mutation }) =>
    mutation.type === 'addPhoto' ? [mutation.photo.fileName] : [],
  );
}

/** The parts of `queue` on which `applyMutations` depends. */
function getOwnDataInputs(queue: Queue): unknown[] {
  return queue.filter(affectsOwnData).flatMap((entry) => [entry.mutation, entry.rejection]);
}

export function createLocalData(
  storage: KeyValueStorage,
  photoFiles: Pick<PhotoFileStore, 'delete'>,
): LocalData {
  const snapshotStorage = createSnapshotStorage(storage);
  const storedQueue = createStoredValue<Queue>(storage, 'queue');
  const store = createStore<LocalState>(() => {
    const snapshot = snapshotStorage.load();
    const queue = storedQueue.read() ?? [];
    return { snapshot, queue, ownData: applyMutations(snapshot, queue), pullError: null };
  });
  let lastEntryId = Math.max(0, ...store.getState().queue.map((entry) => entry.id));

  const createEntry: CreateEntry = (mutation) => ({
    id: ++lastEntryId,
    mutation,
    queuedAt: new Date().toISOString(),
    status: 'waiting',
    wasSent: false,
    serverErrorCount: 0,
    rejection: null,
  });

  function updateQueue(transform: QueueTransform) {
    const previous = store.getState();
    const queue = transform(previous.queue, createEntry, previous.snapshot);
    storedQueue.write(queue);

    // Map and Passport recompute whenever `ownData` changes identity.
    const isOwnDataCurrent = shallow(getOwnDataInputs(queue), getOwnDataInputs(previous.queue));
    const ownData = isOwnDataCurrent ? previous.ownData : applyMutations(previous.snapshot, queue);
    store.setState({ queue, ownData });

    releasePhotoFiles(getPhotoFileNames(previous.queue));
  }

  function releasePhotoFiles(fileNames: string[]) {
    const queuedFileNames = new Set(getPhotoFileNames(store.getState().queue));
    for (const fileName of fileNames) {
      if (!queuedFileNames.has(fileName)) photoFiles.delete(fileName);
    }
  }

  function setSnapshot(snapshot: Snapshot) {
    store.setState(({ queue }) => ({ snapshot, ownData: applyMutations(snapshot, queue) }));
  }

  return {
    store,
    updateQueue,
    releasePhotoFiles,
    patchSnapshot: (patch) => setSnapshot(snapshotStorage.append(store.getState().snapshot, patch)),
    resetSnapshot() {
      snapshotStorage.replace(EMPTY_SNAPSHOT);
      setSnapshot(EMPTY_SNAPSHOT);
    },
  };
}
