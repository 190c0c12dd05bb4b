import type { KeyValueStorage, SecureStorage } from '@/device';

function createStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export const storage = createStorage('storage:');

const keychain = createStorage('keychain:');

export const secureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve().then(() => keychain.getItem(key)),
  setItem: (key, value) => Promise.resolve().then(() => keychain.setItem(key, value)),
  removeItem: (key) => Promise.resolve().then(() => keychain.removeItem(key)),
};
