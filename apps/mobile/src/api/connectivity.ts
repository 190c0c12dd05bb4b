import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBackoffDelay } from './backoff';

const BACKOFF_RESET_MS = 60_000;

/** Set by the latest network event or request outcome. */
export type Connectivity = StoreApi<{ isOnline: boolean }>;

export function createConnectivity(): Connectivity {
  return createStore<{ isOnline: boolean }>(() => ({ isOnline: true }));
}

/**
 * Calls `listener` when `isOnline` flips, and returns the function that unsubscribes.
 *
 * Reconnects in quick succession are reported with backoff. Listeners answer a reconnect with
 * requests, so one failing endpoint among working ones would otherwise cause a tight loop.
 */
export function watchConnectivity(
  connectivity: Connectivity,
  listener: (isOnline: boolean) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextReportAt = 0;
  let reconnectCount = 0;

  function reportReconnect() {
    if (Date.now() > nextReportAt + BACKOFF_RESET_MS) reconnectCount = 0;
    nextReportAt = Date.now() + getBackoffDelay(reconnectCount);
    reconnectCount += 1;
    listener(true);
  }

  const unsubscribe = connectivity.subscribe(({ isOnline }, previous) => {
    if (isOnline === previous.isOnline) return;
    clearTimeout(timer);
    if (isOnline) timer = setTimeout(reportReconnect, Math.max(0, nextReportAt - Date.now()));
    else listener(false);
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
