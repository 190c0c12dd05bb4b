import { createStore, useStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useAccount } from '@/auth/useAccount';
import type { KeyValueStorage } from '@/device';

interface AccountStoreOptions<State> {
  /** Selects the part of the state that is persisted. Defaults to all of it. */
  partialize?: (state: State) => Partial<State>;
}

function ignoreWriteErrors(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    setItem(key, value) {
      try {
        storage.setItem(key, value);
      } catch {
        // With the phone's storage full, the store works from memory. Enqueueing reports the cause.
      }
    },
  };
}

/** Defines a zustand store of which each account has its own instance, persisted under `name`. */
export function createAccountStore<State>(
  name: string,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
  { partialize = (state) => state }: AccountStoreOptions<State> = {},
) {
  const stores = new WeakMap<KeyValueStorage, StoreApi<State>>();

  function getStore(accountStorage: KeyValueStorage): StoreApi<State> {
    let store = stores.get(accountStorage);
    if (!store) {
      const storage = createJSONStorage<Partial<State>>(() => ignoreWriteErrors(accountStorage));
      store = createStore<State>()(persist(initializer, { name, storage, partialize }));
      stores.set(accountStorage, store);
    }
    return store;
  }

  return function useAccountStore<Slice>(selector: (state: State) => Slice): Slice {
    return useStore(getStore(useAccount().storage), selector);
  };
}
