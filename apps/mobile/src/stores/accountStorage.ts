import type { KeyValueStorage } from '@/device';

export interface AccountStorage extends KeyValueStorage {
  /** Ignores every later write, so that work still in flight leaves nothing after a sign-out. */
  close: () => void;
}

/** The part of `storage` that belongs to one account. */
export function createAccountStorage(storage: KeyValueStorage, profileId: string): AccountStorage {
  const prefix = `accounts/${profileId}/`;
  let isClosed = false;

  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem(key, value) {
      if (!isClosed) storage.setItem(prefix + key, value);
    },
    removeItem(key) {
      if (!isClosed) storage.removeItem(prefix + key);
    },
    getAllKeys: () =>
      storage
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    close() {
      isClosed = true;
    },
  };
}
