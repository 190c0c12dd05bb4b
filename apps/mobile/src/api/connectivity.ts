import { createStore, type StoreApi } from 'zustand/vanilla';

/** The latest evidence wins, whether it is a network event or the outcome of a request. */
export type Connectivity = StoreApi<{ isOnline: boolean }>;

export function createConnectivity(): Connectivity {
  return createStore<{ isOnline: boolean }>(() => ({ isOnline: true }));
}

/** Calls `listener` whenever `isOnline` flips. Returns the function that unsubscribes. */
export function watchConnectivity(
  connectivity: Connectivity,
  listener: (isOnline: boolean) => void,
): () => void {
  return connectivity.subscribe(({ isOnline }, previous) => {
    if (isOnline !== previous.isOnline) listener(isOnline);
  });
}
