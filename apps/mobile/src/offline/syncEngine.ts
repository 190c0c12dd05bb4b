import { watchConnectivity } from '@/api/connectivity';

import { addMutations } from './addMutations';
import type { QueueTransform } from './localData';
import { pullChanges, refreshStaleCafes } from './pull';
import { pushPhotos, pushWrites } from './push';
import { discardEntry, retryEntry } from './queue';
import { createRetryingTask } from './retryingTask';
import type { SyncContext } from './syncContext';
import type { Mutation } from './types';

export interface SyncEngine {
  /** Stores all of `mutations` or none, and sends them as soon as it can. */
  enqueue: (...mutations: Mutation[]) => void;
  retryEntry: (entryId: number) => void;
  /** Removes the entry with its dependents, and queues `replacements` in the same write. */
  discardEntry: (entryId: number, replacements?: Mutation[]) => void;
  /** Sends the queue, then reads the server's changes. Never rejects, and waits for no photo. */
  syncNow: () => Promise<void>;
  /** Reads the server's changes without waiting for the queue. Never rejects. */
  pullNow: () => Promise<void>;
  start: () => void;
  stop: () => void;
}

/** Writes, photos, changes and cafés are separate tasks, so that none of them delays another. */
export function createSyncEngine(context: SyncContext): SyncEngine {
  const { connectivity, localData } = context;
  let lastPull = Promise.resolve();
  let stopWatching: (() => void) | undefined;

  const cafeTask = createRetryingTask(() => refreshStaleCafes(context));
  const pullTask = createRetryingTask(async () => {
    await pullChanges(context);
    void cafeTask.run();
  });
  const photoTask = createRetryingTask(() => pushPhotos(context, () => void pullTask.run()));
  const writeTask = createRetryingTask(() =>
    pushWrites(context).finally(() => {
      void photoTask.run();
      lastPull = pullTask.run();
    }),
  );
  const tasks = [writeTask, photoTask, pullTask, cafeTask];

  async function syncNow() {
    await writeTask.run();
    await lastPull;
  }

  function editQueue(transform: QueueTransform) {
    localData.updateQueue(transform);
    void syncNow();
  }

  function handleConnectivityChange(isOnline: boolean) {
    // While offline, the pull is the probe that notices the server's return.
    if (isOnline) void syncNow();
    else pullTask.schedule();
  }

  return {
    enqueue: (...mutations) =>
      editQueue((queue, createEntry, snapshot) =>
        addMutations(queue, mutations, createEntry, snapshot),
      ),
    retryEntry: (entryId) => editQueue((queue) => retryEntry(queue, entryId)),
    discardEntry: (entryId, replacements = []) =>
      editQueue((queue, createEntry, snapshot) =>
        addMutations(discardEntry(queue, entryId), replacements, createEntry, snapshot),
      ),
    syncNow,
    pullNow: pullTask.run,
    start() {
      for (const task of tasks) task.setEnabled(true);
      stopWatching = watchConnectivity(connectivity, handleConnectivityChange);
    },
    stop() {
      for (const task of tasks) task.setEnabled(false);
      stopWatching?.();
    },
  };
}
